import * as z from 'zod';
import {
  day,
  email,
  flag,
  id,
  instant,
  oneOf,
  orBlank,
  queryFlag,
  recordFields,
  requiredText,
  text,
  TEXT_LIMITS,
} from '../schemas/fields';
import { feedOf, feedQuery } from '../schemas/lists';

export const clientFields = z.object({
  firstName: requiredText(),
  lastName: requiredText(),
  company: orBlank(text()),
  /** A company or VAT number, for invoices. */
  legalId: orBlank(text()),
  email: orBlank(email),
  phone: orBlank(text(40).regex(/(\d\D*){4}/, 'Enter a phone number.')),
  address: orBlank(text(TEXT_LIMITS.line)),
  birthDate: orBlank(day),
  licenceNumber: orBlank(text(40)),
  licenceExpiry: orBlank(day),
  notes: text(TEXT_LIMITS.notes),
  /** The person's id on Getaround, or on the platform they were imported from. */
  externalId: orBlank(text()),
  archived: flag,
});
export type ClientFields = z.infer<typeof clientFields>;

export const CLIENT_DEFAULTS = {
  company: null,
  legalId: null,
  email: null,
  phone: null,
  address: null,
  birthDate: null,
  licenceNumber: null,
  licenceExpiry: null,
  notes: '',
  externalId: null,
  archived: false,
} satisfies Partial<ClientFields>;

/** `doNotRent` sets the mark with its reason, or lifts it with null; the server adds the author and date. */
export const clientPatchSchema = clientFields
  .extend({ doNotRent: z.object({ reason: requiredText(TEXT_LIMITS.line) }).nullable() })
  .partial();
export type ClientPatch = z.infer<typeof clientPatchSchema>;

export const newClientSchema = clientPatchSchema.extend({
  id: id.optional(),
  ...clientFields.pick({ firstName: true, lastName: true }).shape,
});
export type NewClient = z.infer<typeof newClientSchema>;

export const clientTotalsSchema = z.object({
  rentals: z.int(),
  spent: z.number(),
  spentExVat: z.number(),
  upcoming: z.number(),
  invoiced: z.number(),
  paid: z.number(),
  owed: z.number(),
});
export type ClientTotals = z.infer<typeof clientTotalsSchema>;

export const doNotRentSchema = z.object({ reason: z.string(), by: z.string(), at: instant });
export type DoNotRent = z.infer<typeof doNotRentSchema>;

export const clientSchema = clientFields.extend({
  ...recordFields,
  totals: clientTotalsSchema,
  /** Of any status. A client with none can be deleted. */
  bookingCount: z.int(),
  rentingNow: z.boolean(),
  /** The start of the latest active or completed booking. */
  lastRentalAt: instant.nullable(),
  /** The end of the last unfinished booking, which the licence has to outlast. */
  bookedUntil: instant.nullish(),
  /** The plates of the vehicles they booked, as `compactKey` gives them, for searching offline. */
  plateKeys: z.array(z.string()),
  fromPlatform: z.boolean(),
  doNotRent: doNotRentSchema.nullable(),
  erased: z.boolean(),
  createdAt: instant,
});
export type Client = z.infer<typeof clientSchema>;

export const CLIENT_FILTERS = ['renting', 'owes', 'licence', 'doNotRent', 'platform', 'archived'] as const;
export type ClientFilter = (typeof CLIENT_FILTERS)[number];

export const CLIENT_SORTS = ['name', 'lastRental', 'spent'] as const;
export type ClientSort = (typeof CLIENT_SORTS)[number];

export const clientSearchSchema = z.object({
  q: text(TEXT_LIMITS.line).optional(),
  /** Adds archived clients; the `archived` filter gives them alone. */
  archived: queryFlag.optional(),
  filter: oneOf(CLIENT_FILTERS).optional(),
  /** By name unless given. With `q`, it orders equally good matches. */
  sort: oneOf(CLIENT_SORTS).optional(),
});
export type ClientSearch = z.infer<typeof clientSearchSchema>;

export const clientQuery = feedQuery.extend(clientSearchSchema.shape);
export type ClientQuery = z.infer<typeof clientQuery>;

/** `total` counts the matches of all pages. It is absent with `updatedSince`, and when `q` matches very many. */
export const clientListSchema = feedOf(clientSchema).extend({ total: z.int().optional() });
export type ClientList = z.infer<typeof clientListSchema>;

export const clientCountsSchema = z.object({
  /** Clients who are not archived. */
  all: z.int(),
  filters: z.record(z.enum(CLIENT_FILTERS), z.int()),
  /** What the clients under the `owes` filter owe together. */
  owed: z.number(),
  duplicates: z.int(),
});
export type ClientCounts = z.infer<typeof clientCountsSchema>;
