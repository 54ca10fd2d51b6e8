import { CLIENT_FIELD_LABELS as LABELS } from '@fleet/domain';
import { PERSON_FIELDS, type TableField } from '../../tables';

// prettier-ignore
export const CLIENT_COLUMNS = [
  ...PERSON_FIELDS,
  { key: 'licenceExpiry', label: LABELS.licenceExpiry, kind: 'date',
    headings: ['License expiry', 'Licence expiry date', 'License expiry date', 'License expiration', 'License expiration date',
      'Expiry', 'Expiry date', 'Expiration', 'Expiration date', 'Expires', 'Valid until', 'Fin de validité',
      'Fin de validité du permis', 'Validité du permis', 'Validité permis', 'Expiration du permis', 'Expiration permis',
      'Date d’expiration', 'Date d’expiration du permis', 'Date de validité', 'Validité'] },
  { key: 'birthDate', label: LABELS.birthDate, kind: 'birthDate',
    headings: ['Birth date', 'Birthday', 'DOB', 'Born', 'Date de naissance', 'Naissance', 'Né le', 'Né(e) le'] },
  { key: 'company', label: LABELS.company,
    headings: ['Company name', 'Organisation', 'Organization', 'Business', 'Société', 'Entreprise', 'Raison sociale'] },
  { key: 'legalId', label: LABELS.legalId,
    headings: ['Company number', 'Registration number', 'SIRET', 'N° SIRET', 'Numéro SIRET', 'Numéro de SIRET', 'SIREN',
      'N° SIREN', 'VAT number', 'VAT no', 'VAT ID', 'Tax ID', 'N° TVA', 'N° de TVA', 'Numéro de TVA', 'TVA intracommunautaire',
      'N° TVA intracommunautaire'] },
  { key: 'address', label: LABELS.address,
    headings: ['Street', 'Street address', 'Postal address', 'Billing address', 'Adresse', 'Adresse postale', 'Rue'] },
  { key: 'postcode', label: 'Postcode', headings: ['Postal code', 'ZIP', 'ZIP code', 'Code postal', 'CP'] },
  { key: 'city', label: 'City', headings: ['Town', 'Ville', 'Commune'] },
  { key: 'notes', label: 'Notes',
    headings: ['Note', 'Comments', 'Comment', 'Remarks', 'Remarques', 'Remarque', 'Commentaires', 'Commentaire', 'Observations'] },
  { key: 'doNotRent', label: 'Do not rent', headings: ['Blacklisted', 'Banned', 'Ne pas louer', 'Liste noire'] },
  { key: 'archived', label: 'Archived', headings: ['Archivé'] },
] as const satisfies readonly TableField[];

export type ClientColumn = (typeof CLIENT_COLUMNS)[number]['key'];
