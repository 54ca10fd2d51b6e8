import { onTestFinished } from 'vitest';
import type { Environment } from '../settings';
import { emptyStorage } from './empty-storage';
import { startProgram } from './start-program';

/** Empty storage for one test, and a way to start server processes on it. All is cleared when the test ends. */
export async function ownStorage(overrides: Environment = {}) {
  const storage = await emptyStorage();
  const settings = { ...storage.settings, ...overrides };
  const started: Awaited<ReturnType<typeof startProgram>>[] = [];
  onTestFinished(async () => {
    for (const program of started) await program.stop();
    await storage.discard();
  });
  const start = async (more: Environment = {}) => {
    const program = await startProgram({ ...settings, ...more });
    started.push(program);
    return program;
  };
  return { settings, start };
}
