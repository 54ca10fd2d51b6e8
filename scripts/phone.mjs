// Starts the API on the local network, and Expo's dev server with the app pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const localAddresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);
// A home or office network is nearly always 192.168; the others are often a container's or a VPN's.
const address = localAddresses.find((one) => one.startsWith('192.168.')) ?? localAddresses[0] ?? '127.0.0.1';
const url = process.env.PUBLIC_URL ?? `http://${address}:${process.env.PORT ?? 4000}`;
const { PORT, ...withoutPort } = process.env;

console.log(`The app will use the server at ${url}. If the phone cannot reach it, set PUBLIC_URL.`);
const children = [
  spawn(process.execPath, ['dist/server.js', '--api-only'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
  }),
  spawn('npx expo start', {
    shell: true,
    cwd: 'apps/phone',
    stdio: 'inherit',
    env: { ...withoutPort, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: url },
  }),
];
for (const child of children) {
  child.once('exit', (code) => {
    process.exitCode ??= code ?? 1;
    for (const other of children) other.kill();
  });
}
