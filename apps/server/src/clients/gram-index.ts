/** One bit for each slot. */
export type SlotSet = Int32Array;

export const hasSlot = (set: SlotSet, slot: number): boolean => ((set[slot >> 5] ?? 0) & (1 << slot)) !== 0;

/** Null if there are more than `most`. */
export function slotsIn(set: SlotSet, most: number): number[] | null {
  const slots: number[] = [];
  for (let word = 0; word < set.length; word++) {
    for (let bits = set[word] ?? 0; bits !== 0; bits &= bits - 1) {
      if (slots.push(32 * word + 31 - Math.clz32(bits & -bits)) > most) return null;
    }
  }
  return slots;
}

// Runs of one, two and three characters each have their own columns, so a common letter hides no rare run.
const COLUMNS_BY_LENGTH = [64, 512, 1024];
const COLUMNS = COLUMNS_BY_LENGTH.reduce((sum, columns) => sum + columns);

export const keepSlots = (set: SlotSet, keep: (slot: number) => boolean): SlotSet =>
  set.map((slots, block) => {
    let kept = slots;
    for (let bit = 0; slots !== 0 && bit < 32; bit++) {
      if (!keep(block * 32 + bit)) kept &= ~(1 << bit);
    }
    return kept;
  });

function forEachColumn(text: string, visit: (column: number) => void): void {
  for (let start = 0; start < text.length; start++) {
    let [hash, first, at] = [0, 0, start];
    for (const columns of COLUMNS_BY_LENGTH) {
      if (at === text.length) break;
      hash = Math.imul(hash ^ text.charCodeAt(at++), 0x9e3779b1);
      visit(first + ((hash >>> 20) & (columns - 1)));
      first += columns;
    }
  }
}

/**
 * Tells which of many short texts may hold some needles, without reading them: each short run of characters
 * sets one of a text's bits. It can name a text that lacks them, but never misses one that has them.
 */
export class GramIndex {
  /** For each column, the slots that have it. */
  private columns: SlotSet[] = Array.from({ length: COLUMNS }, () => new Int32Array(0));
  private words = 0;

  /** A slot's earlier text leaves its bits, which only makes it a candidate more often. */
  add(slot: number, text: string): void {
    const word = slot >> 5;
    if (word >= this.words) this.growTo(Math.ceil((word + 1) * 1.5));
    forEachColumn(text, (column) => {
      const set = this.columns[column] as SlotSet;
      set[word] = (set[word] ?? 0) | (1 << slot);
    });
  }

  /** With no needles, it also names slots that were never added. */
  candidates(needles: readonly string[]): SlotSet {
    const found = new Int32Array(this.words).fill(~0);
    for (const needle of needles) {
      forEachColumn(needle, (column) => {
        const set = this.columns[column] as SlotSet;
        for (let word = 0; word < found.length; word++) found[word] = (found[word] ?? 0) & (set[word] ?? 0);
      });
    }
    return found;
  }

  private growTo(words: number): void {
    this.words = words;
    this.columns = this.columns.map((set) => {
      const grown = new Int32Array(words);
      grown.set(set);
      return grown;
    });
  }
}
