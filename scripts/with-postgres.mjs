// Runs a command with TEST_DATABASE_URL set: to the one given, or to a throw-away PostgreSQL on loopback.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function runCommand(url) {
  const [command, ...words] = process.argv.slice(2);
  const env = { ...process.env, TEST_DATABASE_URL: url };
  process.exitCode = spawnSync(command, words, { stdio: 'inherit', env }).status ?? 1;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function programPath(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).find(existsSync) ?? name;
}

// PostgreSQL refuses to run as root.
function accountToRunAs() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function runWithOwnServer() {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-postgres-'));
  const account = accountToRunAs();
  if (account.uid) chownSync(folder, account.uid, account.gid);
  const call = (name, ...words) =>
    execFileSync(programPath(name), ['-D', join(folder, 'data'), ...words], {
      ...account,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const port = await freePort();
  call('initdb', '-U', 'fleet', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  call('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  try {
    runCommand(`postgres://fleet@127.0.0.1:${port}/postgres`);
  } finally {
    call('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true });
  }
}

if (process.env.TEST_DATABASE_URL) runCommand(process.env.TEST_DATABASE_URL);
else await runWithOwnServer();
