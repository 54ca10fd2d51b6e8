import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, HOUR_MS, toIso } from '../time';
import { countClients } from './listing';
import { aClient } from './testing/a-client';
import { clientWarnings, licenceWarning } from './warnings';

const timeZone = 'Europe/Paris';
const now = Date.parse('2026-03-20T12:00:00Z');

test.each([
  ['2026-03-31T22:00:00Z', undefined],
  ['2026-03-31T22:01:00Z', 'licenceEndsEarly'],
])('a licence holds to the end of its last day in the business’s zone: %s', (end, kind) => {
  const client = aClient('Ann Lee', { licenceNumber: 'A1', licenceExpiry: '2026-03-31' });
  expect(licenceWarning(client, { timeZone, now, end })?.kind).toBe(kind);
});

test('the licence chip holds exactly the clients with a licence warning', () => {
  const licence = fc.record({
    licenceNumber: fc.constantFrom(null, 'A1'),
    licenceExpiry: fc.option(fc.integer({ min: -2, max: 2 }).map((days) => addDays('2026-03-20', days))),
    bookedUntil: fc.option(fc.integer({ min: -60, max: 60 }).map((hours) => toIso(now + hours * HOUR_MS))),
    erased: fc.boolean(),
  });
  fc.assert(
    fc.property(licence, (values) => {
      const client = aClient('Ann Lee', values);
      const warned = licenceWarning(client, { timeZone, now }) ? 1 : 0;
      expect(countClients([client], timeZone, now).filters.licence).toBe(warned);
    }),
  );
});

test('a mark warns on a record with the same licence, but not on a namesake', () => {
  const doNotRent = { reason: 'Unpaid damage', by: 'owner@example.test', at: toIso(now) };
  const marked = aClient('Ann Lee', { licenceNumber: '12 AB-3', doNotRent });
  const warningsOf = (name: string, licenceNumber: string) =>
    clientWarnings(aClient(name, { licenceNumber }), [marked], { timeZone, now });
  expect(warningsOf('Anna Li', '12ab3')).toMatchObject([
    { kind: 'linkedDoNotRent', clientId: marked.id, needsConfirmation: true },
  ]);
  expect(warningsOf('Ann Lee', '99')).toEqual([]);
});
