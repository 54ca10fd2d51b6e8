import { connectionPatchSchema } from '@fleet/domain';
import * as z from 'zod';

const { token, webhookSecret, historyFrom, pricesIncludeVat } = connectionPatchSchema.required().shape;

/** To the API a blank secret means "remove it", which a form never does. */
const filledIn = (secret: typeof token | typeof webhookSecret, message: string) =>
  (secret as z.ZodType<string | null, string | null>).refine(Boolean, message);

export const tokenSchema = z.object({ token: filledIn(token, 'Paste the token.') });
export const historySchema = z.object({ historyFrom });
export const webhookSchema = z.object({ webhookSecret: filledIn(webhookSecret, 'Paste the secret.') });
export const connectSchema = tokenSchema.extend({ historyFrom, pricesIncludeVat });

export const TOKEN_FIELD = {
  name: 'token',
  label: 'Token',
  icon: 'key-outline',
  autoComplete: 'off',
  hint: 'Your Getaround account manager issues it. It is kept on your server and never shown again.',
} as const;

export const HISTORY_FIELD = {
  name: 'historyFrom',
  label: 'Import history from',
  clearable: false,
  hint: 'Older rentals are left out. A long history can take an hour, and needs nothing from you.',
} as const;
