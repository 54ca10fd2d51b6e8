import { clientFields, field, fullName, normalisePhone, type ClientFields } from '@fleet/domain';
import { readInBatches } from '../../db/batches';
import { CellProblem, nameInRow, type Table, type TableRow } from '../../tables';
import { CLIENT_COLUMNS, type ClientColumn } from './columns';

export type Person = Omit<ClientFields, 'externalId' | 'archived'> & {
  /** The reason for the mark. */
  doNotRent: string | null;
  archived?: boolean;
};
export type PersonLine = { line: number; name: string } & ({ person: Person } | { problem: string });

const personSchema = clientFields
  .omit({ externalId: true })
  .extend({ doNotRent: field.text(field.TEXT_LIMITS.line).nullable() });
const MOST_NAME_SHOWN = 120;
const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?E\+\d+$/i;

function identifierIn(
  row: TableRow<ClientColumn>,
  key: 'phone' | 'licenceNumber' | 'legalId',
): string | null {
  const text = row.text(key);
  if (!text || !ROUNDED_BY_EXCEL.test(text)) return text;
  throw row.problem(key, 'was shortened by the spreadsheet. Format the column as text and type it again.');
}

function addressIn(row: TableRow<ClientColumn>): string {
  const town = [row.text('postcode'), row.text('city')].filter(Boolean).join(' ');
  return [row.text('address'), town].filter(Boolean).join(', ');
}

const YES = /^(y|yes|oui|true|vrai|x|1)$/i;
const NO = /^(n|no|non|false|faux|0)$/i;

/** The column holds a reason, as our own export does, or only yes and no. */
function markIn(row: TableRow<ClientColumn>): string | null {
  const text = row.text('doNotRent');
  if (!text || NO.test(text)) return null;
  return YES.test(text) ? 'Marked in an imported list.' : text;
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

function personIn(
  row: TableRow<ClientColumn>,
  name: Pick<Person, 'firstName' | 'lastName'>,
  country: string,
): Person {
  if (!name.firstName || !name.lastName) {
    throw new CellProblem(
      `The ${name.firstName ? 'last name' : name.lastName ? 'first name' : 'name'} is missing.`,
    );
  }
  const { data, error } = personSchema.safeParse({
    firstName: oneLine(name.firstName),
    lastName: oneLine(name.lastName),
    company: row.text('company'),
    legalId: identifierIn(row, 'legalId'),
    email: row.text('email')?.replace(/^mailto:/i, '') ?? null,
    phone: identifierIn(row, 'phone'),
    address: addressIn(row),
    birthDate: row.day('birthDate'),
    licenceNumber: identifierIn(row, 'licenceNumber'),
    licenceExpiry: row.day('licenceExpiry'),
    notes: row.text('notes') ?? '',
    doNotRent: markIn(row),
    archived: YES.test(row.text('archived') ?? ''),
  });
  if (data) return { ...data, phone: data.phone && normalisePhone(data.phone, country) };
  const [issue] = error.issues;
  const key = CLIENT_COLUMNS.find((column) => column.key === issue?.path[0])?.key ?? 'lastName';
  throw row.problem(key, `cannot be used. ${issue?.message}`);
}

/** A file's lines, packed in batches outside the heap, which 100,000 of them as objects would nearly fill. */
export type PackedLines = Buffer[];

export const unpack = (batch: Buffer): PersonLine[] => JSON.parse(batch.toString()) as PersonLine[];

/** Each row as a client that the form would accept, or with the reason why not. */
export function readPeople(table: Table<ClientColumn>, country: string): Promise<PackedLines> {
  function readLine(row: TableRow<ClientColumn>): PersonLine {
    const name = nameInRow(row, table.headingOf('fullName'));
    const [line, shown] = [row.line, oneLine(fullName(name).slice(0, MOST_NAME_SHOWN))];
    try {
      return { line, name: shown, person: personIn(row, name, country) };
    } catch (error) {
      if (error instanceof CellProblem) return { line, name: shown, problem: error.message };
      throw error;
    }
  }
  return readInBatches(table.rows, async (rows) => [Buffer.from(JSON.stringify(rows.map(readLine)))]);
}
