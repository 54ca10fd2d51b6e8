import { Platform } from 'react-native';
import { notifier } from './notifications';

// The real library, as Expo Go runs it: on Android its push functions throw there, so none may be reached.
const mockScheduler = { scheduleNotificationAsync: jest.fn(async () => 'id') };
jest.mock('expo-notifications', () => jest.requireActual('expo-notifications'));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: mockScheduler,
}));
// jest-expo does not provide these native modules, which only Android has.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));

test('expo-notifications loads in Expo Go, and takes both kinds of trigger', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const tomorrow = Date.now() + 86_400_000;
  await notifier.schedule({ id: 'later', title: 'T', body: 'B', data: { at: tomorrow } });
  await notifier.schedule({ id: 'now', title: 'T', body: 'B', data: { at: Date.now() } });
  expect(mockScheduler.scheduleNotificationAsync.mock.calls.map(([id, , trigger]) => [id, trigger])).toEqual([
    ['later', { type: 'date', timestamp: tomorrow, channelId: 'reminders' }],
    ['now', Platform.OS === 'android' ? { type: 'channel', channelId: 'reminders' } : null],
  ]);
});
