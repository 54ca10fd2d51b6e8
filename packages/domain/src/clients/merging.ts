import * as z from 'zod';
import { id, instant } from '../schemas/fields';
import { clientFields, clientSchema, clientTotalsSchema, type ClientFields } from './schemas';

export const CLIENT_FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  legalId: 'Legal ID',
  email: 'E-mail',
  phone: 'Phone',
  address: 'Address',
  birthDate: 'Date of birth',
  licenceNumber: 'Licence number',
  licenceExpiry: 'Licence expiry',
} as const;

/** The fields of which a merge keeps one value. Notes, marks and platform ids are all kept. */
const choosableFields = clientFields.omit({ notes: true, externalId: true, archived: true });
export const MERGE_FIELDS = choosableFields.keyof().options;
export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeValues = Pick<ClientFields, MergeField>;

export const mergeRequestSchema = z.object({
  otherId: id,
  values: clientFields.omit({ externalId: true, archived: true }).partial().optional(),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const mergeResultSchema = z.object({ mergeId: id, client: clientSchema });
export type MergeResult = z.infer<typeof mergeResultSchema>;

export const mergePreviewQuery = mergeRequestSchema.pick({ otherId: true });

export const mergePreviewSchema = z.object({
  client: clientSchema,
  other: clientSchema,
  /** What the merge keeps unless `values` says otherwise. */
  values: choosableFields,
  /** The fields that both records fill, differently. */
  choices: z.array(z.enum(MERGE_FIELDS)),
  notes: z.string(),
  totals: clientTotalsSchema,
  moves: z.object({ bookings: z.int(), invoices: z.int() }),
});
export type MergePreview = z.infer<typeof mergePreviewSchema>;

export const clientMergeSchema = z.object({
  id,
  clientId: id,
  otherId: id,
  otherName: z.string(),
  at: instant,
  by: z.string(),
  /** Only the newest merge into a client can be undone. */
  canUndo: z.boolean(),
});
export type ClientMerge = z.infer<typeof clientMergeSchema>;
export const clientMergesSchema = z.object({ items: z.array(clientMergeSchema) });

export const undoneMergeSchema = z.object({ client: clientSchema, other: clientSchema });
export type UndoneMerge = z.infer<typeof undoneMergeSchema>;

export const mergeChoices = (kept: MergeValues, other: MergeValues): MergeField[] =>
  MERGE_FIELDS.filter((field) => kept[field] && other[field] && kept[field] !== other[field]);

/** The surviving record's values, with its blanks filled from the other. */
export const mergedValues = (kept: MergeValues, other: MergeValues): MergeValues => ({
  firstName: kept.firstName,
  lastName: kept.lastName,
  company: kept.company ?? other.company,
  legalId: kept.legalId ?? other.legalId,
  email: kept.email ?? other.email,
  phone: kept.phone ?? other.phone,
  address: kept.address ?? other.address,
  birthDate: kept.birthDate ?? other.birthDate,
  licenceNumber: kept.licenceNumber ?? other.licenceNumber,
  licenceExpiry: kept.licenceExpiry ?? other.licenceExpiry,
});

export const joinNotes = (kept: string, other: string): string =>
  kept === other ? kept : [kept, other].filter(Boolean).join('\n\n');
