import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findOverlaps, mostAtOnce, timeCovered } from './overlap';

const periods = fc
  .array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 10 })), { maxLength: 12 })
  .map((pairs) => pairs.map(([start, length], at) => ({ id: `b${at}`, start, end: start + length })));
const moments = Array.from({ length: 40 }, (_, at) => at);
const covering = (all, moment) => all.filter(({ start, end }) => start <= moment && moment < end);

test('overlaps, depth and cover equal a count moment by moment', () => {
  fc.assert(
    fc.property(periods, (all) => {
      const found = findOverlaps(all);
      for (const period of all) {
        const together = moments
          .map((moment) => covering(all, moment))
          .filter((open) => open.includes(period));
        const others = new Set(
          together
            .flat()
            .filter((other) => other !== period)
            .map(({ id }) => id),
        );
        expect(found.get(period.id) ?? []).toEqual([...others].sort());
      }
      expect(mostAtOnce(all)).toBe(Math.max(...moments.map((moment) => covering(all, moment).length)));
      expect(timeCovered(all, { start: 10, end: 25 })).toBe(
        moments.slice(10, 25).filter((moment) => covering(all, moment).length > 0).length,
      );
    }),
  );
});
