import type { Business } from '@fleet/domain';
import { createStore } from 'zustand/vanilla';
import type { Cache } from './cache/cache';
import { overlay, type Author } from './queue/overlay';
import type { Queue } from './queue/queue';
import { isPhoto, isWaiting, subjectOf } from './queue/write';
import type { Tables } from './records';

export interface ViewState {
  tables: Tables;
  business: Business;
  /** Records with a write waiting. */
  queuedIds: ReadonlySet<string>;
  pending: number;
  notSaved: number;
}

/** What screens show: the cache with the waiting writes laid over it. */
export function createView(cache: Cache, queue: Queue, author: Author) {
  function ofQueue() {
    const { writes, awaited } = queue.store.getState();
    const inForm = writes.filter(({ id }) => awaited.includes(id));
    const unsaved = writes.filter((write) => !isWaiting(write));
    const heldPhotos = new Set([...inForm, ...unsaved].flatMap((write) => queue.photosOf(write)));
    const waiting = writes.filter((w) => isWaiting(w) && !inForm.includes(w) && !heldPhotos.has(w));
    const changes = waiting.filter((write) => !isPhoto(write));
    return {
      changes,
      queuedIds: new Set(changes.flatMap((write) => [write.recordId, subjectOf(write)])),
      pending: waiting.length,
      notSaved: unsaved.length,
    };
  }

  let queued = ofQueue();
  function compute(): ViewState {
    const { changes, ...counts } = queued;
    const businessIn = (tables: Tables) => tables.businesses.get(author.business.id) ?? author.business;
    const tables = overlay(cache.state.tables, changes, {
      ...author,
      business: businessIn(cache.state.tables),
    });
    return { ...counts, tables, business: businessIn(tables) };
  }

  const view = createStore<ViewState>(compute);
  cache.store.subscribe((state, before) => {
    if (state.tables !== before.tables) view.setState(compute());
  });
  queue.store.subscribe(() => {
    const next = ofQueue();
    queued =
      next.queuedIds.size + queued.queuedIds.size === 0 ? { ...next, queuedIds: queued.queuedIds } : next;
    view.setState(compute());
  });
  return view;
}
