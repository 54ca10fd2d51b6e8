/** Text, or a workbook's own number or date. A date's UTC fields are what the sheet shows. */
export type Cell = string | number | Date;

/** The rows of a sheet, empty ones included, so that a row's index gives its line. */
export type Grid = Cell[][];

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\u00ad]/g;
// `="0612"` keeps a leading zero in Excel, and an apostrophe keeps a cell from running as a formula.
const SPREADSHEET_ESCAPE = /^="(.*)"$|^'(?=[=+\-@\d])/;

export function cellText(cell: Cell | undefined): string {
  if (cell === undefined || cell === '') return '';
  if (typeof cell === 'number') return String(cell);
  if (cell instanceof Date) return (cell.toJSON() ?? '').slice(0, 16).replace('T00:00', '').replace('T', ' ');
  return cell
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim()
    .replace(SPREADSHEET_ESCAPE, '$1')
    .normalize();
}

export const isFilled = (cell: Cell): boolean => typeof cell !== 'string' || cell.trim() !== '';

const MOST_QUOTED = 60;

export const shortened = (text: string): string =>
  text.length > MOST_QUOTED ? `${text.slice(0, MOST_QUOTED)}…` : text;

export const quoted = (cell: Cell | undefined): string => `“${shortened(cellText(cell))}”`;

/** A cell with where it is, for a message. */
export interface PlacedCell {
  line: number;
  heading: string;
  cell: Cell;
}

export const describeCell = ({ line, heading, cell }: PlacedCell): string =>
  `Line ${line}, ${heading}: ${quoted(cell)}`;
