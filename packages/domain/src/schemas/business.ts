import * as z from 'zod';
import { isCountry } from '../phone';
import { isTimeZone } from '../time';
import { givenPassword } from './accounts';
import { id, instant, requiredText, text, TEXT_LIMITS, vatRate } from './fields';

export const BUSINESS_DEFAULTS = {
  defaultVatRate: 20,
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  country: 'FR',
  vatNumber: '',
  invoiceFooter: '',
};

export const businessFields = z.object({
  name: requiredText(),
  legalId: requiredText(),
  address: requiredText(TEXT_LIMITS.line),
  invoicePrefix: requiredText(12).regex(/^[A-Za-z0-9_-]*$/, 'Use letters, digits and dashes only.'),
  defaultVatRate: vatRate,
  currency: text()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter code such as EUR.'),
  timeZone: requiredText().refine(isTimeZone, 'Enter a time zone such as Europe/Paris.'),
  country: text().toUpperCase().refine(isCountry, 'Enter a two-letter country code such as FR.'),
  vatNumber: text(),
  invoiceFooter: text(2 * TEXT_LIMITS.line),
});

export const businessPatchSchema = businessFields.partial();
export type BusinessPatch = z.infer<typeof businessPatchSchema>;

export const newBusinessSchema = businessPatchSchema.extend({
  id: id.optional(),
  ...businessFields.pick({ name: true, legalId: true, address: true, invoicePrefix: true }).shape,
});
export type NewBusiness = z.infer<typeof newBusinessSchema>;

export const businessDeletionSchema = z.object({ password: givenPassword });

export const businessSchema = businessFields.extend({
  id,
  ownerUid: id,
  /** In the current year. */
  nextInvoiceNumber: z.int(),
  createdAt: instant,
  updatedAt: instant,
});
export type Business = z.infer<typeof businessSchema>;
