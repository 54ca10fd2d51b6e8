import { MOST_PER_PAGE, toIso, type Page, type Period } from '@fleet/domain';
import { addressOf, type Api, type Query } from '../../services/api';
import { asApiError } from '../../services/api-error';
import type { Kind, Records } from '../records';
import type { Cache } from './cache';
import type { Read } from './reads';

export interface Source {
  api: Api;
  cache: Cache;
}

/** A remembered list. Records are kept by id, and any other rows as they came. */
export interface Listing<Row = unknown> {
  ids?: string[];
  rows?: Row[];
  next: string | null;
  asOf?: string;
  extra: Record<string, unknown>;
}

export interface ListQuestion {
  address: string;
  kind?: Kind;
  pageSize?: number;
}

/** What is remembered at the address of a client that was merged into another. */
export interface Alias {
  survivorId: string;
}

const PAGE_SIZE = 50;
const sizeOf = (listing?: Listing) => (listing?.ids ?? listing?.rows)?.length ?? 0;

export async function* pagesOf<P extends Page<unknown>>(api: Api, path: string, query: Query) {
  let cursor: string | null = null;
  do {
    const page: P = await api('GET', path, { query: { ...query, cursor } });
    yield page;
    cursor = page.next;
  } while (cursor);
}

export function recordRead({ api, cache }: Source, kind: Kind, id: string): Read {
  const key = `/${kind}/${encodeURIComponent(id)}`;
  const load = async () => {
    try {
      const record = await api<Records[Kind]>('GET', key);
      cache.keep(kind, [record]);
      if (record.id === id) return cache.forget(key);
      cache.remember(key, { survivorId: record.id } satisfies Alias);
      cache.evict(kind, [id]);
    } catch (error) {
      if (asApiError(error).status === 404) cache.evict(kind, [id]);
      throw error;
    }
  };
  return { key, load };
}

export const resourceRead = ({ api, cache }: Source, address: string, lasting: boolean): Read => ({
  key: `resource ${address}`,
  load: async () => cache.remember(`resource ${address}`, await api('GET', address), lasting),
});

/** Every record that a query matches. */
async function loadAll({ api, cache }: Source, kind: Kind, query: Query): Promise<void> {
  const everything = { ...query, limit: MOST_PER_PAGE };
  for await (const page of pagesOf<Page<Records[Kind]>>(api, `/${kind}`, everything)) {
    cache.keep(kind, page.items);
  }
}

/** Loads all that a query matches, once, and remembers that the device holds it. */
function wholeRead(source: Source, kind: Kind, query: Query): Read {
  const key = `all ${addressOf(`/${kind}`, query)}`;
  const load = async () => {
    await loadAll(source, kind, query);
    source.cache.remember(key, true);
  };
  return { key, load, followsFeed: true };
}

export const vehiclesRead = (source: Source): Read => wholeRead(source, 'vehicles', { archived: true });

export const bookingsRead = (source: Source, { start, end }: Period): Read =>
  wholeRead(source, 'bookings', { from: toIso(start), to: toIso(end) });

/** Active bookings, which hold their vehicle however long ago they should have ended. */
export const activeBookingsRead = (source: Source): Read =>
  wholeRead(source, 'bookings', { status: 'active' });

async function fetchListing({ api, cache }: Source, { address, kind }: ListQuestion, query: Query) {
  const { items, next, asOf, deleted, ...extra } = await api<
    Page<Records[Kind]> & { asOf?: string; deleted?: string[] }
  >('GET', address, { query });
  if (kind) cache.keep(kind, items);
  return { ...(kind ? { ids: items.map(({ id }) => id) } : { rows: items }), next, asOf, extra };
}

/** The first time, one page; after that, as many rows as have been scrolled through. */
export function listRead(source: Source, question: ListQuestion): Read {
  const { address, pageSize = PAGE_SIZE } = question;
  let loadedBefore = false;
  const load = async () => {
    const size = () => sizeOf(source.cache.state.answers.get(address) as Listing | undefined);
    const sizeAsked = size();
    const limit = Math.min(MOST_PER_PAGE, Math.max(pageSize, loadedBefore ? sizeAsked : 0));
    const listing = await fetchListing(source, question, { limit });
    loadedBefore = true;
    // A page was added meanwhile, and this shorter answer would pull the list from under the reader.
    if (size() > sizeAsked) return load();
    source.cache.remember(address, listing);
  };
  return { key: address, load };
}

export async function loadNextPage(source: Source, question: ListQuestion): Promise<void> {
  const { address, pageSize = PAGE_SIZE } = question;
  const current = () => source.cache.state.answers.get(address) as Listing | undefined;
  const cursor = current()?.next;
  if (!cursor) return;
  const page: Listing = await fetchListing(source, question, { limit: pageSize, cursor });
  const earlier = current();
  if (earlier?.next !== cursor) return;
  source.cache.remember(address, {
    ...earlier,
    ids: page.ids && [...new Set([...(earlier.ids ?? []), ...page.ids])],
    rows: page.rows && [...(earlier.rows ?? []), ...page.rows],
    next: page.next,
  } satisfies Listing);
}
