import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { TABLE_LIMITS } from '@fleet/domain';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isFilled, type Grid } from './cells';
import { ROWS_SEARCHED } from './headings';
import { tooManyCells, tooManyColumns, tooManyRows, unreadableFile } from './refusals';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 64 * 1024;
const CERTAIN = 80;

/** Excel saves Unicode or Windows-1252. chardet is slow, so it reads from where plain ASCII ends. */
function decode(bytes: Buffer): string {
  const from =
    Math.max(
      0,
      bytes.findIndex((byte) => byte > 0x7f),
    ) & ~1;
  const unicode = analyse(bytes.subarray(from, from + SAMPLE_BYTES)).find(
    ({ name, confidence }) => name.startsWith('UTF') && confidence >= CERTAIN,
  );
  return iconv.decode(bytes, unicode?.name ?? 'windows-1252');
}

// What the accents of Excel's “CSV (MS-DOS)” and “CSV (Macintosh)” become inside a word: `LefŠvre`, `Andr‚a`.
const MISREAD_ACCENT = /[A-Za-z][‚ƒ‡ˆ‰][a-z]|[a-z][ŠŽ]/;

const lineAt = (text: string, index: number) => text.slice(0, index).replace(/[^\n]+/g, '').length + 1;

export function csvText(bytes: Buffer): string {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const garbled = /[\0\ufffd]/.exec(text);
  if (garbled) {
    throw unreadableFile(
      `Line ${lineAt(text, garbled.index)} has a character that is not text: the file is damaged, or is not a spreadsheet. Save the list as .xlsx or “CSV UTF-8”.`,
    );
  }
  const misread = !isUtf8(bytes) && MISREAD_ACCENT.exec(text);
  if (misread) {
    throw unreadableFile(
      `The accents on line ${lineAt(text, misread.index)} cannot be read: the file seems saved for MS-DOS or an old Mac. Save the list as .xlsx or “CSV UTF-8”.`,
    );
  }
  return text;
}

/** The top of the file as each delimiter would split it. A title line misleads Papa's own guess. */
export const csvPreviews = (text: string): { delimiter: string; grid: Grid }[] =>
  DELIMITERS.map((delimiter) => ({
    delimiter,
    grid: Papa.parse<string[]>(text.slice(0, SAMPLE_BYTES), { delimiter, newline: '\n' }).data,
  }));

const MOST_LINES = 1_048_576;
const CHUNK_CHARACTERS = 256 * 1024;
const EMPTY_ROW: string[] = [];

async function* chunksOf(text: string) {
  for (let from = 0; from < text.length; from += CHUNK_CHARACTERS) {
    yield await setImmediate(text.slice(from, from + CHUNK_CHARACTERS));
  }
}

/** Parses in chunks, so that a file past a limit is refused early and other requests are still answered. */
export function csvGrid(text: string, delimiter: string): Promise<Grid> {
  const grid: Grid = [];
  let [rows, cells] = [0, 0];

  function take({ data, errors }: Papa.ParseResult<string[]>) {
    // A fault in the chunk's unfinished last row is only where the chunk was cut.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault) {
      const line = grid.length + (fault.row ?? 0) + 1;
      throw unreadableFile(`Line ${line} has a quotation mark that is not closed. Correct it and try again.`);
    }
    for (const row of data) {
      const width = row.findLastIndex(isFilled) + 1;
      if (width > TABLE_LIMITS.columns) throw tooManyColumns();
      // The padding of the first rows tells how many columns the headings span.
      const kept = rows < ROWS_SEARCHED ? row.slice(0, TABLE_LIMITS.columns) : row.slice(0, width);
      grid.push(width === 0 ? EMPTY_ROW : kept);
      rows += Math.sign(width);
      cells += width;
    }
    if (rows > TABLE_LIMITS.rows + ROWS_SEARCHED || grid.length > MOST_LINES) throw tooManyRows();
    if (cells > TABLE_LIMITS.cells) throw tooManyCells();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(chunksOf(text)), {
      delimiter,
      newline: '\n',
      chunk: take,
      complete: () => resolve(grid),
      error: reject,
    });
  });
}
