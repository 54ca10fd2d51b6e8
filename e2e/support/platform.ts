import {
  addDays,
  dayAt,
  instantAt,
  toIso,
  type Booking,
  type Page as Listing,
  type SyncRun,
} from '@fleet/domain';
import type { Caller } from '@fleet/stand-ins/api';
import { startGetaround, type GetaroundStandIn } from '@fleet/stand-ins/getaround';
import { test as base } from './fixtures';

export { expect } from './fixtures';

const ZONE = 'Europe/Paris';

/** A wall time in Paris next week; day 0 is Monday. */
export function wallTimeNextWeek(day: number, time = '10:00'): string {
  const today = dayAt(Date.now(), ZONE);
  return `${addDays(today, 7 - ((new Date(today).getUTCDay() + 6) % 7) + day)}T${time}`;
}

export const nextWeek = (day: number, time?: string) => toIso(instantAt(wallTimeNextWeek(day, time), ZONE));

export const bookingsOf = async (caller: Caller) => (await caller.get<Listing<Booking>>('/bookings')).items;

interface Fixtures {
  /** The platform, with no rentals. The test's server is pointed at it. */
  getaround: GetaroundStandIn;
  /** Saves the token through the API, with auto-sync off unless told otherwise. */
  connect: (settings?: object) => Promise<unknown>;
  sync: () => Promise<SyncRun>;
}

export const test = base.extend<Fixtures>({
  getaround: async ({}, use) => {
    const getaround = await startGetaround({ empty: true });
    await use(getaround);
    await getaround.close();
  },
  serverOptions: ({ getaround }, use) => use({ settings: { GETAROUND_URL: getaround.url } }),
  connect: ({ owner, getaround }, use) =>
    use((settings) =>
      owner.patch('/platform/connection', { token: getaround.token, autoSync: false, ...settings }),
    ),
  sync: ({ owner }, use) => use(() => owner.post<SyncRun>('/platform/sync')),
});
