import { errorSchema, field } from '@fleet/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Scope, Write } from '../db/scope';
import type { Services } from '../services';
import { Guard, type Access } from './guard';
import { Repeatable } from './idempotency';
import { Download, readUpload, type Upload, type UploadSpec } from './transfers';

type ParamNames<Url> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Url extends `${string}:${infer Name}`
    ? Name
    : never;

export interface Input<Url, Query, Body, Fields> {
  /** One named `id` or `…Id` is a valid id; anything else there is a 404. */
  params: Record<ParamNames<Url>, string>;
  query: Query;
  body: Body;
  upload: Upload<Fields>;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Spec<Url, Query, Body, Fields, Answer> {
  url: Url;
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  upload?: UploadSpec<Fields>;
  /** Leaves the body as a Buffer, for checking a signature. */
  rawBody?: boolean;
  /** A schema for JSON, a content type for a `Download`, or nothing for a 204. */
  response?: z.ZodType<Answer> | string;
  status?: number;
}

type Reply<Answer> = Promise<NoInfer<Answer> | Download>;
type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

function paramsSchema(url: string) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
  const fields = names.map((name) => [name, /^id$|Id$/.test(name) ? field.id : field.text()] as const);
  return names.length > 0 ? z.object(Object.fromEntries(fields)) : undefined;
}

/** Every route is added through this, which gives it validation, access rules and its place in the OpenAPI document. */
export class Api {
  readonly guard: Guard;

  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {
    this.guard = new Guard(services);
  }

  /** Reads the caller's business. */
  read<Url extends string, Query, Answer>(
    spec: Spec<Url, Query, never, never, Answer> & {
      ownerOnly?: boolean;
      run: (scope: Scope, input: Input<Url, Query, never, never>) => Reply<Answer>;
    },
  ): void {
    this.route({
      ...spec,
      method: 'GET',
      access: spec.ownerOnly ? 'owner' : 'member',
      run: (input) => spec.run(this.guard.scopeOf(input.request), input),
    });
  }

  /** Changes the caller's business in the one write transaction, once for each Idempotency-Key. */
  write<Url extends string, Body, Fields, Answer, Receipt, Prepared = undefined>(
    spec: Spec<Url, never, Body, Fields, Answer> & {
      method: Exclude<Method, 'GET'>;
      ownerOnly?: boolean;
      /** Slow work, done before the transaction opens. */
      prepare?: (scope: Scope, input: Input<Url, never, Body, Fields>) => Promise<Prepared>;
      /** Gives a receipt, which is stored with the key: ids and counts, never a secret or a personal detail. */
      write: (tx: Write, input: Input<Url, never, Body, Fields>, prepared: Prepared) => Promise<Receipt>;
      /** Turns the receipt into the answer after the commit, for a repeat too. */
      answer?: (scope: Scope, receipt: Receipt, input: Input<Url, never, Body, Fields>) => Reply<Answer>;
    },
  ): void {
    const { database } = this.services;
    this.route<Url, never, Body, Fields, Answer | undefined>({
      ...spec,
      access: spec.ownerOnly ? 'owner' : 'member',
      run: async (input) => {
        const scope = this.guard.scopeOf(input.request);
        const repeatable = this.repeatable(input.request);
        const earlier = spec.prepare ? await repeatable.recall<Receipt>(scope.unscoped) : null;
        if (earlier) return spec.answer?.(scope, earlier.receipt, input);

        const prepared = (await spec.prepare?.(scope, input)) as Prepared;
        const work = async (tx: Write) => {
          const receipt = await repeatable.once(tx.unscoped, () => spec.write(tx, input, prepared));
          return { receipt, business: tx.business };
        };
        const { receipt, business } = await database.write(scope.business.id, work, scope.actor);
        Object.assign(scope.business, business);
        return spec.answer?.(scope, receipt, input);
      },
    });
  }

  repeatable(request: FastifyRequest): Repeatable {
    return new Repeatable(this.services, this.guard.callerOf(request).uid, request);
  }

  /** For what is neither: accounts, webhooks, and work that opens its own transactions. */
  route<Url extends string, Query, Body, Fields, Answer = void>(
    spec: Spec<Url, Query, Body, Fields, Answer> & {
      method: Method;
      access: Access;
      run: (input: Input<Url, Query, Body, Fields>) => Reply<Answer>;
    },
  ): void {
    const { method, url, summary, access, response, upload, rawBody } = spec;
    const status = spec.status ?? (response ? 200 : 204);
    const answer =
      typeof response === 'string' ? { content: { [response]: { schema: z.file() } } } : response;
    const parts = { params: paramsSchema(url), querystring: spec.query, body: spec.body };

    this.app.route({
      method,
      url,
      config: { rawBody, upload },
      schema: {
        summary,
        tags: [url.split('/')[1] ?? ''],
        security: access === 'public' ? [] : [{ session: [] }],
        ...{ 'x-access': access },
        ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
        response: { [status]: answer ?? z.null(), '4xx': errorSchema },
      },
      onRequest: (request) => this.guard.admit(request, access),
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const input = {
          params,
          query,
          body,
          request,
          reply,
          upload: upload && (await readUpload(request, upload)),
        };
        reply.status(status).header('Cache-Control', 'no-store');
        const result = await spec.run(input as Input<Url, Query, Body, Fields>);
        return result instanceof Download ? result.send(reply, String(response)) : reply.send(result);
      },
    });
  }
}
