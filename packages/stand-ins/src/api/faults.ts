import { setTimeout } from 'node:timers/promises';
import { Refusal } from '@fleet/server/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Switches that can be changed at any time. They never touch the web build under /app/. */
export interface Faults {
  delayMs?: number;
  /** Drops the connection before the request is handled. */
  offline?: boolean;
  /** Answers with this status instead of handling the request. */
  refuseWith?: number;
  /** Handles the request, then drops the connection. */
  loseReplies?: boolean;
  /** Limits the faults to requests whose `METHOD /path` matches. */
  only?: RegExp;
}

export function injectFaults(app: FastifyInstance, current: () => Faults): void {
  const faultsFor = ({ method, url }: FastifyRequest): Faults =>
    url.startsWith('/app/') || current().only?.test(`${method} ${url}`) === false ? {} : current();

  app.addHook('onRequest', async (request, reply) => {
    const { delayMs, offline, refuseWith } = faultsFor(request);
    if (delayMs) await setTimeout(delayMs);
    if (offline) reply.hijack().raw.destroy();
    else if (refuseWith)
      throw new Refusal(refuseWith, 'refused', 'The server refused this.', {
        details: { retryAfterSeconds: 1 },
      });
  });
  app.addHook('onSend', async (request) => {
    if (faultsFor(request).loseReplies) request.socket.destroy();
  });
}
