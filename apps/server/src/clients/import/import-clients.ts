import {
  CLIENT_DEFAULTS,
  CLIENT_FIELD_LABELS,
  MOST_ROWS_LISTED,
  type ClientImport,
  type ClientImportRow,
  type TableLayout,
  type TableOptions,
} from '@fleet/domain';
import { letOthersRun } from '../../db/batches';
import type { Scope, Write } from '../../db/scope';
import type { Secrets } from '../../storage/secrets';
import { readTable } from '../../tables';
import { markColumn } from '../clients';
import { clientColumns, clientFieldsOf, newClientRow } from '../rows';
import { CLIENT_COLUMNS } from './columns';
import { FILLABLE, ImportPlan, type Changes, type Decision, type RecordState } from './plan';
import { readPeople, unpack, type PackedLines, type Person, type PersonLine } from './read-people';

interface ClientFile {
  layout: TableLayout;
  lines: PackedLines;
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
  /** By line. */
  listed: Record<number, Decision>;
}

const KNOWN_AT_A_TIME = 1000;

async function planFor(scope: Scope, secrets: Secrets): Promise<ImportPlan> {
  const plan = new ImportPlan((text) => secrets.fingerprint(scope.business.id + text));
  const clients = scope
    .from('clients')
    .select(['id', 'mergedIntoId', 'erased', ...FILLABLE])
    .orderBy('id');
  for (let after: string | undefined = ''; after !== undefined; await letOthersRun()) {
    const known: (Person & RecordState)[] = await clients
      .where('id', '>', after)
      .limit(KNOWN_AT_A_TIME)
      .execute();
    for (const client of known) plan.know(client);
    after = known[KNOWN_AT_A_TIME - 1]?.id;
  }
  for (const row of await scope.from('importedClientRows').select(['rowHash', 'clientId']).execute())
    plan.knowRow(row);
  return plan;
}

async function decideLines(
  plan: ImportPlan,
  { lines }: ClientFile,
  save?: (changes: Changes) => Promise<void>,
): Promise<Receipt> {
  const receipt: Receipt = { outcomes: { created: 0, updated: 0, unchanged: 0, skipped: 0 }, listed: {} };
  for (const batch of lines) {
    for (const line of unpack(batch)) {
      const decision: Decision =
        'person' in line ? plan.decide(line.person, line.line) : { outcome: 'skipped', clientId: null };
      if (++receipt.outcomes[decision.outcome] <= MOST_ROWS_LISTED) receipt.listed[line.line] = decision;
    }
    const changes = plan.takeChanges();
    await save?.(changes);
    await letOthersRun();
  }
  return receipt;
}

export const previewImport = async (scope: Scope, secrets: Secrets, file: ClientFile): Promise<Receipt> =>
  decideLines(await planFor(scope, secrets), file);

/** Plans against the clients as they are inside the transaction, so an edit made since the preview is kept. */
export async function applyImport(tx: Write, secrets: Secrets, file: ClientFile): Promise<Receipt> {
  const mark = (reason?: string | null) => markColumn(tx, reason ? { reason } : undefined);
  return decideLines(await planFor(tx, secrets), file, async ({ created, filled, rows }) => {
    await tx.insert(
      'clients',
      created.map(({ id, person: { doNotRent, ...fields } }) => ({
        ...newClientRow(tx, id, { ...CLIENT_DEFAULTS, ...fields }),
        ...mark(doNotRent),
      })),
    );
    for (const {
      id,
      values: { doNotRent, ...values },
    } of filled) {
      const fields = { ...clientFieldsOf(await tx.get('clients', id)), ...values };
      await tx.patch('clients', id, { ...clientColumns(tx, fields), ...mark(doNotRent) });
    }
    await tx.insert('importedClientRows', rows);
  });
}

const MATCHED_BY = {
  row: 'Same details',
  licence: 'Same name and licence number',
  phone: 'Same name and phone',
  email: 'Same name and e-mail',
};
const LABELS = { ...CLIENT_FIELD_LABELS, notes: 'Notes', doNotRent: 'The do-not-rent mark' };

function reasonFor({ outcome, matchedBy, sameAsLine, filled }: Decision, line: PersonLine): string | null {
  if ('problem' in line) return line.problem;
  if (outcome === 'skipped') return 'This client was erased, and an old list does not bring them back.';
  if (!matchedBy) return null;
  const match = `${MATCHED_BY[matchedBy]} as ${sameAsLine ? `line ${sameAsLine}` : 'a client you have'}.`;
  const added = filled?.map((key) => LABELS[key].replace(/^./, (first) => first.toLowerCase())).join(', ');
  return `${match} ${added ? `Adds: ${added}.` : 'Nothing to add.'}`;
}

export function presentImport(
  { outcomes, listed }: Receipt,
  file: ClientFile,
  dryRun: boolean,
): ClientImport {
  const presentLine = (line: PersonLine): ClientImportRow[] => {
    const decision = listed[line.line];
    if (!decision) return [];
    const { outcome, sameAsLine } = decision;
    const clientId = dryRun && (outcome === 'created' || sameAsLine) ? null : decision.clientId;
    return [{ line: line.line, name: line.name, outcome, reason: reasonFor(decision, line), clientId }];
  };
  const rows = file.lines.flatMap((batch) => unpack(batch).flatMap(presentLine));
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
