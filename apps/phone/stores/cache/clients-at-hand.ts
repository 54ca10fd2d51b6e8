import { DAY_MS, type ClientList } from '@fleet/domain';
import type { Source } from './questions';
import type { Read } from './reads';

const KEY = 'all /clients at hand';
const LIMIT = 1000;
const QUERIES = [
  { sort: 'lastRental', limit: LIMIT },
  { filter: 'doNotRent', archived: true, limit: LIMIT },
];

/**
 * The clients worth having before the signal goes: the latest renters, and everyone marked do not rent.
 * The feeds keep them current, so loading them daily only makes up for what storage has dropped.
 */
export const clientsAtHandRead = ({ api, cache }: Source): Read => ({
  key: KEY,
  followsFeed: true,
  async load() {
    const loadedAt = Number(cache.state.answers.get(KEY) ?? 0);
    if (Date.now() - loadedAt < DAY_MS) return;
    const pages = await Promise.all(QUERIES.map((query) => api<ClientList>('GET', '/clients', { query })));
    cache.keep(
      'clients',
      pages.flatMap(({ items }) => items),
    );
    cache.remember(KEY, Date.now());
  },
});
