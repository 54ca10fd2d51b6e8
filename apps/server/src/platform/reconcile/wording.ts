// A booking's values as the log and the reviews show them. The log outlives an erasure, so it names nobody.
import { formatMoney, formatPeriod, fromCents, type FieldChange } from '@fleet/domain';
import { periodOfRow } from '../../bookings/queries';
import type { BookingValues } from '../../bookings/tables';

export interface Wording {
  timeZone: string;
  currency: string;
  plateOf: (vehicleId: string) => string;
}

export const FIELD_LABELS: Record<FieldChange['field'], string> = {
  period: 'Dates',
  vehicle: 'Vehicle',
  client: 'Client',
  price: 'Price before VAT',
  status: 'Status',
  startMileage: 'Start mileage',
  endMileage: 'End mileage',
  payout: 'Payout',
};

export const showCents = (cents: number, { currency }: Pick<Wording, 'currency'>): string =>
  formatMoney(fromCents(cents), currency);

const SHOWN = {
  period: (booking, { timeZone }) => formatPeriod(periodOfRow(booking), timeZone),
  vehicle: (booking, { plateOf }) => plateOf(booking.vehicleId),
  price: (booking, wording) => showCents(booking.priceCents, wording),
  status: ({ status }) => status.charAt(0).toUpperCase() + status.slice(1),
  startMileage: (booking) => booking.startMileage?.toString() ?? null,
  endMileage: (booking) => booking.endMileage?.toString() ?? null,
} satisfies Record<string, (booking: BookingValues, wording: Wording) => string | null>;
type ShownField = keyof typeof SHOWN;

export const showField = (field: ShownField, booking: BookingValues, wording: Wording): string | null =>
  SHOWN[field](booking, wording);

export const summaryOf = (booking: BookingValues, wording: Wording): string =>
  `${SHOWN.vehicle(booking, wording)}, ${SHOWN.period(booking, wording)}`;

export const fieldChange = (
  field: FieldChange['field'],
  before: string | null,
  after: string,
): FieldChange => ({
  field,
  label: FIELD_LABELS[field],
  before,
  after,
});

export function changesBetween(before: BookingValues, after: BookingValues, wording: Wording): FieldChange[] {
  const changes = (Object.keys(SHOWN) as ShownField[])
    .map((field) =>
      fieldChange(field, showField(field, before, wording), showField(field, after, wording) ?? ''),
    )
    .filter((change) => (change.before ?? '') !== change.after);
  return before.clientId === after.clientId
    ? changes
    : [...changes, fieldChange('client', null, 'Another driver')];
}
