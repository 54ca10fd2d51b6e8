import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alertDataSchema, type Notifier } from './notifier';

const channelId = 'reminders';
// iOS refuses a date that has passed by the time the request reaches it.
const TOO_SOON_MS = 5000;

// Loaded on first use: in Expo Go, merely importing it warns about remote push, which this app never uses.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const expo = (): typeof ExpoNotifications => require('expo-notifications');

export const notifier: Notifier | null = {
  async askPermission() {
    // Android 13 shows its question only once the app has a channel.
    if (Platform.OS === 'android') {
      await expo().setNotificationChannelAsync(channelId, {
        name: 'Reminders',
        description: 'Returns due, and service and insurance dates',
        importance: expo().AndroidImportance.DEFAULT,
      });
    }
    return (await expo().requestPermissionsAsync()).granted;
  },

  isAllowed: async () => (await expo().getPermissionsAsync()).granted,

  pending: async () =>
    (await expo().getAllScheduledNotificationsAsync()).flatMap(({ identifier, content }) => {
      const { data } = alertDataSchema.safeParse(content.data);
      return data ? [{ id: identifier, title: content.title ?? '', body: content.body ?? '', data }] : [];
    }),

  async schedule({ id, title, body, data }) {
    const atItsTime = { type: expo().SchedulableTriggerInputTypes.DATE, date: data.at, channelId } as const;
    await expo().scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: data.at - Date.now() < TOO_SOON_MS ? { channelId } : atItsTime,
    });
  },

  cancel: (id) => expo().cancelScheduledNotificationAsync(id),

  async clear() {
    await expo().cancelAllScheduledNotificationsAsync();
    await expo().dismissAllNotificationsAsync();
  },

  watchTaps(onTap) {
    // Without a handler, a notification that comes while the app is open is dropped.
    expo().setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const report = (response: ExpoNotifications.NotificationResponse | null) => {
      const { data } = alertDataSchema.safeParse(response?.notification.request.content.data);
      if (!data) return;
      expo().clearLastNotificationResponse();
      onTap(data);
    };
    report(expo().getLastNotificationResponse());
    const subscription = expo().addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
