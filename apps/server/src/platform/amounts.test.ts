import type { Finance } from '@fleet/domain';
import { expect, test } from 'vitest';
import { during, inDays, usePlatform, type Agency } from './testing/agency';

const { getaround, newAgency } = usePlatform();

const financeAt = (agency: Agency, days: number) =>
  agency.owner.get<Finance>(`/finance?month=${inDays(days).slice(0, 7)}`);

test('invoices have the last word on money, even after the return', async () => {
  const agency = await newAgency();
  const rental = getaround.addRental({ ...during(-6, -4), price: 10_000 });
  getaround.pickUp(rental.id);
  getaround.giveBack(rental.id);
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 83.33 });
  expect(await agency.detailsOf(rental)).toMatchObject({ amount: 100, payout: null });

  getaround.requests = [];
  getaround.addInvoice(rental.id, { driver_rental_payment: 12_000, drivy_service_fee: -3000 });
  getaround.addInvoice(rental.id, { extra_distance_payment: 1200 });
  expect(await agency.sync()).toMatchObject({ updated: 1 });
  expect(getaround.count(/^\/rentals\/\d/)).toBe(0);
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 110, totalIncVat: 132 });
  expect(await agency.detailsOf(rental)).toMatchObject({ amount: 132, commission: -30, payout: 102 });

  getaround.addInvoice(rental.id, { hovercraft_fee: 500 });
  await agency.sync();
  expect(await financeAt(agency, -4)).toMatchObject({
    revenueExVat: 110,
    platformAmounts: [
      { label: 'Commission', amount: -30 },
      { label: 'Hovercraft fee', amount: 5 },
    ],
  });
});

test('with no handover, invoices decide what became of an old rental, or a person does', async () => {
  const agency = await newAgency();
  const [paid, cancelled, silent, stillOut] = [0, 1, 2, 3].map(() => getaround.addRental(during(-12, -10)));
  const justEnded = getaround.addRental(during(-3, -1));
  getaround.addInvoice(paid!.id, { driver_rental_payment: 12_000 }, { emitted_at: inDays(-10) });
  getaround.addInvoice(cancelled!.id, { driver_cancellation_fee: 4000 }, { emitted_at: inDays(-14) });
  getaround.pickUp(stillOut!.id);
  await agency.sync();

  const statuses = await Promise.all(
    [paid!, cancelled!, silent!, stillOut!, justEnded].map(
      async (one) => (await agency.bookingOf(one)).status,
    ),
  );
  expect(statuses).toEqual(['completed', 'cancelled', 'confirmed', 'active', 'confirmed']);
  expect(await agency.reviews('unconfirmed_rental')).toMatchObject([
    { bookingId: (await agency.bookingOf(silent!)).id },
  ]);
  expect((await financeAt(agency, -10)).platformAmounts).toMatchObject([
    { type: 'driver_cancellation_fee', amount: 40 },
  ]);

  await agency.decide('unconfirmed_rental', 'took_place');
  await agency.decide('not_returned', 'keep');
  await agency.sync();
  expect(await agency.bookingOf(silent!)).toMatchObject({ status: 'completed' });
  expect((await agency.reviews()).filter(({ bookingId }) => bookingId)).toEqual([]);
});

test('prices follow the VAT setting, and a change of our own rate moves none', async () => {
  const agency = await newAgency();
  const rental = getaround.addFinishedRental({ ...during(-6, -4), price: 5600 });
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 46.67, vat: 9.33 });

  await agency.owner.patch(`/businesses/${agency.owner.businessId}`, { defaultVatRate: 10 });
  await agency.event('rental.times_changed', { rental_id: rental.id });
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 46.67, vatRate: 20 });

  await agency.connect({ pricesIncludeVat: false });
  await agency.sync();
  expect(await agency.bookingOf(rental)).toMatchObject({ priceExVat: 56 });
});

test('a business in another currency is told so, and nothing is asked of the platform', async () => {
  const agency = await newAgency({ currency: 'CHF' });
  getaround.addSampleRentals();
  expect(await agency.sync()).toMatchObject({ status: 'failed', error: expect.stringMatching(/euro.*CHF/) });
  expect(getaround.count()).toBe(0);
});
