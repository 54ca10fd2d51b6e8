import { useMemo } from 'react';
import { useStore } from 'zustand';
import { addressOf, type Query } from '@/services/api';
import { BUILT_IN_RULES, listedRows, localRows, type LocalRules } from '@/stores/cache/local-lists';
import type { Kind, Records } from '@/stores/records';
import { useCached } from './useCached';
import { useWorkspace } from './useFleet';
import { useListing } from './useListing';

export type { LocalRules };

interface Options<Row> {
  /** The query restated for the records on the device. Bookings, invoices and inspections have theirs built in. */
  local?: LocalRules<Row>;
  enabled?: boolean;
  pageSize?: number;
}

/** A paged list of records. The previous query's rows stay while the next loads; offline, the cache answers. */
export function usePagedList<K extends Kind>(
  kind: K,
  query: Query = {},
  { local, enabled = true, pageSize }: Options<Records[K]> = {},
) {
  const { view } = useWorkspace();
  const table = useCached(kind);
  const queuedIds = useStore(view, (state) => state.queuedIds);
  const address = enabled ? addressOf(`/${kind}`, query) : '';
  const { listing, ...state } = useListing({ address, kind, pageSize });

  const queryText = JSON.stringify(query);
  const rules = useMemo(
    () => local ?? BUILT_IN_RULES[kind]?.(JSON.parse(queryText)),
    [local, kind, queryText],
  );
  const isCutOff = state.error !== null && !state.error.isRefusal;
  // A whole remembered list is as good as the cache, and in the server's own order.
  const fromCache = enabled && Boolean(rules) && (!listing || (isCutOff && listing.next !== null));

  const items = useMemo(() => {
    if (fromCache && rules) return localRows(table, rules);
    return listing ? listedRows(listing, table, queuedIds, state.stale ? undefined : rules) : [];
  }, [fromCache, listing, table, queuedIds, rules, state.stale]);

  return {
    ...state,
    items,
    fromCache,
    loading: state.loading && items.length === 0,
    hasMore: state.hasMore && !fromCache,
  };
}
