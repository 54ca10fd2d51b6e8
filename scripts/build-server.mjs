import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

// One file with the domain package inside; the root package's dependencies stay outside it.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['apps/server/src/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
