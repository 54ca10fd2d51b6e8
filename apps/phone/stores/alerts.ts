import { planAlerts, type Reminder, type ReminderAlert, type ReminderSources } from '@fleet/domain';
import { createStore } from 'zustand/vanilla';
import type { LocalNotification, Notifier } from '../services/notifier';
import { readJson, type KeyValues } from '../services/ports';

const KEY = 'reminder-alerts';
// About 350 KB: half a year of a large fleet's returns.
const MOST_REMEMBERED = 5000;

interface Saved {
  enabled: boolean;
  /** When each reminder was told or will be, by its id. */
  times: [id: string, at: number][];
}

export interface AlertsState {
  enabled: boolean;
  problem: 'refused' | 'failed' | null;
}

export const recordOf = ({ kind, recordId }: Reminder) =>
  ({ page: kind === 'return' ? 'Booking' : 'Vehicle', id: recordId }) as const;

function notificationOf({
  id,
  at,
  title,
  body,
  reminders: [first, second],
}: ReminderAlert): LocalNotification {
  return { id, title, body, data: first && !second ? { at, record: recordOf(first) } : { at } };
}

const wordingOf = ({ id, title, body }: LocalNotification) => [id, title, body].join('\n');

/** Keeps the device's notifications in step with the reminders, telling each one once. */
export function createAlerts(notifier: Notifier, storage: KeyValues) {
  const store = createStore<AlertsState>(() => ({ enabled: false, problem: null }));
  const save = (saved: Saved) => storage.setItem(KEY, JSON.stringify(saved));
  const toldBy = (now: number, { times }: Saved) =>
    times.filter(([, at]) => at <= now).slice(-MOST_REMEMBERED);

  let last = Promise.resolve();
  /** One at a time, so that a rescheduling under way cannot outlive a sign-out. Never rejects. */
  const inTurn = (step: (saved: Saved) => Promise<void>) =>
    (last = last
      .then(async () => step((await readJson<Saved>(storage, KEY)) ?? { enabled: false, times: [] }))
      .catch(() => store.setState({ problem: 'failed' })));

  async function bringInStep(saved: Saved, sources: ReminderSources, timeZone: string): Promise<void> {
    const now = Date.now();
    const times = toldBy(now, saved);
    const alerts = planAlerts(sources, { now, timeZone }, new Set(times.map(([id]) => id)));
    const wanted = new Set(alerts.map(notificationOf).map(wordingOf));
    // One whose time has come is left alone: Android may be holding it back to save the battery.
    const pending = (await notifier.pending()).filter(({ data }) => data.at > now);
    const inPlace = new Set(pending.map(wordingOf));
    try {
      for (const old of pending) if (!wanted.has(wordingOf(old))) await notifier.cancel(old.id);
      for (const alert of alerts) {
        const notification = notificationOf(alert);
        if (!inPlace.has(wordingOf(notification))) await notifier.schedule(notification);
        for (const { id } of alert.reminders) times.push([id, alert.at]);
      }
    } finally {
      await save({ enabled: true, times });
    }
  }

  return {
    store,
    watchTaps: notifier.watchTaps,
    restore: () => inTurn(async ({ enabled }) => store.setState({ enabled })),
    turnOn: () =>
      inTurn(async (saved) => {
        const enabled = await notifier.askPermission();
        await save({ ...saved, enabled });
        store.setState({ enabled, problem: enabled ? null : 'refused' });
      }),
    turnOff: () =>
      inTurn(async (saved) => {
        await notifier.clear();
        await save({ enabled: false, times: toldBy(Date.now(), saved) });
        store.setState({ enabled: false, problem: null });
      }),
    reschedule: (sources: ReminderSources, timeZone: string) =>
      inTurn(async (saved) => {
        if (!saved.enabled) return;
        const allowed = await notifier.isAllowed();
        if (allowed) await bringInStep(saved, sources, timeZone);
        store.setState({ problem: allowed ? null : 'refused' });
      }),
    /** Leaves nothing of the business on the lock screen, and the switch off for the next account. */
    forget: () =>
      inTurn(async ({ enabled }) => {
        store.setState({ enabled: false, problem: null });
        if (enabled) await notifier.clear();
        await storage.removeItem(KEY);
      }),
  };
}
export type Alerts = ReturnType<typeof createAlerts>;
