import { MINUTE_MS } from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { findCaller, type Caller } from '../accounts/sessions';
import { Scope } from '../db/scope';
import { Refusal, tooOften } from '../errors';
import type { Services } from '../services';

/** `user` needs a session, `member` a business too, and `owner` that business's owner. */
export type Access = 'public' | 'user' | 'member' | 'owner';

/** Decides who may call a route, before its body is read. */
export class Guard {
  private readonly callers = new WeakMap<FastifyRequest, Caller>();
  private readonly minutes = new LRUCache<string, { endsAt: number; requests: number }>({ max: 20_000 });

  constructor(private readonly services: Services) {}

  async admit(request: FastifyRequest, access: Access): Promise<void> {
    if (access === 'public') return this.countRequest(request.ip);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token ? await findCaller(this.services.database, token) : null;
    if (!caller) throw new Refusal(401, 'no_session', 'Sign in to continue.');
    this.countRequest(caller.tokenHash);
    this.callers.set(request, caller);

    if (access === 'user') return;
    const { actor } = this.scopeOf(request);
    if (access === 'owner' && actor?.role !== 'owner')
      throw new Refusal(403, 'owner_only', 'Only the owner can do this.');
  }

  callerOf(request: FastifyRequest): Caller {
    const caller = this.callers.get(request);
    if (!caller) throw new Error('A public route has no caller.');
    return caller;
  }

  scopeOf(request: FastifyRequest): Scope {
    const { uid, email, membership } = this.callerOf(request);
    if (!membership) throw new Refusal(403, 'no_business', 'Set up or join a business first.');
    const { database } = this.services;
    return new Scope(database.reader, membership.business, database.now(), {
      uid,
      email,
      role: membership.role,
    });
  }

  private countRequest(sender: string): void {
    const most = this.services.settings.RATE_LIMIT_PER_MIN;
    if (most === 0) return;
    const now = Date.now();
    let minute = this.minutes.get(sender);
    if (!minute || minute.endsAt <= now) {
      minute = { endsAt: now + MINUTE_MS, requests: 0 };
      this.minutes.set(sender, minute);
    }
    if (++minute.requests > most)
      throw tooOften('Too many requests. Try again in a minute.', minute.endsAt - now);
  }
}
