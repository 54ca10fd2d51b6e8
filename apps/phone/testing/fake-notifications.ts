import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';

type Listener = (response: NotificationResponse) => void;

const fresh = () => ({
  granted: true,
  channels: [] as string[],
  pending: new Map<string | undefined, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
  lastTap: null as NotificationResponse | null,
});
const listeners = new Set<Listener>();

/** What the phone's notification centre holds. */
export const centre = fresh();
export const resetCentre = () => Object.assign(centre, fresh());

export function tap(request: NotificationRequestInput): void {
  const response = { notification: { request } } as NotificationResponse;
  centre.lastTap = response;
  for (const listener of listeners) listener(response);
}

/** Stands in for expo-notifications. */
export const fakeNotifications = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id: string) => centre.channels.push(id),
  getPermissionsAsync: async () => ({ granted: centre.granted }),
  requestPermissionsAsync: async () => ({ granted: centre.granted }),
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    if (request.trigger && 'date' in request.trigger) centre.pending.set(request.identifier, request);
    else centre.shown.push(request);
  },
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  cancelScheduledNotificationAsync: async (id: string) => centre.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
  dismissAllNotificationsAsync: async () => centre.shown.splice(0),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener: Listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
