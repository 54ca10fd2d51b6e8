import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run one way: these files may not import anything that matches the patterns. */
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: ['@fleet/stand-ins*', ...patterns],
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const phoneLayers = ['screens', 'components', 'hooks', 'stores', 'services'];
const phoneRules = phoneLayers.map((layer, depth) =>
  forbid(
    [`apps/phone/${layer}/**`],
    [
      '@fleet/server*',
      ...phoneLayers.slice(0, depth).map((above) => `**/${above}/**`),
      ...(depth < phoneLayers.indexOf('hooks') ? ['**/stores/**', 'axios'] : []),
    ],
  ),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', '**/test-results/']),
  {
    files: ['apps/phone/**'],
    extends: [expo],
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['apps/phone/**/*.js', 'apps/phone/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...phoneRules,
  forbid(['packages/domain/**'], ['@fleet/*', '**/apps/**', 'node:*']),
  forbid(['apps/server/src/**'], ['**/routes', '**/*-routes'], ['apps/server/src/server.ts', '**/routes.ts']),
  forbid(
    ['apps/server/src/**/{queries,*-queries}.ts'],
    ['**/routes', '**/*-routes', '**/http/**', 'fastify'],
  ),
  forbid(['apps/server/src/db/**'], ['../*/*', '!../*/tables']),
);
