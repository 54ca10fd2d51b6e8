import {
  BOOKING_STATUSES,
  DAY_MS,
  financeSchema,
  isEarning,
  monthAt,
  sumAmounts,
  toIso,
} from '@fleet/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pdfText } from '../testing/pdf-text';
import { useServer } from '../testing/server';

const server = useServer();

test('two completed March bookings of 100 and 50 give 150, 30 and 180', async () => {
  const owner = await server.newOwner();
  for (const [priceExVat, status] of [
    [100, 'completed'],
    [50, 'completed'],
    [999, 'confirmed'],
    [999, 'cancelled'],
  ])
    await owner.addBooking({ priceExVat, status });
  const finance = financeSchema.strict().parse(await owner.get('/finance?month=2025-03'));
  expect(finance).toMatchObject({ revenueExVat: 150, vat: 30, revenueIncVat: 180, rentals: 2 });
  expect([finance.months.length, finance.months[0].month]).toEqual([12, '2024-04']);
  expect(await pdfText(await owner.get('/finance/pdf?month=2025-03'))).toContain(
    'Total 2 €150.00 €30.00 €180.00',
  );
});

test('42.50 at 19% is 8.08 VAT on the booking, the client, the invoice and the report', async () => {
  const owner = await server.newOwner();
  const booking = await owner.addBooking({ status: 'completed', priceExVat: 42.5, vatRate: 19 });
  const { totals } = await owner.get(`/clients/${booking.clientId}`);
  const invoice = await owner.post(`/bookings/${booking.id}/invoice`);
  const finance = await owner.get('/finance?month=2025-03');
  expect([
    booking.vat,
    sumAmounts([totals.spent, -totals.spentExVat]),
    invoice.totalVat,
    finance.vat,
  ]).toEqual([8.08, 8.08, 8.08, 8.08]);
});

test('a booking counts in the business’s month of its end, and its days in each month they fall in', async () => {
  const owner = await server.newOwner();
  await owner.addVehicle();
  await owner.addVehicle({ status: 'inactive' });
  await owner.addVehicle({ archived: true });
  await owner.addBooking({ status: 'completed', start: '2025-04-15T22:00:00Z', end: '2025-04-30T22:30:00Z' });
  expect(await owner.get('/finance?month=2025-04')).toMatchObject({ rentals: 0, utilisationPct: 25 });
  expect(await owner.get('/finance?month=2025-05')).toMatchObject({
    rentals: 1,
    revenueExVat: 100,
    utilisationPct: 0,
  });
});

test('finance, vehicle and client figures agree with the bookings to the cent', async () => {
  const booking = fc.record({
    status: fc.constantFrom(...BOOKING_STATUSES),
    priceExVat: fc.nat(99_999).map((cents) => cents / 100),
    vatRate: fc.constantFrom(0, 5.5, 19, 20),
    vehicle: fc.nat(1),
  });
  const property = fc.asyncProperty(fc.array(booking, { minLength: 4, maxLength: 10 }), async (plans) => {
    const owner = await server.newOwner();
    const vehicles = [await owner.addVehicle(), await owner.addVehicle()];
    const clientId = (await owner.addClient()).id;
    const earning = [];
    for (const [at, { vehicle, ...plan }] of plans.entries()) {
      const start = Date.UTC(2025, 0, 1 + 11 * at);
      const saved = await owner.addBooking({
        ...plan,
        clientId,
        vehicleId: vehicles[vehicle].id,
        start: toIso(start),
        end: toIso(start + 9 * DAY_MS),
      });
      if (isEarning(saved.status)) earning.push(saved);
    }
    const total = (rows, key = 'revenueIncVat') => sumAmounts(rows.map((row) => row[key]));
    const finance = await owner.get('/finance?month=2025-02');
    const inFebruary = earning.filter(({ end }) => monthAt(Date.parse(end), 'Europe/Paris') === '2025-02');
    expect([finance.revenueIncVat, total(finance.vehicles)]).toEqual(
      Array(2).fill(total(inFebruary, 'totalIncVat')),
    );
    expect([
      total((await owner.get('/finance?month=2025-12')).months),
      total(await Promise.all(vehicles.map(({ id }) => owner.get(`/vehicles/${id}/revenue`)))),
      (await owner.get(`/clients/${clientId}`)).totals.spent,
    ]).toEqual(Array(3).fill(total(earning, 'totalIncVat')));
  });
  await fc.assert(property, { numRuns: 4 });
});
