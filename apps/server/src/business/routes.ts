import {
  businessDeletionSchema,
  businessPatchSchema,
  businessSchema,
  newBusinessSchema,
  pageOf,
} from '@fleet/domain';
import type { Scope } from '../db/scope';
import { notFound } from '../errors';
import type { Api } from '../http/api';
import { createBusiness, deleteBusiness, editBusiness, readBusiness } from './business';

function own<Kind extends Scope>(scope: Kind, id: string): Kind {
  if (scope.business.id !== id) throw notFound('business');
  return scope;
}

export function businessRoutes(api: Api): void {
  const { services, guard } = api;
  const { database } = services;

  api.route({
    method: 'POST',
    url: '/businesses',
    summary: 'Set up a business, with the caller as its owner',
    access: 'user',
    body: newBusinessSchema,
    response: businessSchema,
    status: 201,
    run: async ({ body, request }) => {
      const id = await database.writer
        .transaction()
        .execute((transaction) =>
          api
            .repeatable(request)
            .once(transaction, () =>
              createBusiness(transaction, guard.callerOf(request), body, database.now()),
            ),
        );
      return readBusiness(await database.read(id));
    },
  });
  api.read({
    url: '/businesses',
    summary: 'The caller’s business, as a list of one',
    response: pageOf(businessSchema),
    run: async (scope) => ({ items: [await readBusiness(scope)], next: null }),
  });
  api.read({
    url: '/businesses/:id',
    summary: 'The business profile',
    response: businessSchema,
    run: (scope, { params }) => readBusiness(own(scope, params.id)),
  });
  api.write({
    method: 'PATCH',
    url: '/businesses/:id',
    summary: 'Edit the business profile',
    ownerOnly: true,
    body: businessPatchSchema,
    response: businessSchema,
    write: (tx, { params, body }) => editBusiness(own(tx, params.id), body),
    answer: readBusiness,
  });
  api.route({
    method: 'DELETE',
    url: '/businesses/:id',
    summary: 'Delete the business with all its data and files',
    access: 'owner',
    body: businessDeletionSchema,
    run: ({ params, body, request }) => {
      const { business } = own(guard.scopeOf(request), params.id);
      return deleteBusiness(
        services,
        business.id,
        { ...body, email: guard.callerOf(request).email },
        request.ip,
      );
    },
  });
}
