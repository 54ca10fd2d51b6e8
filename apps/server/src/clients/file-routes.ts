import {
  clientImportSchema,
  clientSearchSchema,
  statementQuery,
  TABLE_LIMITS,
  tableOptionsSchema,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { Download } from '../http/transfers';
import { inTurnIfLarge, isHuge } from '../tables';
import { makeRoomForHugeFile } from './directory';
import { clientExportSchema, exportClient, exportClientList } from './export';
import { applyImport, presentImport, previewImport, readClientFile } from './import/import-clients';
import { clientStatement } from './statement';

export function clientFileRoutes(api: Api): void {
  const { database, secrets } = api.services;

  api.read({
    url: '/clients/:id/statement',
    summary: 'Make a client’s statement for a period',
    query: statementQuery,
    response: 'application/pdf',
    run: (scope, { params, query }) => clientStatement(scope, params.id, query),
  });
  api.read({
    url: '/clients/:id/export',
    summary: 'Export all that is held about a client',
    response: clientExportSchema,
    run: (scope, { params }) => exportClient(scope, params.id),
  });
  api.read({
    url: '/clients/export',
    summary: 'Export the list of clients as CSV',
    query: clientSearchSchema,
    response: 'text/csv; charset=utf-8',
    run: async (scope, { query }) => new Download(await exportClientList(scope, query), 'clients.csv'),
  });
  // Not an `api.write`: a preview writes nothing, and a repeat takes its names from the file again.
  api.route({
    method: 'POST',
    url: '/clients/import',
    summary: 'Import clients from an xlsx or CSV file, or preview that',
    access: 'member',
    upload: { fields: tableOptionsSchema, mostBytes: TABLE_LIMITS.bytes },
    response: clientImportSchema,
    run: ({ request, upload }) =>
      inTurnIfLarge(upload.file, async () => {
        const scope = api.guard.scopeOf(request);
        const { dryRun = false, ...options } = upload.fields;
        if (isHuge(upload.file)) makeRoomForHugeFile(scope);
        const file = await readClientFile(scope, upload.file, options);
        const receipt = dryRun
          ? await previewImport(scope, secrets, file)
          : await database.write(
              scope.business.id,
              (tx) => api.repeatable(request).once(tx.unscoped, () => applyImport(tx, secrets, file)),
              scope.actor,
            );
        return presentImport(receipt, file, dryRun);
      }),
  });
}
