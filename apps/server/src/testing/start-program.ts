import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../settings';

// The bundle that users run; `npm test` builds it first.
const BUNDLE = fileURLToPath(new URL('../../../../dist/server.js', import.meta.url));

function launch(words: string[], settings: Environment) {
  const child = spawn(process.execPath, [BUNDLE, ...words], { env: settings });
  const program = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code as number | null),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (program.output += text));
  return program;
}

export async function runProgram(words: string[], settings: Environment) {
  const program = launch(words, settings);
  return { exitCode: await program.exitCode, output: program.output };
}

/** The server as its own process, for what needs signals, limits or a second one. */
export async function startProgram(settings: Environment, words = ['--api-only']) {
  const program = launch(words, settings);
  const url = await new Promise<string>((resolve, reject) => {
    program.child.stdout.once('data', () => resolve(/http:\S+/.exec(program.output)?.[0] ?? ''));
    void program.exitCode.then(() => reject(new Error(program.output)));
  });
  const stop = (signal: NodeJS.Signals = 'SIGKILL') => {
    program.child.kill(signal);
    return program.exitCode;
  };
  return Object.assign(program, { url, stop });
}
