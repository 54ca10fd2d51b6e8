import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BOOKING_STATUSES } from './booking-status';
import { MOST_ALERTS, planAlerts } from './reminder-alerts';
import { reminderText, remindersAt } from './reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from './time';

// The clocks of Paris change two days later.
const NOW = Date.parse('2025-03-28T11:00:00Z');
const PARIS = { now: NOW, timeZone: 'Europe/Paris' };
const CLIO = { id: 'v', plate: 'AB-123-CD', make: 'Renault', model: 'Clio', archived: false };
const vehicle = (given = {}) => ({ ...CLIO, nextServiceDate: null, insuranceExpiry: null, ...given });
const rental = (end, given = {}) => ({
  id: 'b',
  vehicleId: 'v',
  clientName: 'Jean Dupont',
  status: 'active',
  end,
  ...given,
});

const near = (days) => fc.integer({ min: -days * 48, max: days * 48 }).map((n) => NOW + n * 30 * MINUTE_MS);
const someDay = fc.option(near(90).map((instant) => toIso(instant).slice(0, 10)));
const numbered = (prefix, make, record) =>
  fc
    .array(fc.record(record), { maxLength: 70, size: 'max' })
    .map((rows) => rows.map((row, index) => make({ ...row, id: prefix + index })));
const fleets = fc.record({
  vehicles: numbered('v', vehicle, {
    archived: fc.boolean(),
    nextServiceDate: someDay,
    insuranceExpiry: someDay,
  }),
  bookings: numbered('b', (row) => rental(row.end, row), {
    status: fc.constantFrom('active', 'active', ...BOOKING_STATUSES),
    end: near(4).map(toIso),
  }),
});
const moments = fc.record({
  now: near(3),
  timeZone: fc.constantFrom('Europe/Paris', 'Pacific/Auckland', 'America/Los_Angeles'),
});
const idsOf = (reminders) => reminders.map(({ id }) => id);

test('reminders are exactly the rentals out until today and the dates up to 14 days ahead', () => {
  fc.assert(
    fc.property(fleets, moments, (fleet, moment) => {
      const dayOf = new Intl.DateTimeFormat('sv', { timeZone: moment.timeZone }).format;
      const today = dayOf(moment.now);
      const isNear = (day) => day !== null && Date.parse(day) - Date.parse(today) <= 14 * DAY_MS;
      const kept = fleet.vehicles.filter(({ archived }) => !archived);
      const expected = [
        ...fleet.bookings
          .filter(({ status, end }) => status === 'active' && dayOf(Date.parse(end)) <= today)
          .map(({ id, end }) => `return ${id} ${Date.parse(end) < moment.now}`),
        ...kept
          .filter((v) => isNear(v.nextServiceDate))
          .map((v) => `service ${v.id} ${v.nextServiceDate < today}`),
        ...kept
          .filter((v) => isNear(v.insuranceExpiry))
          .map((v) => `insurance ${v.id} ${v.insuranceExpiry < today}`),
      ];
      const found = remindersAt(fleet, moment).map((r) => `${r.kind} ${r.recordId} ${r.overdue}`);
      expect(found.sort()).toEqual(expected.sort());
    }),
  );
});

test('a notification says only what the bell will then show, once, and within the limit of iOS', () => {
  fc.assert(
    fc.property(fleets, moments, (fleet, { now, timeZone }) => {
      const alerts = planAlerts(fleet, { now, timeZone }, new Set());
      const ids = idsOf(alerts.flatMap(({ reminders }) => reminders));
      expect(alerts.length).toBeLessThanOrEqual(MOST_ALERTS);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids).toEqual(expect.arrayContaining(idsOf(remindersAt(fleet, { now, timeZone }))));
      for (const { at, reminders } of alerts) {
        expect(at).toBeGreaterThanOrEqual(now);
        expect(remindersAt(fleet, { now: at, timeZone })).toEqual(expect.arrayContaining(reminders));
      }
      const later = planAlerts(fleet, { now: now + HOUR_MS, timeZone }, new Set(ids));
      expect(idsOf(later.flatMap(({ reminders }) => reminders)).filter((id) => ids.includes(id))).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['on its morning, across a clock change', '2025-03-30T16:00:00Z', '2025-03-30T06:00:00.000Z'],
  ['an hour before, if it is early', '2025-03-29T06:00:00Z', '2025-03-29T05:00:00.000Z'],
  ['an hour before, if its morning has passed', '2025-03-28T17:00:00Z', '2025-03-28T16:00:00.000Z'],
  ['at once, if it is overdue', '2025-03-27T17:00:00Z', toIso(NOW)],
])('a return is told %s', (_, end, at) => {
  const alerts = planAlerts({ vehicles: [vehicle()], bookings: [rental(end)] }, PARIS, new Set());
  expect(alerts.map((alert) => toIso(alert.at))).toEqual([at]);
});

test('reminders are worded in the time of the business, returns first', () => {
  const fleet = {
    vehicles: [vehicle({ nextServiceDate: '2025-03-29', insuranceExpiry: '2025-03-01' })],
    bookings: [rental('2025-03-28T17:00:00Z'), rental('2025-03-27T17:00:00Z')],
  };
  expect(remindersAt(fleet, PARIS).map((each) => Object.values(reminderText(each, PARIS.timeZone)))).toEqual([
    ['AB-123-CD: return overdue', 'Jean Dupont · was due 27 Mar 2025, 18:00'],
    ['AB-123-CD: due back today', 'Jean Dupont · at 18:00'],
    ['AB-123-CD: insurance expired', 'Renault Clio · 1 Mar 2025'],
    ['AB-123-CD: service due tomorrow', 'Renault Clio · 29 Mar 2025'],
  ]);
});
