/** One bit for each slot. */
export type SlotSet = Int32Array;

export const hasSlot = (set: SlotSet, slot: number): boolean => ((set[slot >> 5] ?? 0) & (1 << slot)) !== 0;

// Runs of one, two and three characters each have their own columns, so a common letter hides no rare run.
const COLUMNS_BY_LENGTH = [64, 512, 1024];
const COLUMNS = COLUMNS_BY_LENGTH.reduce((sum, columns) => sum + columns);
const SLOTS_IN_A_BLOCK = 32;

export const keepSlots = (set: SlotSet, keep: (slot: number) => boolean): SlotSet =>
  set.map((slots, block) => {
    let kept = slots;
    for (let bit = 0; slots !== 0 && bit < SLOTS_IN_A_BLOCK; bit++) {
      if (!keep(block * SLOTS_IN_A_BLOCK + bit)) kept &= ~(1 << bit);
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
  /** For each block of slots, a word for each column. */
  private readonly blocks: Int32Array[] = [];

  /** A slot's earlier text leaves its bits, which only makes it a candidate more often. */
  add(slot: number, text: string): void {
    const block = (this.blocks[Math.floor(slot / SLOTS_IN_A_BLOCK)] ??= new Int32Array(COLUMNS));
    forEachColumn(text, (column) => (block[column] = (block[column] ?? 0) | (1 << slot)));
  }

  candidates(needles: readonly string[]): SlotSet {
    const found = new Set<number>();
    for (const needle of needles) forEachColumn(needle, (column) => found.add(column));
    // The longest runs are the rarest.
    const columns = [...found].sort((a, b) => b - a);
    const set = new Int32Array(this.blocks.length);
    this.blocks.forEach((block, at) => {
      let slots = ~0;
      for (const column of columns) if ((slots &= block[column] ?? 0) === 0) break;
      set[at] = slots;
    });
    return set;
  }
}
