import * as z from 'zod';
import { normalisePhone } from '../phone';
import { id, text, TEXT_LIMITS } from '../schemas/fields';
import { pageOf, pageQuery } from '../schemas/lists';
import { identifierKeys, nameKey, type Identity } from './matching';
import { clientSchema, type Client } from './schemas';

/** From strongest to weakest. */
export const DUPLICATE_REASONS = ['licence', 'phone', 'email', 'name'] as const;
export type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

export const DUPLICATE_REASON_LABELS: Record<DuplicateReason, string> = {
  licence: 'Same licence',
  phone: 'Same phone',
  email: 'Same e-mail',
  name: 'Same name',
};

const reasons = z.array(z.enum(DUPLICATE_REASONS));
const ids = z.tuple([id, id]);

/** The older record comes first. */
const duplicatePairSchema = z.object({ ids, reasons, clients: z.tuple([clientSchema, clientSchema]) });
export type DuplicatePair = z.infer<typeof duplicatePairSchema>;

export const duplicatesQuery = pageQuery.extend({ clientId: id.optional() });
export type DuplicatesQuery = z.infer<typeof duplicatesQuery>;
export const duplicatesSchema = pageOf(duplicatePairSchema).extend({ total: z.int() });
export type Duplicates = z.infer<typeof duplicatesSchema>;

export const notTheSameSchema = z.object({ ids });

const halfTyped = text(TEXT_LIMITS.line).optional();

/** A form as it stands; `exceptId` is the client being edited. */
export const similarQuery = z.object({
  firstName: halfTyped,
  lastName: halfTyped,
  email: halfTyped,
  phone: halfTyped,
  licenceNumber: halfTyped,
  exceptId: id.optional(),
});
export type SimilarQuery = z.infer<typeof similarQuery>;

const similarClientSchema = z.object({ client: clientSchema, reasons });
export type SimilarClient = z.infer<typeof similarClientSchema>;
export const similarClientsSchema = z.object({ items: z.array(similarClientSchema) });

export type PersonKeys = Record<DuplicateReason, string | null>;

export function personKeys(person: Identity): PersonKeys {
  const { licence, phone, email } = identifierKeys(person);
  return { licence, phone, email, name: nameKey(person) || null };
}

export function typedKeys(typed: SimilarQuery, country: string): PersonKeys {
  const { firstName = '', lastName = '', email = null, phone, licenceNumber = null } = typed;
  const name = firstName && lastName ? { firstName, lastName } : { firstName: '', lastName: '' };
  return personKeys({ ...name, email, licenceNumber, phone: phone ? normalisePhone(phone, country) : null });
}

export const sharedKeys = (a: PersonKeys, b: PersonKeys): DuplicateReason[] =>
  DUPLICATE_REASONS.filter((reason) => a[reason] !== null && a[reason] === b[reason]);

const WEIGHTS: Record<DuplicateReason, number> = { licence: 5, phone: 3, email: 3, name: 2 };
const strengthOf = (shared: readonly DuplicateReason[]) =>
  shared.reduce((sum, reason) => sum + WEIGHTS[reason], 0);

export const strongestFirst = (
  a: { reasons: DuplicateReason[] },
  b: { reasons: DuplicateReason[] },
): number => strengthOf(b.reasons) - strengthOf(a.reasons);

const MOST_SIMILAR = 5;

export function mostSimilar<Person extends { id: string; keys: PersonKeys }>(
  people: readonly Person[],
  typed: PersonKeys,
  exceptId?: string,
): { person: Person; reasons: DuplicateReason[] }[] {
  const { licence, phone, email, name } = typed;
  const sharesAny = ({ keys }: Person) =>
    (licence && keys.licence === licence) ||
    (phone && keys.phone === phone) ||
    (email && keys.email === email) ||
    (name && keys.name === name);
  return people
    .filter((person) => sharesAny(person) && person.id !== exceptId)
    .map((person) => ({ person, reasons: sharedKeys(typed, person.keys) }))
    .sort(strongestFirst)
    .slice(0, MOST_SIMILAR);
}

const keysByClient = new WeakMap<Client, PersonKeys>();

function keyed(client: Client) {
  const keys = keysByClient.get(client) ?? personKeys(client);
  keysByClient.set(client, keys);
  return { id: client.id, keys, client };
}

/** What `GET /clients/similar` answers, for the clients at hand. */
export function similarClients(
  clients: readonly Client[],
  typed: SimilarQuery,
  country: string,
): SimilarClient[] {
  const people = clients.filter((client) => !client.erased).map(keyed);
  return mostSimilar(people, typedKeys(typed, country), typed.exceptId).map(({ person, reasons }) => ({
    client: person.client,
    reasons,
  }));
}
