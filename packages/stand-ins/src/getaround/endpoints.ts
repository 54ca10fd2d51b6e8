import { DAY_MS, field, overlaps, type Period } from '@fleet/domain';
import type { Account, Handover, Rental } from './account';

/** What the reference leaves open. */
export interface Reading {
  /** Whether the rental list's dates mean the day of booking or the rental period. */
  dateFilter: 'booked' | 'period';
  /** Whether a cancelled rental stays listed and readable. */
  cancelledRentals: 'kept' | 'gone';
  /** The largest page that it gives, whatever is asked for. */
  mostPerPage: number;
}

export interface Answer {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export const refusal = (status: number, message: string): Answer => ({ status, body: { error: message } });
const record = (body: unknown): Answer => (body ? { status: 200, body } : refusal(404, 'Not found'));

function paged(url: URL, most: number, items: unknown[]): Answer {
  const page = Number(url.searchParams.get('page') ?? 1);
  const size = Math.min(most, Number(url.searchParams.get('per_page') ?? 30));
  if (![page, size].every((n) => Number.isInteger(n) && n > 0)) return refusal(422, 'Invalid page');
  const next = new URL(url);
  next.searchParams.set('page', String(page + 1));
  const headers = page * size < items.length ? { link: `<${next.href}>; rel="next"` } : undefined;
  return { status: 200, body: items.slice((page - 1) * size, page * size), headers };
}

function dated(url: URL, most: number, list: (range: Period) => unknown[]): Answer {
  const [start = NaN, end = NaN] = ['start_date', 'end_date']
    .map((name) => url.searchParams.get(name) ?? '')
    .map((given) =>
      field.instant.safeParse(given).success && !given.includes('.') ? Date.parse(given) : NaN,
    );
  if (!(start <= end)) return refusal(422, 'start_date and end_date must be ISO 8601 times, in order');
  if (end - start > 30 * DAY_MS) return refusal(422, 'The date range cannot exceed 30 days');
  return paged(url, most, list({ start, end }));
}

const within = (instant: string, { start, end }: Period) =>
  Date.parse(instant) >= start && Date.parse(instant) <= end;

const idsOf = (records: Iterable<{ id: number }>) => Array.from(records, ({ id }) => ({ id }));

const handoversIn = (handovers: Map<number, Handover>) => (range: Period) =>
  [...handovers.values()]
    .filter((one) => within(one.occurred_at, range))
    .map(({ rental_id }) => ({ rental_id }));

/** Answers an authenticated GET. `path` is what follows `/owner/v1`. */
export function answer(account: Account, reading: Reading, path: string, url: URL): Answer {
  const { mostPerPage } = reading;
  const id = Number(/\d+/.exec(path)?.[0]);
  const isVisible = (rentalId: number) =>
    account.rentals.has(rentalId) &&
    (reading.cancelledRentals === 'kept' || !account.cancelled.has(rentalId));
  const isListed = (rental: Rental, range: Period) =>
    reading.dateFilter === 'booked'
      ? within(rental.booked_at, range)
      : overlaps({ start: Date.parse(rental.starts_at), end: Date.parse(rental.ends_at) }, range);
  const invoices = () => [...account.invoices.values()];

  switch (path.replace(/\d+/, ':id')) {
    case '/rentals.json':
      return dated(url, mostPerPage, (range) =>
        idsOf(
          [...account.rentals.values()].filter((rental) => isVisible(rental.id) && isListed(rental, range)),
        ),
      );
    case '/rentals/:id.json':
      return record(isVisible(id) && account.rentals.get(id));
    case '/rentals/:id/checkin.json':
      return record(isVisible(id) && account.checkins.get(id));
    case '/rentals/:id/checkout.json':
      return record(isVisible(id) && account.checkouts.get(id));
    case '/rentals/:id/invoices.json':
      return isVisible(id)
        ? paged(url, mostPerPage, idsOf(invoices().filter((one) => one.product_id === id)))
        : record(null);
    case '/checkins.json':
      return dated(url, mostPerPage, handoversIn(account.checkins));
    case '/checkouts.json':
      return dated(url, mostPerPage, handoversIn(account.checkouts));
    case '/invoices.json':
      return dated(url, mostPerPage, (range) =>
        idsOf(invoices().filter((one) => within(one.emitted_at, range))),
      );
    case '/invoices/:id.json':
      return record(account.invoices.get(id));
    case '/cars.json':
      return paged(url, mostPerPage, idsOf(account.cars.values()));
    case '/cars/:id.json':
      return record(account.cars.get(id));
    case '/users/:id.json':
      return record(account.users.get(id));
    default:
      return record(null);
  }
}
