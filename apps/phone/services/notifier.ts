import type { ReminderAlert } from '@fleet/domain';
import * as z from 'zod';

/** What a notification carries, and gives back when tapped. With no `record` it stands for several. */
export const alertDataSchema = z.object({
  at: z.number(),
  record: z.object({ page: z.enum(['Booking', 'Vehicle']), id: z.string() }).optional(),
});
export type AlertData = z.infer<typeof alertDataSchema>;

export type LocalNotification = Pick<ReminderAlert, 'id' | 'title' | 'body'> & { data: AlertData };

/** The device's local notifications. */
export interface Notifier {
  /** Shows the system's question if it has not been answered yet. */
  askPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  pending(): Promise<LocalNotification[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Both those to come and those on show. */
  clear(): Promise<void>;
  /** Also reports the tap that opened the app. Returns the way to stop. */
  watchTaps(onTap: (data: AlertData) => void): () => void;
}
