import { fold, type TableLayout, type TableMapping } from '@fleet/domain';
import { cellText, isFilled, shortened, type Cell, type Grid } from './cells';

export interface TableField<Key extends string = string> {
  key: Key;
  label: string;
  /** Other headings than the label, likeliest first. Case, accents and punctuation do not matter. */
  headings: readonly string[];
  /** `{ unless }`: required only when that other field has no column. */
  required?: boolean | { unless: Key };
  /** Dates share one order in a file, and amounts one decimal mark. A two-digit year of birth is in the past. */
  kind?: 'date' | 'birthDate' | 'amount';
}

/** Headings are looked for in this many filled rows. */
export const ROWS_SEARCHED = 30;
const MOST_HEADING_LENGTH = 200;

const headingKey = (heading: string) =>
  fold(heading.slice(0, MOST_HEADING_LENGTH).replace(/n\s?[°º]/gi, 'no')).replace(/[^\p{L}\p{N}]/gu, '');

/** `Price (EUR)` is `Price`, unless the field knows the heading whole. */
const keysOfHeading = (heading: string) => [
  headingKey(heading),
  headingKey(heading.slice(0, MOST_HEADING_LENGTH).replace(/[([].*[)\]]/, '')),
];

const keysOfField = (field: TableField): string[] => [field.label, ...field.headings].map(headingKey);

/** Each field's column. A field whose heading stands over two columns gets none, and is `twice`. */
function recogniseHeadings(headings: readonly string[], fields: readonly TableField[]) {
  const columns = new Map<string, number>();
  const twice = new Set<string>();
  const keys = headings.map(keysOfHeading);
  for (const strictness of [0, 1]) {
    for (const field of fields) {
      if (columns.has(field.key) || twice.has(field.key)) continue;
      const taken = new Set(columns.values());
      const under = (known: string) =>
        keys.flatMap((key, index) =>
          known && key[strictness] === known && !taken.has(index) ? [index] : [],
        );
      const [first, second] =
        keysOfField(field)
          .map(under)
          .find((found) => found.length > 0) ?? [];
      if (second !== undefined) twice.add(field.key);
      else if (first !== undefined) columns.set(field.key, first);
    }
  }
  return { columns, twice };
}

export interface HeadingRow {
  /** Of the first row of data. */
  dataFrom: number;
  /** Empty for a file with no headings. */
  headings: string[];
  recognised: number;
  /** The filled cells of a usual row. */
  width: number;
}

const looksLikeData = (cell: Cell) => typeof cell !== 'string' || /@|\d\d\D?\d\d\D?\d\d/.test(cell);

/** Passes over a title and empty rows, to the row with the most known headings or else the first full one. */
export function findHeadingRow(grid: Grid, fields: readonly TableField[]): HeadingRow {
  const top: { index: number; row: Cell[]; filled: number }[] = [];
  for (const [index, row] of grid.entries()) {
    const filled = row.filter(isFilled).length;
    if (filled > 0 && top.push({ index, row, filled }) === ROWS_SEARCHED) break;
  }
  const width = top.map(({ filled }) => filled).sort((a, b) => a - b)[Math.floor(top.length / 2)] ?? 0;
  const [best] = top
    .map((candidate) => {
      const { columns, twice } = recogniseHeadings(candidate.row.map(cellText), fields);
      return { ...candidate, recognised: columns.size + twice.size };
    })
    .filter(({ filled, recognised }) => recognised > 1 || filled > width / 2)
    .sort((a, b) => b.recognised - a.recognised);
  if (!best) return { dataFrom: 0, headings: [], recognised: 0, width };
  const { index, row, recognised } = best;
  if (recognised === 0 && row.some(looksLikeData))
    return { dataFrom: index, headings: [], recognised, width };
  return { dataFrom: index + 1, headings: row.map(cellText), recognised, width };
}

/** Lays the caller's mapping over the recognised columns. `unknown` names what it asks for and is not there. */
export function applyMapping(
  headings: readonly string[],
  fields: readonly TableField[],
  mapping: TableMapping,
) {
  const { columns, twice } = recogniseHeadings(headings, fields);
  const chosen = new Map<string, number>();
  const unknown: string[] = [];
  for (const [key, column] of Object.entries(mapping)) {
    columns.delete(key);
    twice.delete(key);
    if (column === null) continue;
    const index = typeof column === 'number' ? column : headings.map(headingKey).indexOf(headingKey(column));
    if (!fields.some((field) => field.key === key)) unknown.push(`field “${key}”`);
    else if (index < 0 || index >= headings.length) unknown.push(`column “${shortened(String(column))}”`);
    else chosen.set(key, index);
  }
  const stillFree = [...columns].filter(([, index]) => ![...chosen.values()].includes(index));
  return { columns: new Map([...stillFree, ...chosen]), twice, unknown };
}

export const isRequired = ({ required }: TableField, columns: ReadonlyMap<string, number>): boolean =>
  typeof required === 'object' ? !columns.has(required.unless) : required === true;

const SAMPLES = 3;

export function layoutOf(
  headings: readonly string[],
  firstRows: Grid,
  fields: readonly TableField[],
  columns: ReadonlyMap<string, number>,
): TableLayout {
  const samplesOf = (index: number) =>
    firstRows
      .map((row) => shortened(cellText(row[index])))
      .filter(Boolean)
      .slice(0, SAMPLES);
  return {
    columns: headings.map((heading, index) => ({
      index,
      heading: shortened(heading),
      samples: samplesOf(index),
    })),
    fields: fields.map((field) => ({
      key: field.key,
      label: field.label,
      required: isRequired(field, columns),
    })),
    mapping: Object.fromEntries(columns),
  };
}
