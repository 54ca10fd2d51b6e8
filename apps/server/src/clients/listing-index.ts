import {
  CLIENT_ORDER,
  cluesByRank,
  listingRanker,
  type ClientListing,
  type ClientSearch,
  type ClientSort,
  type ListingPlace,
  type SearchClue,
} from '@fleet/domain';
import { GramIndex, hasSlot, keepSlots, slotsIn, type SlotSet } from './gram-index';

export interface Place {
  rank: number;
  entry: ListingPlace;
}

/** Past this many changes, sorting afresh beats moving each into place. */
const MOST_MOVES = 100;
/** A search that has filled its page stops counting after this many matches. */
const MOST_COUNTED = 200;
const MOST_SORTED = 100;

/** Clients' listings, kept in each order and searched without reading those that cannot match. */
export class ListingIndex<Entry extends ClientListing> {
  private readonly slotById = new Map<string, number>();
  /** A removed client's stays here until the index is built again; no order leads to it. */
  private readonly bySlot: Entry[] = [];
  private readonly nameLengths: number[] = [];
  private readonly orders = new Map<ClientSort, number[]>();
  private readonly grams = { name: new GramIndex(), all: new GramIndex() };

  get size(): number {
    return this.bySlot.length;
  }

  get(id: string): Entry | undefined {
    const slot = this.slotById.get(id);
    return slot === undefined ? undefined : this.at(slot);
  }

  /** In the order in which they lie in memory, which is several times quicker to go through than any other. */
  entries(): Entry[] {
    return [...this.slotById.values()].map((slot) => this.at(slot));
  }

  entriesByName(): Entry[] {
    return this.order('name').map((slot) => this.at(slot));
  }

  update(changed: readonly Entry[], removedIds: readonly string[]): void {
    if (changed.length + removedIds.length > MOST_MOVES) this.orders.clear();
    for (const entry of changed) {
      const known = this.get(entry.id);
      const slot = this.remove(entry.id) ?? this.bySlot.length;
      this.bySlot[slot] = entry;
      this.nameLengths[slot] = entry.name.length;
      this.slotById.set(entry.id, slot);
      for (const text of ['name', 'all'] as const) {
        if (known?.[text] !== entry[text]) this.grams[text].add(slot, entry[text]);
      }
      for (const [sort, order] of this.orders) order.splice(this.firstAfter(sort, entry), 0, slot);
    }
    for (const id of removedIds) this.remove(id);
  }

  /** Best rank first, and within a rank in the search's order. `total` is left out where counting would be slow. */
  find(
    search: ClientSearch,
    today: string,
    { after, most = Infinity }: { after?: Place; most?: number } = {},
  ) {
    const { q = '', sort = 'name' } = search;
    const rankOf = listingRanker(search, today);
    const isPastCursor = (rank: number, entry: Entry) =>
      !after || (rank - after.rank || CLIENT_ORDER[sort](entry, after.entry)) > 0;
    const matches: Place[] = [];
    let total = 0;

    for (const [rank, clues] of cluesByRank(q).entries()) {
      const candidates = this.candidates(clues);
      for (const slot of this.inOrder(candidates, sort)) {
        if (!hasSlot(candidates, slot) || rankOf(this.at(slot)) !== rank) continue;
        total += 1;
        if (matches.length < most && isPastCursor(rank, this.at(slot)))
          matches.push({ rank, entry: this.at(slot) });
        if (q && matches.length === most && total > MOST_COUNTED) return { matches };
      }
    }
    return { matches, total };
  }

  private candidates(clues: SearchClue[]): SlotSet {
    return clues
      .map(({ text, needles, nameLength }) => {
        const set = this.grams[text].candidates(needles);
        return nameLength === undefined
          ? set
          : keepSlots(set, (slot) => this.nameLengths[slot] === nameLength);
      })
      .reduce((either, set) => either.map((slots, at) => slots | (set[at] ?? 0)));
  }

  /** Holds at least the candidates. Sorting a few is quicker than looking for them among all. */
  private inOrder(candidates: SlotSet, sort: ClientSort): number[] {
    const few = slotsIn(candidates, MOST_SORTED)?.filter(
      (slot) => this.slotById.get(this.bySlot[slot]?.id ?? '') === slot,
    );
    return few ? this.sorted(few, sort) : this.order(sort);
  }

  private sorted(slots: number[], sort: ClientSort): number[] {
    return slots.sort((a, b) => CLIENT_ORDER[sort](this.at(a), this.at(b)));
  }

  private at(slot: number): Entry {
    return this.bySlot[slot] as Entry;
  }

  private order(sort: ClientSort): number[] {
    const order = this.orders.get(sort) ?? this.sorted([...this.slotById.values()], sort);
    this.orders.set(sort, order);
    return order;
  }

  private firstAfter(sort: ClientSort, place: ListingPlace): number {
    const order = this.order(sort);
    let [low, high] = [0, order.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (CLIENT_ORDER[sort](this.at(order[middle] ?? 0), place) > 0) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** Gives the slot that the client had. */
  private remove(id: string): number | undefined {
    const slot = this.slotById.get(id);
    if (slot === undefined) return undefined;
    this.slotById.delete(id);
    for (const order of this.orders.values()) order.splice(order.indexOf(slot), 1);
    return slot;
  }
}
