import { HOUR_MS, MINUTE_MS, type PlatformStatus } from '@fleet/domain';
import { useEffect } from 'react';
import { asApiError } from '@/services/api-error';
import { watchForeground } from '@/services/presence';
import { useWorkspace } from './useFleet';
import { onEachMinute } from './useNow';
import { useSession } from './useSession';

/** The server answers within 15 seconds, with a run that may still be going. */
export const SYNC_TIMEOUT_MS = 25_000;
const IN_USE_MS = 6 * HOUR_MS;
/** Coming back from a call or the camera is not opening the app. */
const REOPENED_MS = 10 * MINUTE_MS;

/** Has the owner's app start a sync when it opens, and every six hours while it is on show. */
export function useAutoSync(): void {
  const { isOwner } = useSession();
  const { api } = useWorkspace().source;

  useEffect(() => {
    if (!isOwner) return;
    let lastAt = -Infinity;
    let onShow = false;

    async function syncAfter(pause: number) {
      if (!onShow || Date.now() - lastAt < pause) return;
      lastAt = Date.now();
      try {
        const { connected, autoSync } = await api<PlatformStatus>('GET', '/platform/status');
        if (connected && autoSync) await api('POST', '/platform/sync', { timeoutMs: SYNC_TIMEOUT_MS });
      } catch (error) {
        // With no signal, the next minute tries again. The platform's failures are in the log.
        if (asApiError(error).unreachable) lastAt = -Infinity;
      }
    }

    const stopTicking = onEachMinute(() => void syncAfter(IN_USE_MS));
    const stopWatching = watchForeground((inForeground) => {
      onShow = inForeground;
      void syncAfter(REOPENED_MS);
    });
    return () => {
      stopTicking();
      stopWatching();
    };
  }, [isOwner, api]);
}
