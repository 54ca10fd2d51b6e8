import type { Notifier } from './notifier';

/** A browser cannot schedule a notification for after its page is closed. */
export const notifier: Notifier | null = null;
