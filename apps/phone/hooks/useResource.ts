import { useMemo } from 'react';
import { addressOf, type Query } from '@/services/api';
import { resourceRead } from '@/stores/cache/questions';
import { useWorkspace } from './useFleet';
import { useLastKnown } from './useLastKnown';
import { useAnswer, useRead } from './useRead';

interface Options {
  /** Also ask this often, for what changes without moving the business's clock. */
  everyMs?: number;
  /** Give the previous query's answer while this one loads. */
  keepPrevious?: boolean;
  /** False keeps the answer off the device's storage. */
  remember?: boolean;
}

/** Any GET: the remembered answer at once, then the server's. */
export function useResource<Answer>(
  path: string | null,
  query?: Query,
  { everyMs, keepPrevious = false, remember = true }: Options = {},
) {
  const { source } = useWorkspace();
  const address = path && addressOf(path, query);
  const read = useMemo(
    () => (address ? resourceRead(source, address, remember) : null),
    [source, address, remember],
  );
  const answer = useAnswer<Answer>(read?.key);
  const previous = useLastKnown(keepPrevious ? answer : undefined);
  const state = useRead(read, answer !== undefined, everyMs);
  const data = state.loading ? previous : answer;
  return { ...state, data, loading: state.loading && data === undefined };
}
