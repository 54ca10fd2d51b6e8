import { fold } from '@fleet/domain';
import { PERSON_FIELDS, type TableField } from '../../tables';
import type { Progress } from '../rental';

// prettier-ignore
const OWN_FIELDS = [
  { key: 'id', label: 'Rental id', required: true,
    headings: ['Reservation ID', 'Booking ID', 'Trip ID', 'Id', 'External id', 'Reference', 'Ref', 'Booking reference',
      'Booking number', 'Reservation number', 'Identifiant', 'ID de location', 'N° de location', 'N° de réservation',
      'Numéro de location', 'Numéro de réservation', 'Numéro', 'N°'] },
  // Turo gives the plate only inside `Vehicle`.
  { key: 'plate', label: 'Plate', required: true,
    headings: ['Plate number', 'Licence plate', 'License plate', 'Number plate', 'Registration', 'Immatriculation',
      'Plaque d’immatriculation', 'Plaque', 'Immat', 'Vehicle'] },
  { key: 'start', label: 'Start', required: true, kind: 'date',
    headings: ['Trip start', 'Start date', 'Starts at', 'Pick-up date', 'From', 'Début', 'Date de début', 'Date début',
      'Début de location', 'Date de départ', 'Départ', 'Du'] },
  { key: 'end', label: 'End', required: true, kind: 'date',
    headings: ['Trip end', 'End date', 'Ends at', 'Return date', 'To', 'Fin', 'Date de fin', 'Date fin',
      'Fin de location', 'Date de retour', 'Retour', 'Au'] },
  { key: 'price', label: 'Rental price', required: true, kind: 'amount',
    headings: ['Total earnings', 'Prix HT', 'Montant HT', 'Total HT', 'Price ex VAT', 'Price excl VAT',
      'Price excluding VAT', 'Price before VAT', 'Price without VAT', 'Prix hors taxes', 'Prix TTC', 'Montant TTC',
      'Total TTC', 'Price inc VAT', 'Price incl VAT', 'Price including VAT', 'Price with VAT', 'Price', 'Prix', 'Amount',
      'Montant', 'Total price', 'Prix total', 'Total'] },
  { key: 'status', label: 'Status', headings: ['Trip status', 'State', 'Statut', 'État'] },
  { key: 'startTime', label: 'Start time', headings: ['Pick-up time', 'Heure de début', 'Heure début', 'Heure de départ'] },
  { key: 'endTime', label: 'End time', headings: ['Return time', 'Heure de fin', 'Heure fin', 'Heure de retour'] },
  { key: 'vehicleName', label: 'Make and model', headings: ['Vehicle name', 'Vehicle', 'Car', 'Véhicule', 'Voiture'] },
  { key: 'make', label: 'Make', headings: ['Brand', 'Marque'] },
  { key: 'model', label: 'Model', headings: ['Modèle'] },
  { key: 'vehicleId', label: 'Vehicle id', headings: ['Car id'] },
  { key: 'startMileage', label: 'Start mileage', headings: ['Check-in odometer', 'Km départ', 'Kilométrage de départ'] },
  { key: 'endMileage', label: 'End mileage', headings: ['Check-out odometer', 'Km retour', 'Kilométrage de retour'] },
  // As an amount, it is checked against the business's currency.
  { key: 'currency', label: 'Currency', kind: 'amount', headings: ['Devise'] },
] as const satisfies readonly TableField[];

export const RENTAL_FIELDS = [
  ...OWN_FIELDS,
  ...PERSON_FIELDS.map((field) => ({ ...field, required: false })),
];
export type RentalKey = (typeof RENTAL_FIELDS)[number]['key'];

const STATUS_WORDS: [Progress | 'cancelled', RegExp][] = [
  ['cancelled', /^((guest|host|driver|owner) cancellation|cancell?ed( by \w+)?|annul(ee?|ation)( par .*)?)$/],
  [
    'completed',
    /^(completed?|finished|ended|returned|done|closed|(termine|cloture|effectue|acheve)e?|finie?|rendue?)$/,
  ],
  ['active', /^(in ?progress|active|actif|started|ongoing|picked up|en cours)$/],
  [
    'confirmed',
    /^(booked|confirmed|reserved|upcoming|pending|(confirme|reserve|accepte)e?|a venir|en attente)$/,
  ],
];

export function statusMeantBy(word: string): Progress | 'cancelled' | undefined {
  const folded = fold(word.replace('(e)', '')).replaceAll('_', ' ');
  return STATUS_WORDS.find(([, spellings]) => spellings.test(folded))?.[0];
}

/** Whether a price column's heading says that VAT is included; undefined when it does not say. */
export function vatBasisOf(heading: string): boolean | undefined {
  const words = fold(
    heading
      .replace(/\./g, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replaceAll('_', ' '),
  );
  if (/\b(ht|hors (taxes?|tva)|(ex|excl|excluding|before|without) (vat|tax))\b/.test(words)) return false;
  return /\b(ttc|(inc|incl|including|with) (vat|tax))\b/.test(words) ? true : undefined;
}
