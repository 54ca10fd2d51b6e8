import { CLIENT_FIELD_LABELS as LABELS, type PersonName } from '@fleet/domain';
import type { TableField } from './headings';
import type { TableRow } from './row';

/** The columns that name a person, in a list of clients or of rentals. */
// prettier-ignore
export const PERSON_FIELDS = [
  { key: 'firstName', label: LABELS.firstName, required: { unless: 'fullName' },
    headings: ['Given name', 'Forename', 'First', 'First names', 'Prénom', 'Prénoms', 'Prénom du client'] },
  { key: 'lastName', label: LABELS.lastName, required: { unless: 'fullName' },
    headings: ['Surname', 'Family name', 'Last', 'Nom de famille', 'Nom'] },
  { key: 'fullName', label: 'Full name',
    headings: ['Name', 'Client name', 'Customer name', 'Guest', 'Client', 'Customer', 'Driver', 'Renter', 'Nom complet',
      'Nom et prénom', 'Prénom et nom', 'Nom prénom', 'Prénom nom', 'Nom du client', 'Locataire', 'Conducteur'] },
  { key: 'email', label: LABELS.email,
    headings: ['E-mail address', 'Mail', 'Courriel', 'Adresse e-mail', 'Adresse mail', 'Adresse électronique', 'Mél'] },
  { key: 'phone', label: LABELS.phone,
    headings: ['Phone number', 'Mobile', 'Mobile phone', 'Mobile number', 'Cell', 'Cell phone', 'Téléphone', 'Tél',
      'Portable', 'Téléphone portable', 'Tél portable', 'Numéro de téléphone', 'N° de téléphone', 'N° téléphone', 'GSM'] },
  { key: 'licenceNumber', label: LABELS.licenceNumber,
    headings: ['License number', 'Licence no', 'License no', 'Driving licence', 'Driving licence number',
      'Driver’s license', 'Driver’s license number', 'Driver license', 'Licence', 'License', 'N° de permis', 'N° permis',
      'Numéro de permis', 'Numéro du permis', 'Numéro de permis de conduire', 'Permis de conduire', 'Permis'] },
] as const satisfies readonly TableField[];

export type PersonKey = (typeof PERSON_FIELDS)[number]['key'];

const isCapitals = (word: string) => /\p{Lu}{2}/u.test(word) && word === word.toUpperCase();

// Only before two more words: in `M. Dupont` it may be all there is of the first name.
const TITLE = /^(m\.|(mr|mrs|ms|miss|dr|mme|mlle|monsieur|madame)\.?)\s+(?=\S+\s+\S)/i;

/** `Dupont, Jean` and `DUPONT Jean` have the last name first; otherwise the first word is the first name. */
export function splitName(written: string, lastNameFirst = false): PersonName {
  const fullName = written.replace(TITLE, '');
  const [beforeComma = '', afterComma] = fullName.split(/,(.*)/s).map((part) => part.trim());
  // In `Sam, Jr C.` the comma belongs to the first name.
  if (afterComma && !/^[js]r\b/i.test(afterComma)) return { firstName: afterComma, lastName: beforeComma };
  const words = fullName.split(/\s+/);
  const capitals = words.filter(isCapitals);
  if (capitals.length > 0 && capitals.length < words.length) {
    return { firstName: words.filter((word) => !isCapitals(word)).join(' '), lastName: capitals.join(' ') };
  }
  if (lastNameFirst) return { firstName: words.at(-1) ?? '', lastName: words.slice(0, -1).join(' ') };
  const cut = afterComma ? -1 : 1;
  return { firstName: words.slice(0, cut).join(' '), lastName: words.slice(cut).join(' ') };
}

/** A part that the row lacks is empty. */
export function nameInRow(
  row: Pick<TableRow<PersonKey>, 'text'>,
  fullNameHeading: string | null,
): PersonName {
  const [firstName, lastName, fullName] = [row.text('firstName'), row.text('lastName'), row.text('fullName')];
  if (!fullName || (firstName && lastName)) return { firstName: firstName ?? '', lastName: lastName ?? '' };
  // Beside a column of first names, one headed `Name` holds the last name.
  if (firstName && !fullName.includes(firstName)) return { firstName, lastName: fullName };
  return splitName(fullName, /^nom\b.*pr[ée]nom/i.test(fullNameHeading ?? ''));
}
