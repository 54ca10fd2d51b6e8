import type { Invoice } from '@fleet/domain';
import { expect, test } from 'vitest';
import { pdfText } from '../testing/pdf-text';
import { useServer } from '../testing/server';

const server = useServer();

test('a statement holds the period’s rentals and what is left to pay, and nothing private', async () => {
  const owner = await server.newOwner();
  const name = { firstName: 'Łukasz', lastName: 'Żółć' };
  const { id } = await owner.addClient({ ...name, notes: 'Grumpy', doNotRent: { reason: 'Rude' } });
  const book = (start, more) =>
    owner.addBooking({ clientId: id, start, end: '2025-04-05T09:00:00Z', status: 'completed', ...more });
  const march = await book('2025-03-31T21:30:00Z', { priceExVat: 42.5, vatRate: 19 });
  await book('2025-03-31T22:30:00Z', { priceExVat: 700 });
  await book('2025-03-20T09:00:00Z', { priceExVat: 900, status: 'cancelled' });
  const invoice = await owner.post<Invoice>(`/bookings/${march.id}/invoice`);
  const statement = async (period: string) => pdfText(await owner.get(`/clients/${id}/statement?${period}`));

  const ofMarch = await statement('from=2025-03-01&to=2025-03-31');
  expect(ofMarch).toContain('Łukasz Żółć');
  expect(ofMarch).toMatch(/Total \(1\)\s+5\s+€42.50\s+€8.08\s+€50.58/);
  expect(ofMarch).toMatch(/other periods\s+€50.58\s+To pay\s+€50.58\s+Rentals/);
  expect(ofMarch).not.toMatch(/€700|€900|Grumpy|Rude/);

  const whole = await statement('');
  expect(whole).toContain('€890.58');
  expect(whole).toContain(invoice.number);
  expect(await statement('to=2020-01-01')).toContain('No rental started in this period.');
  expect((await owner.send('GET', `/clients/${id}/statement?from=2025-04-01&to=2025-03-01`)).status).toBe(
    400,
  );
});
