import {
  CLIENT_DEFAULTS,
  CLIENT_FIELD_LABELS,
  mergedValues,
  MOST_ROWS_LISTED,
  type ClientImport,
  type ClientImportRow,
  type TableLayout,
  type TableOptions,
} from '@fleet/domain';
import { inBatches } from '../../db/batches';
import type { Scope, Write } from '../../db/scope';
import type { Secrets } from '../../storage/secrets';
import { readTable } from '../../tables';
import { clientColumns, newClientRow } from '../rows';
import { CLIENT_COLUMNS } from './columns';
import { FILLABLE, ImportPlan, type Decision, type KnownPerson } from './plan';
import { readPeople, type PersonLine } from './read-people';

export interface ClientFile {
  layout: TableLayout;
  lines: PersonLine[];
}

export async function readClientFile(
  scope: Scope,
  bytes: Buffer,
  options: TableOptions,
): Promise<ClientFile> {
  const table = await readTable(bytes, CLIENT_COLUMNS, options);
  return { layout: table.layout, lines: await readPeople(table, scope.business.country) };
}

interface Receipt {
  outcomes: ClientImport['outcomes'];
  /** `index` is the row's place among the file's lines. */
  listed: (Decision & { index: number })[];
}

async function planImport(
  scope: Scope,
  secrets: Secrets,
  lines: PersonLine[],
): Promise<{ plan: ImportPlan; receipt: Receipt }> {
  const plan = new ImportPlan((text) => secrets.fingerprint(scope.business.id + text));
  const known = await scope
    .from('clients')
    .select(['id', 'mergedIntoId', 'erased', ...FILLABLE])
    .orderBy('id')
    .execute();
  await inBatches(known, async (batch) => batch.forEach((person) => plan.know(person)));
  for (const row of await scope.from('importedClientRows').select(['rowHash', 'clientId']).execute())
    plan.knowRow(row);

  const receipt: Receipt = { outcomes: { created: 0, updated: 0, unchanged: 0, skipped: 0 }, listed: [] };
  let index = 0;
  await inBatches(lines, async (batch) => {
    for (const line of batch) {
      const decision: Decision =
        'person' in line ? plan.decide(line.person, line.line) : { outcome: 'skipped', clientId: null };
      if (++receipt.outcomes[decision.outcome] <= MOST_ROWS_LISTED)
        receipt.listed.push({ ...decision, index });
      index += 1;
    }
  });
  return { plan, receipt };
}

export const previewImport = async (
  scope: Scope,
  secrets: Secrets,
  { lines }: ClientFile,
): Promise<Receipt> => (await planImport(scope, secrets, lines)).receipt;

const fieldsOf = (person: KnownPerson) => ({
  ...CLIENT_DEFAULTS,
  ...mergedValues(person, person),
  notes: person.notes,
});

/** Plans against the rows as they are inside the transaction, so an edit made since the preview is kept. */
export async function applyImport(tx: Write, secrets: Secrets, { lines }: ClientFile): Promise<Receipt> {
  const { plan, receipt } = await planImport(tx, secrets, lines);
  await inBatches(plan.created, async (batch) => {
    await tx.insert(
      'clients',
      batch.map((person) => newClientRow(tx, person.id, fieldsOf(person))),
    );
  });
  await inBatches([...plan.updated], async (batch) => {
    for (const person of batch) {
      const { externalId, archived, ...columns } = clientColumns(tx, fieldsOf(person));
      await tx.patch('clients', person.id, columns);
    }
  });
  await tx.insert('importedClientRows', plan.newRows);
  return receipt;
}

const MATCHED_BY = {
  row: 'Same details',
  licence: 'Same name and licence number',
  phone: 'Same name and phone',
  email: 'Same name and e-mail',
};
const LABELS = { ...CLIENT_FIELD_LABELS, notes: 'Notes' };

function reasonFor({ outcome, matchedBy, sameAsLine, filled }: Decision, line: PersonLine): string | null {
  if ('problem' in line) return line.problem;
  if (outcome === 'skipped') return 'This client was erased, and an old list does not bring them back.';
  if (!matchedBy) return null;
  const match = `${MATCHED_BY[matchedBy]} as ${sameAsLine ? `line ${sameAsLine}` : 'a client you have'}.`;
  const added = filled?.map((key) => LABELS[key].toLowerCase()).join(', ');
  return `${match} ${added ? `Adds: ${added}.` : 'Nothing to add.'}`;
}

export function presentImport(
  { outcomes, listed }: Receipt,
  file: ClientFile,
  dryRun: boolean,
): ClientImport {
  const rows = listed.flatMap((decision): ClientImportRow[] => {
    const line = file.lines[decision.index];
    if (!line) return [];
    const { outcome, sameAsLine } = decision;
    const clientId = dryRun && (outcome === 'created' || sameAsLine) ? null : decision.clientId;
    return [{ line: line.line, name: line.name, outcome, reason: reasonFor(decision, line), clientId }];
  });
  const { created, updated, unchanged, skipped } = outcomes;
  return {
    imported: created,
    updated,
    skipped: unchanged + skipped,
    outcomes,
    rows,
    dryRun,
    layout: file.layout,
  };
}
