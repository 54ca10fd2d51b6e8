import { searchClients, type Client, type ClientSearch } from '@fleet/domain';
import { useMemo } from 'react';
import { useBusiness } from './useBusiness';
import { useHeldClients } from './useHeldClients';
import { usePagedList, type LocalRules } from './usePagedList';
import { useSettled } from './useSettled';

const TYPING_PAUSE_MS = 120;

function rulesOf(matches: readonly Client[]): LocalRules<Client> {
  const places = new Map(matches.map(({ id }, place) => [id, place]));
  const placeOf = ({ id }: Client) => places.get(id) ?? matches.length;
  return { filter: ({ id }) => places.has(id), compare: (a, b) => placeOf(a) - placeOf(b) };
}

/** The one search. The device answers each keystroke at once; the server's fuller answer follows. */
export function useClientSearch({ q: typed = '', filter, sort }: ClientSearch) {
  const { timeZone } = useBusiness();
  const held = useHeldClients();
  const q = typed.trim();
  const asked = useSettled(q, TYPING_PAUSE_MS);

  const matches = useMemo(
    () => searchClients(held, { q, filter, sort }, timeZone),
    [held, q, filter, sort, timeZone],
  );
  const local = useMemo(() => rulesOf(matches), [matches]);
  const list = usePagedList('clients', { q: asked, filter, sort }, { local });

  const waiting = q !== asked || list.stale;
  const items = waiting ? matches : list.items;
  const hasMore = !waiting && list.hasMore;
  const total = hasMore && typeof list.extra.total === 'number' ? list.extra.total : undefined;
  return {
    items,
    total: total ?? items.length,
    /** The server does not count a search with very many matches. */
    hasUncounted: hasMore && total === undefined,
    loading: items.length === 0 && !list.error && (waiting || list.loading),
    /** The server cannot be asked, so only the clients on the device were searched. */
    deviceOnly: Boolean(list.error?.unreachable),
    error: list.error?.unreachable ? null : list.error,
    refresh: list.refresh,
    loadMore: waiting ? undefined : list.loadMore,
    loadingMore: list.loadingMore,
  };
}
