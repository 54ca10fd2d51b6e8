import {
  DUPLICATE_REASON_LABELS,
  type Client,
  type DuplicateReason,
  type MergeField,
  type MergeValues,
} from '@fleet/domain';
import type { Format } from '@/hooks/useFormat';
import type { Tone } from '@/theme/tones';

export const joined = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** What tells two people of one name apart. */
export const contactLine = (client: Client, format: Format): string =>
  joined([client.company, client.phone && format.phone(client.phone), client.email]) || 'No contact details';

export const reasonsLine = (reasons: readonly DuplicateReason[]): string =>
  joined(reasons.map((reason) => DUPLICATE_REASON_LABELS[reason]));

export function fieldText(values: MergeValues, field: MergeField, format: Format): string {
  const value = values[field];
  if (!value) return '';
  if (field === 'birthDate' || field === 'licenceExpiry') return format.day(value);
  return field === 'phone' ? format.phone(value) : value;
}

export function toneOf(client: Client): Tone {
  if (client.doNotRent) return 'danger';
  if (client.archived) return 'neutral';
  return client.rentingNow ? 'success' : 'primary';
}
