import { useCallback, useMemo, useState } from 'react';
import { asApiError, type ApiError } from '@/services/api-error';
import { listRead, loadNextPage, type Listing, type ListQuestion } from '@/stores/cache/questions';
import { useWorkspace } from './useFleet';
import { useLastKnown } from './useLastKnown';
import { useAnswer, useRead } from './useRead';

const NO_EXTRA: Listing['extra'] = {};

/** The paging that lists of records and of other rows share. An empty address asks nothing. */
export function useListing<Row>({ address, kind, pageSize }: ListQuestion) {
  const { source } = useWorkspace();
  const read = useMemo(
    () => (address ? listRead(source, { address, kind, pageSize }) : null),
    [source, address, kind, pageSize],
  );
  const own = useAnswer<Listing<Row>>(read?.key);
  const previous = useLastKnown(own);
  const state = useRead(read, Boolean(own));
  const listing = state.loading ? previous : own;

  const [loadingMore, setLoadingMore] = useState(false);
  const [failure, setFailure] = useState<{ after: Listing | undefined; error: ApiError }>();
  const hasMore = Boolean(own?.next);
  const loadMore = useCallback(() => {
    if (!hasMore || loadingMore) return;
    setLoadingMore(true);
    loadNextPage(source, { address, kind, pageSize })
      .catch((error: unknown) => setFailure({ after: own, error: asApiError(error) }))
      .finally(() => setLoadingMore(false));
  }, [source, address, kind, pageSize, own, hasMore, loadingMore]);

  return {
    ...state,
    listing,
    loading: state.loading && !listing,
    error: state.error ?? (failure && failure.after === own ? failure.error : null),
    stale: listing !== own,
    extra: listing?.extra ?? NO_EXTRA,
    hasMore,
    loadMore,
    loadingMore,
  };
}
