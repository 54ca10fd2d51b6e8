import { feedOf, type Feed, type FeedName } from '@fleet/domain';
import type * as z from 'zod';
import type { Scope, Write } from '../db/scope';
import type { Api } from './api';

interface RecordWork<Item, Query, New, Patch, Removed> {
  feed: FeedName;
  noun: string;
  schemas: {
    record: z.ZodType<Item>;
    /** For a list that gives more than a feed does. */
    list?: z.ZodType<Feed<Item>>;
    query: z.ZodType<Query>;
    create: z.ZodType<New>;
    patch: z.ZodType<Patch>;
  };
  list: (scope: Scope, query: Query) => Promise<Feed<Item>>;
  read: (scope: Scope, id: string) => Promise<Item>;
  /** Gives the new record's id. */
  create: (tx: Write, given: New) => Promise<string>;
  edit: (tx: Write, id: string, patch: Patch) => Promise<void>;
  remove: (tx: Write, id: string) => Promise<Removed>;
  /** Runs once a deletion is committed. */
  afterRemove?: (scope: Scope, removed: Removed) => Promise<void>;
}

/** The five routes that vehicles, clients and bookings each have. */
export function recordRoutes<Item, Query, New, Patch, Removed>(
  api: Api,
  work: RecordWork<Item, Query, New, Patch, Removed>,
): void {
  const { feed, noun, schemas } = work;
  const url = `/${feed}/:id` as const;
  const response = schemas.record;

  api.read({
    url: `/${feed}`,
    summary: `List ${feed}, or follow their changes with updatedSince`,
    query: schemas.query,
    response: schemas.list ?? feedOf(response),
    run: (scope, { query }) => work.list(scope, query),
  });
  api.read({
    url,
    summary: `Read a ${noun}`,
    response,
    run: (scope, { params }) => work.read(scope, params.id),
  });
  api.write({
    method: 'POST',
    url: `/${feed}`,
    summary: `Add a ${noun}`,
    body: schemas.create,
    response,
    status: 201,
    write: (tx, { body }) => work.create(tx, body),
    answer: (scope, id) => work.read(scope, id),
  });
  api.write({
    method: 'PATCH',
    url,
    summary: `Change the given fields of a ${noun}`,
    body: schemas.patch,
    response,
    write: (tx, { params, body }) => work.edit(tx, params.id, body),
    answer: (scope, _receipt, { params }) => work.read(scope, params.id),
  });
  api.write({
    method: 'DELETE',
    url,
    summary: `Delete a ${noun}`,
    write: (tx, { params }) => work.remove(tx, params.id),
    answer: async (scope, removed) => work.afterRemove?.(scope, removed),
  });
}
