import { CLIENT_DEFAULTS, clientFields } from '@fleet/domain';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';

export const clientFormSchema = clientFields.omit({ externalId: true, archived: true });
export type ClientFormControl = Control<
  z.input<typeof clientFormSchema>,
  unknown,
  z.output<typeof clientFormSchema>
>;

/** A new client, started from a search that found nobody. */
export function blankClient(searched = '') {
  const text = searched.trim();
  const blank = { ...CLIENT_DEFAULTS, firstName: '', lastName: '' };
  if (text.includes('@')) return { ...blank, email: text };
  if (/^[\d\s+().-]{6,}$/.test(text)) return { ...blank, phone: text };
  if (/\d/.test(text)) return blank;
  const [firstName = '', ...rest] = text
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return { ...blank, firstName, lastName: rest.join(' ') };
}
