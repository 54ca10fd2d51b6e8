import {
  clientMergesSchema,
  duplicatesQuery,
  duplicatesSchema,
  mergePreviewQuery,
  mergePreviewSchema,
  mergeRequestSchema,
  mergeResultSchema,
  notTheSameSchema,
  similarClientsSchema,
  similarQuery,
  undoneMergeSchema,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { findSimilar, listDuplicates, markNotTheSame } from './duplicates';
import { listMerges, mergeClients, previewMerge } from './merge';
import { readClient } from './queries';
import { undoMerge } from './undo-merge';

export function mergeRoutes(api: Api): void {
  api.read({
    url: '/clients/similar',
    summary: 'Find the clients that a form being typed may duplicate',
    query: similarQuery,
    response: similarClientsSchema,
    run: async (scope, { query }) => ({ items: await findSimilar(scope, query) }),
  });
  api.read({
    url: '/clients/duplicates',
    summary: 'List the pairs of clients who may be one person',
    query: duplicatesQuery,
    response: duplicatesSchema,
    run: (scope, { query }) => listDuplicates(scope, query),
  });
  api.write({
    method: 'POST',
    url: '/clients/duplicates/dismiss',
    summary: 'Remember that two clients are not the same person',
    body: notTheSameSchema,
    write: (tx, { body }) => markNotTheSame(tx, body.ids),
  });
  api.read({
    url: '/clients/:id/merge-preview',
    summary: 'Show what merging another client into this one would give',
    query: mergePreviewQuery,
    response: mergePreviewSchema,
    run: (scope, { params, query }) => previewMerge(scope, params.id, query.otherId),
  });
  api.write({
    method: 'POST',
    url: '/clients/:id/merge',
    summary: 'Merge another client into this one',
    body: mergeRequestSchema,
    response: mergeResultSchema,
    write: (tx, { params, body }) => mergeClients(tx, params.id, body),
    answer: async (scope, { mergeId, clientId }) => ({ mergeId, client: await readClient(scope, clientId) }),
  });
  api.read({
    url: '/clients/:id/merges',
    summary: 'List the merges that made a client, newest first',
    response: clientMergesSchema,
    run: async (scope, { params }) => ({ items: await listMerges(scope, params.id) }),
  });
  api.write({
    method: 'POST',
    url: '/client-merges/:id/undo',
    summary: 'Undo a client’s newest merge, keeping later work',
    response: undoneMergeSchema,
    write: (tx, { params }) => undoMerge(tx, params.id),
    answer: async (scope, { clientId, otherId }) => ({
      client: await readClient(scope, clientId),
      other: await readClient(scope, otherId),
    }),
  });
}
