import * as z from 'zod';
import { compactKey } from '../folding';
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
  /** The fields on which the two records disagree. */
  choices: z.array(z.enum(MERGE_FIELDS)),
  notes: z.string(),
  totals: clientTotalsSchema,
  moves: z.object({ bookings: z.int(), invoices: z.int() }),
});
export type MergePreview = z.infer<typeof mergePreviewSchema>;

const clientMergeSchema = z.object({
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

type Subjects = Pick<MergeValues, 'company' | 'licenceNumber'>;

/** What a detail describes. One licence's expiry must not land on another, nor one company's legal ID. */
export const SUBJECT_OF: Partial<Record<string, keyof Subjects>> = {
  legalId: 'company',
  licenceExpiry: 'licenceNumber',
};

export function describesAnother(field: string, ...records: [Subjects, Subjects]): boolean {
  const subject = SUBJECT_OF[field];
  const [a, b] = records.map((record) => subject && compactKey(record[subject] ?? ''));
  return Boolean(a && b) && a !== b;
}

export const mergeChoices = (kept: MergeValues, other: MergeValues): MergeField[] =>
  MERGE_FIELDS.filter(
    (field) =>
      kept[field] !== other[field] && ((kept[field] && other[field]) || describesAnother(field, kept, other)),
  );

/** The chosen values, and else the surviving record's, with its blanks filled from the other. */
export function mergedValues(
  kept: MergeValues,
  other: MergeValues,
  chosen: Partial<MergeValues> = {},
): MergeValues {
  function valueOf(field: MergeField) {
    if (!describesAnother(field, kept, other)) return kept[field] ?? other[field];
    return describesAnother(field, { ...kept, ...chosen }, other) ? kept[field] : other[field];
  }
  const values = Object.fromEntries(MERGE_FIELDS.map((field) => [field, valueOf(field)])) as MergeValues;
  return { ...values, ...chosen };
}

export const joinNotes = (kept: string, other: string): string =>
  kept === other ? kept : [kept, other].filter(Boolean).join('\n\n');
