import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openStorage, startServer } from './server';
import { readSettings } from './settings';

const { values } = parseArgs({ options: { 'api-only': { type: 'boolean' } } });
const settings = readSettings(process.env);
const webDir = values['api-only'] ? undefined : fileURLToPath(new URL('web', import.meta.url));
const server = await startServer(settings, await openStorage(settings), { webDir });
console.log(`Fleet Manager is running at ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
