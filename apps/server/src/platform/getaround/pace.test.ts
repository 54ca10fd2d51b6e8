import { MINUTE_MS } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/server';
import { tryTurn } from './pace';

const server = useServer();

test('however many ask at once, no minute holds more requests than the limit', async () => {
  const { writer } = server.services.database;
  const sentAt: number[] = [];
  for (let now = 0; now < 4 * MINUTE_MS; now += 7000) {
    const askers = now < MINUTE_MS ? 1 : 6;
    const waits = await Promise.all(Array.from({ length: askers }, () => tryTurn(writer, 10, () => now)));
    sentAt.push(...waits.filter((wait) => wait === 0).map(() => now));
  }
  const inMinuteFrom = (start: number) =>
    sentAt.filter((at) => at >= start && at <= start + MINUTE_MS).length;
  expect(Math.max(...sentAt.map(inMinuteFrom))).toBe(10);
  expect(sentAt.length).toBeGreaterThan(30);
});
