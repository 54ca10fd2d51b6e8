import {
  connectionPatchSchema,
  connectionSchema,
  outcomeQuery,
  pageOf,
  rentalImportOptionsSchema,
  rentalImportSchema,
  rentalOutcomeSchema,
  syncRunQuery,
  syncRunSchema,
  syncRunSummarySchema,
  TABLE_LIMITS,
} from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Write } from '../db/scope';
import type { Api } from '../http/api';
import { inTurnIfLarge } from '../tables';
import { editConnection, readConnection } from './connection';
import { importRentals, previewRentals } from './files/import';
import { readRentalFile } from './files/read-file';
import { listOutcomes, listRuns, readRun } from './runs/queries';
import { SyncRunner } from './runs/runner';
import { receiveEvent } from './webhooks';

/** A repeat with the same Idempotency-Key gives the same run, for as long as the log keeps it. */
async function runOnce(
  api: Api,
  request: FastifyRequest,
  start: () => Promise<{ id: string; status: string }>,
) {
  const scope = api.guard.scopeOf(request);
  const repeatable = api.repeatable(request);
  const earlier = await repeatable.recall<string>(scope.unscoped);
  if (earlier && (await scope.find('syncRuns', earlier.receipt))) return readRun(scope, earlier.receipt);
  const { id, status } = await start();
  if (status !== 'failed' && request.headers['idempotency-key']) {
    await api.services.database.write(scope.business.id, (tx) =>
      repeatable.once(tx.unscoped, async () => id),
    );
  }
  return readRun(scope, id);
}

function connectionRoutes(api: Api, runner: SyncRunner): void {
  const { services } = api;
  api.read({
    url: '/platform/connection',
    summary: 'The Getaround connection, without its secrets',
    ownerOnly: true,
    response: connectionSchema,
    run: (scope) => readConnection(scope, services),
  });
  api.write({
    method: 'PATCH',
    url: '/platform/connection',
    summary: 'Connect, disconnect or change the settings; starts no sync',
    ownerOnly: true,
    body: connectionPatchSchema,
    response: connectionSchema,
    write: (tx, { body }) => editConnection(tx, services.secrets, body),
    answer: (scope) => readConnection(scope, services),
  });
  api.route({
    method: 'POST',
    url: '/platform/webhooks/:businessId',
    summary: 'Receive an event from Getaround, signed in X-Drivy-Signature',
    access: 'public',
    rawBody: true,
    response: z.object({ received: z.boolean() }),
    run: async ({ params, request: { body, headers } }) => {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const syncs = await receiveEvent(
        services,
        params.businessId,
        bytes,
        String(headers['x-drivy-signature']),
      );
      if (syncs) await runner.wake(params.businessId);
      return { received: true };
    },
  });
}

function logRoutes(api: Api): void {
  api.read({
    url: '/sync-runs',
    summary: 'Syncs and file imports, newest first',
    ownerOnly: true,
    query: syncRunQuery,
    response: pageOf(syncRunSummarySchema),
    run: (scope, { query }) => listRuns(scope, query),
  });
  api.read({
    url: '/sync-runs/:id',
    summary: 'One run, with its first outcomes',
    ownerOnly: true,
    response: syncRunSchema,
    run: (scope, { params }) => readRun(scope, params.id),
  });
  api.read({
    url: '/sync-runs/:id/outcomes',
    summary: 'What a run did with each rental',
    ownerOnly: true,
    query: outcomeQuery,
    response: pageOf(rentalOutcomeSchema),
    run: (scope, { params, query }) => listOutcomes(scope, params.id, query),
  });
}

export function syncRoutes(api: Api): void {
  const runner = new SyncRunner(api.services);
  api.app.addHook('onReady', async () => runner.start());
  // Before the server waits for its requests, since one of them may be waiting for a run.
  api.app.addHook('preClose', () => runner.stop());

  connectionRoutes(api, runner);
  logRoutes(api);
  api.route({
    method: 'POST',
    url: '/platform/sync',
    summary: 'Sync with Getaround; answers 202 with the run if it is still going after 15 s',
    access: 'owner',
    response: syncRunSchema,
    run: async ({ request, reply }) => {
      const { business } = api.guard.scopeOf(request);
      const run = await runOnce(api, request, () => runner.syncNow(business.id));
      if (run.status === 'running') reply.status(202);
      return run;
    },
  });
  api.route({
    method: 'POST',
    url: '/platform/import',
    summary: 'Import rentals from an xlsx or CSV file, or preview that',
    access: 'owner',
    upload: { fields: rentalImportOptionsSchema, mostBytes: TABLE_LIMITS.bytes },
    response: rentalImportSchema,
    run: ({ request, upload: { file, fields } }) =>
      inTurnIfLarge(file, async () => {
        const scope = api.guard.scopeOf(request);
        const { batch, reading } = await readRentalFile(scope, file, fields);
        const importOnce = (tx: Write) =>
          api.repeatable(request).once(tx.unscoped, () => importRentals(tx, batch));
        const run = fields.dryRun
          ? await previewRentals(api.services.database, scope.business.id, batch)
          : await readRun(scope, await runner.whenIdle(scope.business.id, importOnce));
        return { ...run, ...reading, dryRun: fields.dryRun ?? false };
      }),
  });
}
