import { createStore } from 'zustand/vanilla';
import { emptyTables, isSame, TablesDraft, type Kind, type Records, type Tables } from '../records';

export interface CacheState {
  tables: Tables;
  /** What the server last said at an address. A list of records keeps only their ids. */
  answers: ReadonlyMap<string, unknown>;
  /** The business's clock when the feeds were last followed to their end. */
  asOf: string | null;
}

export type Shelf = Kind | 'answers';
export const entryKey = (shelf: Shelf, id: string): string => `${shelf} ${id}`;

/** What the server has told this device. It knows nothing of queued writes. */
export class Cache {
  readonly store = createStore<CacheState>(() => ({ tables: emptyTables(), answers: new Map(), asOf: null }));
  /** When each entry was last asked for. */
  readonly usedAt = new Map<string, number>();
  /** Called for each entry that was changed or asked for. */
  onEntry: (key: string, changed: boolean) => void = () => {};
  /** So that a slow answer cannot bring a deleted record back. */
  private readonly deletedAt = new Map<string, string>();

  get state(): CacheState {
    return this.store.getState();
  }

  /** Merges by `updatedAt`: an older copy never replaces a newer one. */
  merge<K extends Kind>(kind: K, records: readonly Records[K][]): void {
    const draft = new TablesDraft(this.state.tables);
    for (const record of records) {
      const known = draft.get(kind, record.id);
      if (record.updatedAt <= (this.deletedAt.get(record.id) ?? '')) continue;
      if (known && (record.updatedAt < known.updatedAt || isSame(known, record))) continue;
      draft.set(kind, record);
      this.onEntry(entryKey(kind, record.id), true);
      if ('erased' in record && record.erased) this.forgetAnswersAbout(record.id);
    }
    this.commit(draft);
  }

  /** Merges records that someone asked for, which makes them worth keeping. */
  keep<K extends Kind>(kind: K, records: readonly Records[K][]): void {
    for (const { id } of records) this.use(entryKey(kind, id));
    this.merge(kind, records);
  }

  /** Drops records that were deleted, by the business's clock, at `asOf` or before. */
  delete(kind: Kind, ids: readonly string[], asOf = ''): void {
    for (const id of ids) {
      const latest = [asOf, this.deletedAt.get(id), this.state.tables[kind].get(id)?.updatedAt];
      this.deletedAt.set(
        id,
        latest.reduce<string>((a, b = '') => (a > b ? a : b), ''),
      );
    }
    this.evict(kind, ids);
  }

  /** Drops records that may still exist. */
  evict(kind: Kind, ids: readonly string[]): void {
    const draft = new TablesDraft(this.state.tables);
    for (const id of ids) {
      if (draft.get(kind, id)) this.onEntry(entryKey(kind, id), true);
      draft.delete(kind, id);
      this.usedAt.delete(entryKey(kind, id));
    }
    this.commit(draft);
  }

  clear(): void {
    const { tables, answers } = this.state;
    this.deletedAt.clear();
    for (const kind of Object.keys(tables) as Kind[]) this.evict(kind, [...tables[kind].keys()]);
    this.forgetAll([...answers.keys()]);
    this.store.setState({ asOf: null });
  }

  /** An answer that is not `lasting` stays in memory only. */
  remember(address: string, answer: unknown, lasting = true): void {
    const key = entryKey('answers', address);
    if (lasting) this.use(key);
    else this.usedAt.set(key, Date.now());
    if (isSame(this.state.answers.get(address), answer)) return;
    if (lasting) this.onEntry(key, true);
    this.store.setState({ answers: new Map(this.state.answers).set(address, answer) });
  }

  forget(address: string): void {
    this.forgetAll([address]);
  }

  forgetAll(addresses: readonly string[]): void {
    const answers = new Map(this.state.answers);
    for (const address of addresses) {
      if (answers.delete(address)) this.onEntry(entryKey('answers', address), true);
      this.usedAt.delete(entryKey('answers', address));
    }
    if (answers.size < this.state.answers.size) this.store.setState({ answers });
  }

  private forgetAnswersAbout(id: string): void {
    for (const [address, answer] of this.state.answers) {
      const isOnlyIds = typeof answer === 'object' && answer !== null && 'ids' in answer;
      // What was typed to find someone is as personal as their record.
      const isHarmless = isOnlyIds && !/[?&]q=/.test(address);
      if (!isHarmless && `${address}${JSON.stringify(answer)}`.includes(id)) this.forget(address);
    }
  }

  private use(key: string): void {
    this.usedAt.set(key, Date.now());
    this.onEntry(key, false);
  }

  private commit({ tables }: TablesDraft): void {
    if (tables !== this.state.tables) this.store.setState({ tables });
  }
}
