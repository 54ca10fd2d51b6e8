import { TABLE_LIMITS, type TableLayout, type TableOptions } from '@fleet/domain';
import { cellText, isFilled, shortened, type Cell, type Grid, type PlacedCell } from './cells';
import { checkCurrency, dateOrderOf, decimalMarkOf } from './conventions';
import { csvGrid, csvPreviews, csvText } from './csv';
import {
  applyMapping,
  findHeadingRow,
  isRequired,
  layoutOf,
  ROWS_SEARCHED,
  type HeadingRow,
  type TableField,
} from './headings';
import { needsMapping, tooLargeFile, tooManyRows, unreadableFile } from './refusals';
import { TableRow, type Column } from './row';
import { isOldWorkbook, isWorkbook, workbookSheets } from './workbook';

export interface Table<Key extends string> {
  layout: TableLayout;
  /** The heading over a field's column, or null if it has none. */
  headingOf(key: Key): string | null;
  rows: TableRow<Key>[];
}

export interface ReadOptions extends Omit<TableOptions, 'dryRun'> {
  /** Amounts that name another currency are refused. */
  currency?: string;
}

/** The candidates with their heading rows, likeliest first. */
const byHeadings = <Candidate extends { grid: Grid }>(
  candidates: Candidate[],
  fields: readonly TableField[],
) =>
  candidates
    .map((candidate) => ({ ...candidate, ...findHeadingRow(candidate.grid, fields) }))
    .sort((a, b) => b.recognised - a.recognised || b.width - a.width);

async function findTable(bytes: Buffer, fields: readonly TableField[]): Promise<HeadingRow & { grid: Grid }> {
  if (bytes.length > TABLE_LIMITS.bytes) throw tooLargeFile();
  if (bytes.length === 0) throw unreadableFile('The file is empty.');
  if (isOldWorkbook(bytes)) {
    throw unreadableFile(
      'This is an old .xls file, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  if (!isWorkbook(bytes)) {
    const text = csvText(bytes);
    const grid = await csvGrid(text, byHeadings(csvPreviews(text), fields)[0]?.delimiter ?? ',');
    return { grid, ...findHeadingRow(grid, fields) };
  }
  const sheets = byHeadings(await workbookSheets(bytes), fields);
  const [best, next] = sheets.filter(({ grid, dataFrom }) => grid.length > dataFrom);
  if (!best) throw unreadableFile('The workbook has no rows to import.');
  if (next && next.recognised > 1 && next.recognised === best.recognised) {
    throw unreadableFile(
      `The sheets “${shortened(best.name)}” and “${shortened(next.name)}” both hold such a list. Save each as a file of its own.`,
    );
  }
  return best;
}

interface Line {
  line: number;
  cells: Cell[];
}

/** The filled rows under the headings, without the headings that a printed list repeats on each page. */
function dataLines({ grid, dataFrom, headings }: HeadingRow & { grid: Grid }): Line[] {
  const lines: Line[] = [];
  const repeatsHeadings = (cells: Cell[]) =>
    headings.length > 0 && headings.every((heading, index) => cellText(cells[index]) === heading);
  grid.forEach((cells, index) => {
    const width = cells.findLastIndex(isFilled) + 1;
    if (index < dataFrom || width === 0 || repeatsHeadings(cells)) return;
    if (headings.length > 0 && width > headings.length) {
      throw unreadableFile(
        `Line ${index + 1} has ${width} cells under ${headings.length} headings. Put quotation marks around a value that holds the separator.`,
      );
    }
    lines.push({ line: index + 1, cells });
  });
  if (lines.length > TABLE_LIMITS.rows) throw tooManyRows();
  if (lines.length === 0) throw unreadableFile('The file has no rows to import under its headings.');
  return lines;
}

function mapColumns(found: string[], lines: Line[], fields: readonly TableField[], options: ReadOptions) {
  const width = lines.reduce((widest, { cells }) => Math.max(widest, cells.findLastIndex(isFilled) + 1), 0);
  const headings = Array.from(
    { length: Math.max(width, found.findLastIndex(Boolean) + 1) },
    (_, index) => found[index] || `Column ${index + 1}`,
  );
  const { columns: indexes, twice, unknown } = applyMapping(headings, fields, options.mapping ?? {});
  const firstRows = lines.slice(0, ROWS_SEARCHED).map(({ cells }) => cells);
  const layout = layoutOf(headings, firstRows, fields, indexes);
  const labels = (chosen: TableField[]) => chosen.map(({ label }) => `“${label}”`).join(', ');

  if (unknown[0]) throw needsMapping(`There is no ${unknown[0]}. Choose the columns again.`, layout);
  const doubled = fields.filter(({ key }) => twice.has(key));
  if (doubled[0])
    throw needsMapping(`More than one column is headed ${labels(doubled)}. Choose one.`, layout);
  const missing = fields.filter((field) => isRequired(field, indexes) && !indexes.has(field.key));
  if (missing[0])
    throw needsMapping(
      `No column was recognised for ${labels(missing)}. Choose ${missing[1] ? 'them' : 'it'}.`,
      layout,
    );

  const columns = new Map<string, Column>();
  for (const field of fields) {
    const index = indexes.get(field.key);
    if (index !== undefined)
      columns.set(field.key, { index, field, heading: shortened(headings[index] ?? '') });
  }
  return { layout, columns };
}

/** Reads an xlsx or CSV file as rows of the given fields, or throws the refusal or question for the user. */
export async function readTable<Key extends string>(
  bytes: Buffer,
  fields: readonly TableField<Key>[],
  options: ReadOptions = {},
): Promise<Table<Key>> {
  const found = await findTable(bytes, fields);
  const lines = dataLines(found);
  const { layout, columns } = mapColumns(found.headings, lines, fields, options);

  function* cellsOf(...kinds: TableField['kind'][]): Iterable<PlacedCell> {
    const wanted = [...columns.values()].filter(({ field }) => kinds.includes(field.kind));
    for (const { line, cells } of lines) {
      for (const { index, heading } of wanted) yield { line, heading, cell: cells[index] ?? '' };
    }
  }

  if (options.currency) checkCurrency(cellsOf('amount'), options.currency);
  const reading = {
    columns,
    dateOrder: options.dateOrder ?? dateOrderOf(cellsOf('date', 'birthDate')),
    decimalMark: options.decimalMark ?? decimalMarkOf(cellsOf('amount')),
    thisYear: new Date().getUTCFullYear(),
  };
  return {
    layout,
    headingOf: (key) => columns.get(key)?.heading ?? null,
    rows: lines.map(({ line, cells }) => new TableRow<Key>(line, cells, reading)),
  };
}
