import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import type { Cell } from '../cells';

export const csvFile = (rows: Cell[][], delimiter = ',') => Buffer.from(Papa.unparse(rows, { delimiter }));

const sheetCell = (value: Cell) => {
  if (value instanceof Date) return { value, format: 'dd/mm/yyyy hh:mm' };
  return value === '' ? null : { value };
};

/** One sheet for each list of rows. */
export const xlsxFile = (...sheets: Cell[][][]): Promise<Buffer> =>
  writeXlsxFile(
    sheets.map((rows, index) => ({
      sheet: `Sheet ${index + 1}`,
      data: rows.map((row) => row.map(sheetCell)),
    })),
  ).toBuffer();
