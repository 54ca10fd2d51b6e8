import { useEffect } from 'react';
import { useStore } from 'zustand';
import { devicePorts } from '@/services/device';
import { notifier } from '@/services/notifications';
import { watchForeground } from '@/services/presence';
import { createAlerts, type Alerts } from '@/stores/alerts';
import { useBusiness } from './useBusiness';
import { useReminderSources } from './useReminders';
import { useSession } from './useSession';

export type { Alerts };

/** Null where the device has no local notifications. */
export const deviceAlerts = notifier && createAlerts(notifier, devicePorts().storage);

export const useAlertsState = (alerts: Alerts) => useStore(alerts.store);

/** Whether to notify now. Clears everything when the session ends, however it ends. */
export function useAlertsInSession(alerts: Alerts): boolean {
  const { phase } = useSession();
  useEffect(() => {
    if (phase === 'ready') void alerts.restore();
    if (phase === 'signedOut') void alerts.forget();
  }, [alerts, phase]);
  return useAlertsState(alerts).enabled && phase === 'ready';
}

/** Reschedules when the data changes, and on each return to the app, which makes room for later ones. */
export function useRescheduling(alerts: Alerts): void {
  const { sources, loading } = useReminderSources();
  const { timeZone } = useBusiness();
  useEffect(() => {
    if (loading) return;
    return watchForeground((inForeground) => {
      if (inForeground) void alerts.reschedule(sources, timeZone);
    });
  }, [alerts, sources, loading, timeZone]);
}
