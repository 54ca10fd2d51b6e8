import { sumAmounts, type Finance } from '@fleet/domain';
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

test('revenue and the other amounts come to what the platform paid, to the cent', async () => {
  const historyFrom = inDays(-60).slice(0, 10);
  const agency = await newAgency({}, { historyFrom });
  const [deleted, invoiced, refunded] = [5600, 5601, 5602, 5607].map((price) =>
    getaround.addFinishedRental({ ...during(-6, -4), price }),
  );
  const beforeHistory = getaround.addRental(during(-72, -70));
  const notStarted = getaround.addRental(during(-2, -1));
  const expectEveryCent = async () => {
    const months = new Set([-70, -45, -20, -4, 0, 1].map((days) => inDays(days).slice(0, 7)));
    const seen = [];
    for (const month of months) {
      const { revenueIncVat, platformAmounts } = await agency.owner.get<Finance>(`/finance?month=${month}`);
      seen.push(revenueIncVat, ...platformAmounts.map(({ amount }) => amount));
    }
    const paid = [...getaround.invoices.values()].map((invoice) => invoice.total_price / 100);
    expect(sumAmounts(seen)).toBe(sumAmounts(paid));
  };
  await agency.sync();
  await expectEveryCent();

  await agency.owner.delete(`/bookings/${(await agency.bookingOf(deleted!)).id}`);
  await agency.owner.post(`/bookings/${(await agency.bookingOf(invoiced!)).id}/invoice`, {});
  await expectEveryCent();

  getaround.addInvoice(deleted!.id, { driver_toll_compensation: 777 });
  getaround.addInvoice(invoiced!.id, { extra_distance_payment: 1200 });
  getaround.addInvoice(refunded!.id, { driver_compensation: -9000 });
  getaround.addInvoice(beforeHistory.id, { damage_compensation: 40_000 });
  getaround.addInvoice(notStarted.id, { driver_rental_payment: 12_000 });
  const unitemised = getaround.addRental(during(-6, -4));
  getaround.giveBack(unitemised.id);
  getaround.addInvoice(unitemised.id, {}, { total_price: 9000, charges: undefined });
  getaround.addInvoice(404, { driver_cancellation_fee: 2500 });
  await agency.sync();
  await expectEveryCent();

  await agency.connect({ historyFrom: inDays(-80).slice(0, 10) });
  await agency.sync();
  expect(await agency.detailsOf(beforeHistory)).toMatchObject({ payout: 400 });
  await expectEveryCent();
});
