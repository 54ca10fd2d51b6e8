import { addDays, compactKey } from '@fleet/domain';
import { nth } from './dice';

// The lengths share no factor, so no two people get the same name.
// prettier-ignore
const FIRST_NAMES = ['Hélène', 'Lucas', 'Inès', 'Mathieu', 'Chloé', 'Karim', 'Élodie', 'Antoine', 'Sofia', 'Julien', 'Manon', 'Thomas', 'Aïcha', 'Nicolas', 'Léa', 'François', 'Giulia', 'Mehdi', 'Claire', 'Olivier', 'Margaux', 'Łukasz', 'Noémie', 'Baptiste', 'Amandine', 'Hugo', 'Salomé', 'Vincent', 'Emma', 'Rémi', 'Fatou'];
// prettier-ignore
const LAST_NAMES = ['Lefèvre', 'Martin', 'Rossi', 'Garnier', 'Benali', 'Dubois', 'Giordano', 'Moreau', 'Nguyen', 'Faure', 'Da Silva', 'Roux', 'Bianchi', 'Mercier', 'Haddad', 'Blanc', 'Guérin', 'Kowalski', 'Chevalier', 'Diallo', 'Perrin', 'Marchand', 'Le Gall', 'Barbier', 'Santini', 'Fontaine', 'Aubert', 'Cohen', 'Rey', 'Vidal', 'Besson', 'Carré', 'D’Angelo', 'Pons', 'Lemaire', 'Isnard', 'Ferrero', 'Arnaud', 'Traoré', 'Gauthier', 'Bertrand', 'Masson', 'Orsini', 'Leclerc', 'Navarro', 'Picard', 'Sauvaire', 'Tessier', 'Weber', 'Augier', 'Colin', 'Jourdan', 'Maurel'];
// prettier-ignore
const STREETS = ['rue Bonaparte', 'avenue Jean Médecin', 'boulevard Gambetta', 'rue de France', 'avenue de la Californie', 'rue Arson', 'boulevard de Cimiez'];
// prettier-ignore
const COMPANIES = ['Riviera Traiteur', 'Studio Mistral', 'Atelier du Paillon', 'Baie des Anges Immobilier', 'Cap Événements'];

export type Person = ReturnType<typeof personNumbered>;

/** Made up, with a number from the range that France keeps for fiction. */
export function personNumbered(index: number) {
  const firstName = nth(FIRST_NAMES, index);
  const lastName = nth(LAST_NAMES, index);
  const inBusiness = index % 17 === 3;
  return {
    firstName,
    lastName,
    company: inBusiness ? nth(COMPANIES, index) : null,
    legalId: inBusiness ? `000 ${100 + (index % 900)} 678 00010` : null,
    email: `${compactKey(firstName)}.${compactKey(lastName)}@example.com`.toLowerCase(),
    phone: `+3363998${1000 + ((index * 613) % 9000)}`,
    street: `${1 + ((index * 7) % 90)} ${nth(STREETS, index)}`,
    birthDate: addDays('1962-01-01', (index * 977) % 13_500),
    licenceNumber: `${10 + (index % 14)}A${nth([...'BCDFHKM'], index)}${10_000 + ((index * 7919) % 90_000)}`,
  };
}

const numbered = (first: number, count: number) =>
  Array.from({ length: count }, (_, offset) => personNumbered(first + offset));

export const TYPED_CLIENTS = numbered(0, 90);
/** The first few are typed clients too, whom the import recognises. */
export const PLATFORM_DRIVERS = numbered(82, 68);
