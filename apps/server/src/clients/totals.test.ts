import {
  addDays,
  BOOKING_STATUSES,
  clientTotals,
  sumAmounts,
  type Booking,
  type ClientSummary,
  type Invoice,
} from '@fleet/domain';
import type { Caller } from '@fleet/stand-ins/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { itemsAt, merge, readClient, undo, unstamped } from './testing/requests';

const server = useServer();

const KINDS = [
  'book',
  'book',
  'advance',
  'cancel',
  'reprice',
  'reassign',
  'delete',
  'invoice',
  'invoice',
  'pay',
  'void',
  'merge',
  'undo',
] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  one: fc.nat(11),
  other: fc.nat(11),
  priceExVat: fc.nat(99_999).map((cents) => cents / 100),
  vatRate: fc.constantFrom(0, 5.5, 19, 20),
  status: fc.constantFrom(...BOOKING_STATUSES),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const pick = (ids: string[], index: number) => ids[index % ids.length];

async function rowsOf(owner: Caller, id: string) {
  const [client, bookings, invoices] = await Promise.all([
    readClient(owner, id),
    itemsAt<Booking>(owner, `/bookings?clientId=${id}`),
    itemsAt<Invoice>(owner, `/invoices?clientId=${id}`),
  ]);
  return { client: unstamped(client), bookings: bookings.map(unstamped), invoices: invoices.map(unstamped) };
}

async function agency() {
  const owner = await server.newOwner();
  const vehicleId = (await owner.addVehicle()).id;
  const people = [
    { notes: 'One' },
    { phone: '0612345678', externalId: '7' },
    { notes: 'Three', doNotRent: { reason: 'Late' } },
    { archived: true },
  ];
  const clients: string[] = [];
  for (const [index, details] of people.entries())
    clients.push((await owner.addClient({ lastName: `N${index}`, ...details })).id);
  const [bookings, invoices, merges]: string[][] = [[], [], []];

  // A step that a rule forbids is refused and changes nothing, which is part of what is tested.
  async function attempt(method: string, path: string, body?: object) {
    const answer = await owner.send<{ id?: string; mergeId?: string }>(method, path, body);
    expect(answer.status).toBeLessThan(500);
    return answer.body;
  }

  async function take({ kind, one, other, priceExVat, vatRate, status }: Step) {
    const [clientId, bookingId] = [pick(clients, other), pick(bookings, one)];
    const booking = `/bookings/${bookingId}`;
    if (kind === 'book' || !bookingId) {
      const day = addDays('2024-12-20', bookings.length * 3);
      const period = { start: `${day}T09:00:00Z`, end: `${addDays(day, 2)}T09:00:00Z` };
      bookings.push(
        (await owner.addBooking({ clientId, vehicleId, priceExVat, vatRate, status, ...period })).id,
      );
    } else if (kind === 'advance') {
      await attempt('PATCH', booking, { status: 'confirmed' });
      await owner.inspect(bookingId, other % 2 ? 'checkout' : 'return').catch(() => 'not that far');
    } else if (kind === 'cancel') await attempt('PATCH', booking, { status: 'cancelled' });
    else if (kind === 'reprice') await attempt('PATCH', booking, { priceExVat, vatRate });
    else if (kind === 'reassign') await attempt('PATCH', booking, { clientId });
    else if (kind === 'delete') await attempt('DELETE', booking);
    else if (kind === 'invoice') invoices.push((await attempt('POST', `${booking}/invoice`)).id ?? '');
    else if (kind === 'undo')
      await attempt('POST', `/client-merges/${pick(merges.filter(Boolean), one)}/undo`);
    else if (kind === 'merge')
      merges.push(
        (await attempt('POST', `/clients/${pick(clients, one)}/merge`, { otherId: clientId })).mergeId ?? '',
      );
    else
      await attempt('PATCH', `/invoices/${pick(invoices.filter(Boolean), one)}`, {
        status: kind === 'pay' ? 'paid' : 'void',
      });
  }
  return { owner, take };
}

test('whatever happens, totals equal the rows shown, and a merge then its undo restores both clients', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const { owner, take } = await agency();
      for (const next of steps) await take(next);

      const ids = (await itemsAt(owner, '/clients?archived=true')).map(({ id }) => id);
      const pages = await Promise.all(ids.map((id) => rowsOf(owner, id)));
      expect(pages.flatMap((page) => page.bookings)).toHaveLength((await itemsAt(owner, '/bookings')).length);
      expect(pages.flatMap((page) => page.invoices)).toHaveLength((await itemsAt(owner, '/invoices')).length);
      for (const { client, bookings, invoices } of pages) {
        expect(client.totals).toEqual(clientTotals(bookings, invoices));
        expect(client.bookingCount).toBe(bookings.length);
        const live = invoices.filter(({ status }) => status !== 'void').map(({ id }) => id);
        expect(live.sort()).toEqual(bookings.flatMap(({ invoice }) => invoice?.id ?? []).sort());
        const { years } = await owner.get<ClientSummary>(`/clients/${client.id}/summary`);
        expect(sumAmounts(years.map(({ spent }) => spent))).toBe(client.totals.spent);
      }

      const [a, b] = ids;
      if (!a || !b) return;
      await undo(owner, (await merge(owner, a, b, { lastName: 'Chosen' })).mergeId);
      expect([await rowsOf(owner, a), await rowsOf(owner, b)]).toEqual(pages.slice(0, 2));
    }),
    { numRuns: 12, endOnFailure: true },
  );
});
