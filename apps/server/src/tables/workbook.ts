import { setImmediate } from 'node:timers/promises';
import { TABLE_LIMITS } from '@fleet/domain';
import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import { Refusal } from '../errors';
import { tooLargeUnpacked, tooManyCells, tooManyColumns, tooManyRows, unreadableFile } from './refusals';
import { readSheets, type Sheet } from './sheet-thread';

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, hex.length / 2) === hex;

export const isWorkbook = (bytes: Buffer): boolean => startsWith(bytes, '504b0304');

/** The container of .xls files, and of .xlsx files with a password. */
export const isOldWorkbook = (bytes: Buffer): boolean => startsWith(bytes, 'd0cf11e0');

const ROWS_IN_A_SHEET = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^\d"'<]*)([^"'<]*)["'][^<>]*>/g;
const MOST_TAG_LENGTH = 4096;
const PACKED_CHUNK_BYTES = 8 * 1024;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Follows how far a sheet's cells reach, as its XML goes by. */
class SheetExtent {
  private unfinishedTag = '';
  private lastRow = 0;
  private lastColumn = 0;

  get cells(): number {
    return this.lastRow * this.lastColumn;
  }

  read(chunk: Uint8Array): void {
    const xml = this.unfinishedTag + strFromU8(chunk, true);
    for (const [tag, letters = '', digits] of xml.matchAll(ROW_OR_CELL)) {
      if (Number(digits) > ROWS_IN_A_SHEET) throw tooManyRows();
      if (!letters || tag.endsWith('/>')) continue;
      this.lastRow = Math.max(this.lastRow, Number(digits));
      this.lastColumn = Math.max(this.lastColumn, columnNumber(letters));
    }
    if (this.lastColumn > TABLE_LIMITS.columns) throw tooManyColumns();
    this.unfinishedTag = xml.slice(xml.lastIndexOf('>') + 1).slice(-MOST_TAG_LENGTH);
  }
}

/** The reader holds the whole file unpacked and fills each sheet out to a rectangle, so both are measured first. */
async function checkSize(bytes: Buffer): Promise<void> {
  const sheets: SheetExtent[] = [];
  let unpacked = 0;
  let refusal: unknown;
  const archive = new Unzip((file) => {
    const extent = new SheetExtent();
    sheets.push(extent);
    if ((file.originalSize ?? 0) > TABLE_LIMITS.unpackedBytes) throw tooLargeUnpacked();
    file.ondata = (error, chunk) => {
      // fflate hands what a handler throws back to it, as `error`.
      if (error) return void (refusal ??= error);
      unpacked += chunk.length;
      if (unpacked > TABLE_LIMITS.unpackedBytes) throw tooLargeUnpacked();
      if (file.name.endsWith('.xml')) extent.read(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let from = 0; from < bytes.length; from += PACKED_CHUNK_BYTES) {
    const to = from + PACKED_CHUNK_BYTES;
    archive.push(await setImmediate(bytes.subarray(from, to)), to >= bytes.length);
    if (refusal) throw refusal;
  }
  if (sheets.reduce((cells, sheet) => cells + sheet.cells, 0) > TABLE_LIMITS.cells) throw tooManyCells();
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    await checkSize(bytes);
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile('This file is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.');
  }
}
