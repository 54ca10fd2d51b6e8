import { TABLE_LIMITS, type TableLayout, type TableQuestion } from '@fleet/domain';
import { Refusal, tooLarge } from '../errors';
import { cellText, describeCell, shortened, type PlacedCell } from './cells';

export const unreadableFile = (message: string) => new Refusal(400, 'unreadable_file', message);

export const needsMapping = (message: string, layout: TableLayout) =>
  new Refusal(400, 'needs_mapping', message, { details: layout });

export function ambiguous(
  at: PlacedCell,
  question: string,
  option: TableQuestion['option'],
  choices: TableQuestion['choices'],
) {
  const { line, heading, cell } = at;
  const details: TableQuestion = { option, line, heading, value: shortened(cellText(cell)), choices };
  return new Refusal(400, 'ambiguous', `${describeCell(at)} ${question}`, { details });
}

const NAMES_OF_SIGNS: Record<string, string> = {
  $: 'dollars ($, such as USD)',
  '€': 'euros (€, EUR)',
  '£': 'pounds (£, GBP)',
};

export const wrongCurrency = (at: PlacedCell, sign: string, ours: string) =>
  new Refusal(
    400,
    'wrong_currency',
    `${describeCell(at)} is in ${NAMES_OF_SIGNS[sign] ?? sign}, but this business’s currency is ${ours}. Amounts are not converted.`,
  );

const pastLimit = (what: string, remedy = 'Split it into smaller files.') =>
  tooLarge(`The file ${what}. ${remedy}`);
const count = (limit: number) => limit.toLocaleString('en');
const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

export const tooLargeFile = () => pastLimit(`is larger than ${megabytes(TABLE_LIMITS.bytes)}`);
export const tooManyRows = () => pastLimit(`has more than ${count(TABLE_LIMITS.rows)} rows`);
export const tooManyCells = () => pastLimit(`has more than ${count(TABLE_LIMITS.cells)} cells`);
export const tooManyColumns = () =>
  pastLimit(`has more than ${TABLE_LIMITS.columns} columns`, 'Remove those that are not needed.');
export const tooLargeUnpacked = () =>
  pastLimit(`unpacks to more than ${megabytes(TABLE_LIMITS.unpackedBytes)}`, 'Save it as CSV, or split it.');
