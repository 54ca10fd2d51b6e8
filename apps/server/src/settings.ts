import { resolve } from 'node:path';
import * as z from 'zod';

const count = (fallback: number) => z.coerce.number().min(0).default(fallback);
const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count(4000).pipe(z.int().max(65_535)),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: address.optional(),
  SECRET_KEY: z.string().min(16).optional(),
  TRUST_PROXY: z.string().optional(),
  GETAROUND_URL: address.default('https://api-eu.getaround.com/owner/v1'),
  GETAROUND_RATE_PER_MIN: count(100).pipe(z.int().min(1)),
  SYNC_EVERY_MIN: count(15),
  RATE_LIMIT_PER_MIN: count(1200),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Partial<Record<keyof Settings, string>>;

export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (!result.success) throw new Error(`A setting is wrong.\n${z.prettifyError(result.error)}`);
  return result.data;
}
