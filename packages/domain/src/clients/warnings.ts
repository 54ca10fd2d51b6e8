import * as z from 'zod';
import { formatDay } from '../date-text';
import { id, instant } from '../schemas/fields';
import { dayAt } from '../time';
import { fullName, identifierKeys, IDENTIFIERS } from './matching';
import { doNotRentSchema, type Client } from './schemas';

export const clientWarningSchema = z.object({
  kind: z.enum(['doNotRent', 'linkedDoNotRent', 'licenceMissing', 'licenceExpired', 'licenceEndsEarly']),
  /** A few words, for a badge. */
  title: z.string(),
  message: z.string(),
  /** Going ahead takes a confirmation. */
  needsConfirmation: z.boolean(),
  mark: doNotRentSchema.optional(),
  /** With `linkedDoNotRent`: the record that carries the mark. */
  clientId: id.optional(),
});
export type ClientWarning = z.infer<typeof clientWarningSchema>;

/** `end` is that of the rental being booked or started; without it, the client's own bookings count. */
export const clientWarningsQuery = z.object({ end: instant.optional() });
export const clientWarningsSchema = z.object({ items: z.array(clientWarningSchema) });

interface WarningContext {
  timeZone: string;
  now?: number;
  /** The end of the rental being booked or started. */
  end?: string;
}

type Licensed = Pick<Client, 'licenceNumber' | 'licenceExpiry' | 'bookedUntil' | 'erased'>;

const FOR_EVER = '9999-12-31';

/** A licence holds to the end of its last day, so a rental may end at the midnight that follows. */
const outlasts = (end: string | null | undefined, expiry: string, timeZone: string) =>
  Boolean(end && dayAt(Date.parse(end) - 1, timeZone) > expiry);

/** The last day on which `licenceWarning` gives nothing; empty if there is none. */
export function lastLicensedDay(client: Licensed, timeZone: string): string {
  if (client.erased) return FOR_EVER;
  const expiry = client.licenceExpiry ?? FOR_EVER;
  return !client.licenceNumber || outlasts(client.bookedUntil, expiry, timeZone) ? '' : expiry;
}

export function licenceWarning(client: Licensed, context: WarningContext): ClientWarning | null {
  const { timeZone, now = Date.now(), end = client.bookedUntil } = context;
  const expiry = client.licenceExpiry;
  const warning = (kind: ClientWarning['kind'], title: string, message: string) => ({
    kind,
    title,
    message,
    needsConfirmation: false,
  });
  if (client.erased) return null;
  if (expiry && expiry < dayAt(now, timeZone)) {
    return warning('licenceExpired', 'Licence expired', `The licence expired on ${formatDay(expiry)}.`);
  }
  if (expiry && outlasts(end, expiry, timeZone)) {
    const message = `The licence expires on ${formatDay(expiry)}, before the rental ends.`;
    return warning('licenceEndsEarly', 'Licence ends too soon', message);
  }
  if (client.licenceNumber) return null;
  return warning('licenceMissing', 'No licence', 'No driving licence is on record. Ask to see it.');
}

const IDENTIFIER_NAMES = { licence: 'licence number', phone: 'phone number', email: 'e-mail address' };

function markWarning(client: Client, marked: Client, timeZone: string): ClientWarning[] {
  const mark = marked.doNotRent;
  if (!mark) return [];
  const why = `${mark.reason} (${mark.by}, ${formatDay(dayAt(Date.parse(mark.at), timeZone))})`;
  const common = { needsConfirmation: true, mark };
  if (marked.id === client.id) return [{ ...common, kind: 'doNotRent', title: 'Do not rent', message: why }];

  const [ours, theirs] = [identifierKeys(client), identifierKeys(marked)];
  const shared = IDENTIFIERS.filter((by) => ours[by] && ours[by] === theirs[by]);
  if (shared.length === 0) return [];
  const what = shared.map((by) => IDENTIFIER_NAMES[by]).join(' and ');
  const message = `Same ${what} as ${fullName(marked)}, who is marked do not rent: ${why}`;
  return [
    { ...common, kind: 'linkedDoNotRent', title: 'Linked to do not rent', message, clientId: marked.id },
  ];
}

/** Gravest first. `others` may be any clients: only those with a mark and a shared identifier count. */
export function clientWarnings(
  client: Client,
  others: readonly Client[],
  context: WarningContext,
): ClientWarning[] {
  const marked = [client, ...others.filter((other) => other.doNotRent && other.id !== client.id)];
  const licence = licenceWarning(client, context);
  return [
    ...marked.flatMap((record) => markWarning(client, record, context.timeZone)),
    ...(licence ? [licence] : []),
  ];
}
