import { dayAt } from '@fleet/domain';
import { useSyncExternalStore } from 'react';
import { useBusiness } from './useBusiness';
import { onEachMinute } from './useNow';

/** The business's day, as `YYYY-MM-DD`. */
export function useToday(): string {
  const { timeZone } = useBusiness();
  return useSyncExternalStore(onEachMinute, () => dayAt(Date.now(), timeZone));
}
