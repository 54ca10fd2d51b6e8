import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Kind, Records, Table } from '@/stores/records';
import { useWorkspace } from './useFleet';

/**
 * Every record of a kind that the device holds. Asks the server nothing.
 * A covered screen catches up when it is back in front, so that it does not slow the one in use.
 */
export function useCached<K extends Kind>(kind: K): Table<K> {
  const { view } = useWorkspace();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        view.subscribe(() => (navigation?.isFocused() ?? true) && onChange()),
        navigation?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [view, navigation],
  );
  return useSyncExternalStore(subscribe, () => view.getState().tables[kind]);
}

export const useCachedRecord = <K extends Kind>(kind: K, id: string | undefined): Records[K] | undefined =>
  useStore(useWorkspace().view, (view) => (id ? view.tables[kind].get(id) : undefined));

/** Whether a record has a write waiting to be sent. */
export const useIsQueued = (id: string | undefined): boolean =>
  useStore(useWorkspace().view, (view) => view.queuedIds.has(id ?? ''));
