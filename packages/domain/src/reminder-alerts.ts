import { reminderText, remindersAt, type Moment, type Reminder, type ReminderSources } from './reminders';
import { addDays, DAY_MS, dayAt, daysBetween, HOUR_MS, instantAt, startOfDay } from './time';
import { DUE_SOON_DAYS } from './vehicle-dates';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MOST_ALERTS = 64;
const MOST_AT_ONCE = 3;
const MORNING = '08:00';
const PLANNED_AHEAD_MS = 366 * DAY_MS;

/** One notification to give. */
export interface ReminderAlert {
  id: string;
  at: number;
  title: string;
  body: string;
  reminders: Reminder[];
}

/** On the morning it first shows under the bell or, for a return, an hour before it; at once if too late. */
function alertTime(reminder: Reminder, { now, timeZone }: Moment): number {
  const { kind, day } = reminder;
  if (kind !== 'return')
    return Math.max(now, instantAt(`${addDays(day, -DUE_SOON_DAYS)}T${MORNING}`, timeZone));
  const lastCall = Math.max(startOfDay(day, timeZone), reminder.end - HOUR_MS);
  const morning = Math.min(lastCall, instantAt(`${day}T${MORNING}`, timeZone));
  return Math.max(now, morning >= now ? morning : lastCall);
}

function asItWillStand(reminder: Reminder, { now, timeZone }: Moment): Reminder {
  const daysLeft = daysBetween(dayAt(now, timeZone), reminder.day);
  return { ...reminder, daysLeft, overdue: reminder.kind === 'return' ? reminder.end < now : daysLeft < 0 };
}

function alertsAt(at: number, reminders: Reminder[], timeZone: string): ReminderAlert[] {
  const alerts = reminders.map((reminder) => {
    const { title, detail } = reminderText(reminder, timeZone);
    return { id: `${at}:${reminder.id}`, at, title, body: detail, reminders: [reminder] };
  });
  if (alerts.length <= MOST_AT_ONCE) return alerts;
  const named = alerts.slice(0, MOST_AT_ONCE).map(({ title }) => title);
  const body = [...named, `and ${alerts.length - MOST_AT_ONCE} more`].join('\n');
  return [{ id: `${at}:several`, at, title: `${alerts.length} reminders`, body, reminders }];
}

/** The next notifications, soonest first: one for each reminder not yet told, and one in all for a crowd. */
export function planAlerts(
  sources: ReminderSources,
  moment: Moment,
  told: ReadonlySet<string>,
): ReminderAlert[] {
  const { now, timeZone } = moment;
  const byTime = new Map<number, Reminder[]>();
  for (const reminder of remindersAt(sources, { now: now + PLANNED_AHEAD_MS, timeZone })) {
    if (told.has(reminder.id)) continue;
    const at = alertTime(reminder, moment);
    const standing = asItWillStand(reminder, { now: at, timeZone });
    if (!byTime.get(at)?.push(standing)) byTime.set(at, [standing]);
  }
  return [...byTime]
    .sort(([a], [b]) => a - b)
    .flatMap(([at, reminders]) => alertsAt(at, reminders, timeZone))
    .slice(0, MOST_ALERTS);
}
