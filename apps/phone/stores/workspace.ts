import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api';
import type { Ports } from '../services/ports';
import { Cache } from './cache/cache';
import { CacheStorage } from './cache/cache-storage';
import { createCatchUp } from './cache/feeds';
import { Reads } from './cache/reads';
import { createOnline } from './online';
import { labelOf } from './queue/labels';
import { overlay, type Author } from './queue/overlay';
import { Queue } from './queue/queue';
import { createSaving } from './queue/saving';
import { Sender } from './queue/sender';
import type { Change } from './queue/write';
import type { Timing } from './timing';
import { createView } from './view';

interface Options {
  ports: Ports;
  timing: Timing;
  server: string;
  token: string;
  author: Author;
  onUnauthorized(): void;
}

/** Everything of one account in one business on one server. Nothing in it is shared with another. */
export async function openWorkspace({ ports, timing, server, token, author, onUnauthorized }: Options) {
  const owner = `${encodeURIComponent(server)}.${author.uid}.${author.business.id}`;
  const health = createStore(() => ({ online: true, storageFull: false }));
  const setOnline = (online: boolean) => {
    if (online !== health.getState().online) health.setState({ online });
  };

  const cache = new Cache();
  const reads = new Reads();
  const api = createApi({ server, token, adapter: ports.adapter, onUnauthorized, onOutcome: setOnline });
  const source = { api, cache };
  const cacheStorage = new CacheStorage({
    cache,
    owner,
    storage: ports.storage,
    delayMs: timing.storeAfterMs,
    onFull: () => health.setState({ storageFull: true }),
  });
  const queue = new Queue(ports, owner, () => cacheStorage.makeRoom());
  await Promise.all([cacheStorage.open(), queue.open()]);
  cache.merge('businesses', [author.business]);

  const view = createView(cache, queue, author);
  const catchUp = createCatchUp(source, reads, author.business.id);
  let closed = false;
  /** A failure shows as being offline, and the next poll tries again. */
  const poll = async () => (closed ? undefined : catchUp().catch(() => {}));
  const sender = new Sender({ source, queue, timing, files: ports.photos, onSaved: poll });

  health.subscribe(({ online }, before) => {
    if (online && !before.online) void sender.send();
  });

  let polling: { timer?: ReturnType<typeof setTimeout> } | null = null;
  function stopPolling() {
    clearTimeout(polling?.timer);
    polling = null;
  }
  function startPolling() {
    const round: NonNullable<typeof polling> = (polling = {});
    const tick = async () => {
      const due = Date.now() + timing.pollMs;
      await poll();
      if (polling === round) round.timer = setTimeout(tick, Math.min(timing.pollMs, due - Date.now()));
    };
    void tick();
  }

  function describe(change: Change): string {
    const { tables } = view.getState();
    return labelOf(
      change,
      change.action === 'create'
        ? overlay(tables, [{ ...change, at: author.business.updatedAt }], author)
        : tables,
    );
  }

  return {
    source,
    reads,
    queue,
    view,
    health,
    server,
    token,
    saving: createSaving({ ports, queue, sender, describe, isOnline: () => health.getState().online }),
    online: createOnline({
      source,
      newId: ports.newId,
      sendQueued: () => sender.sendWrites(),
      // Not every answer that a call changes moves the business's clock.
      refresh: async () => void (await Promise.all([poll(), reads.refreshShown()])),
    }),
    photoUri: (id: string) => ports.photos.uri(id),

    /** Sends what is waiting, fetches what has changed, and stores it. */
    async sync(): Promise<void> {
      await sender.send();
      await poll();
      await cacheStorage.flush();
    },

    setForeground(inForeground: boolean): void {
      if (closed || inForeground === Boolean(polling)) return;
      if (inForeground) startPolling();
      else stopPolling();
      void (inForeground ? sender.send() : cacheStorage.flush());
    },

    /** Only an answer from the server counts as being back online. */
    networkChanged(connected: boolean): void {
      if (!connected) setOnline(false);
      else if (!health.getState().online) void poll();
    },

    /** The queue always stays on the device, for when this account is back. */
    async close({ eraseCache }: { eraseCache: boolean }): Promise<void> {
      closed = true;
      stopPolling();
      sender.stop();
      await (eraseCache ? cacheStorage.erase() : cacheStorage.stop());
    },
  };
}
export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
