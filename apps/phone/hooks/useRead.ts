import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { ApiError } from '@/services/api-error';
import type { Read } from '@/stores/cache/reads';
import { useWorkspace } from './useFleet';

export interface ReadState {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Of the last try. What was known before is still given. */
  error: ApiError | null;
  refresh(): Promise<void>;
}

/** Asks a question, and again whenever its answer may have changed, for as long as the screen is on show. */
export function useRead(read: Read | null, hasAnswer: boolean, everyMs?: number): ReadState {
  const { reads } = useWorkspace();
  // Absent outside a screen, as in a dialog.
  const navigation = useContext(NavigationContext);
  const error = useStore(reads.store, (outcomes) => (read && outcomes.get(read.key)) ?? null);
  const loading = useStore(reads.store, (outcomes) => read !== null && !hasAnswer && !outcomes.has(read.key));

  useEffect(() => {
    if (!read) return;
    let hide = () => {};
    const show = () => {
      hide();
      const takeOff = reads.show(read);
      const timer = everyMs ? setInterval(() => void reads.run(read), everyMs) : undefined;
      hide = () => {
        takeOff();
        clearInterval(timer);
      };
    };
    if (navigation?.isFocused() ?? true) show();
    const stops = [navigation?.addListener('focus', show), navigation?.addListener('blur', () => hide())];
    return () => {
      hide();
      for (const stop of stops) stop?.();
    };
  }, [reads, read, navigation, everyMs]);

  const refresh = useCallback(async () => (read ? reads.run(read) : undefined), [reads, read]);
  return { loading, error, refresh };
}

/** The answer that the cache remembers under a key. */
export function useAnswer<Answer>(key: string | undefined): Answer | undefined {
  const { cache } = useWorkspace().source;
  return useStore(cache.store, ({ answers }) => (key ? answers.get(key) : undefined)) as Answer | undefined;
}

/** For a read that loads all that its query matches into the cache. */
export const useWholeRead = (read: Read | null): ReadState => useRead(read, Boolean(useAnswer(read?.key)));
