/** Seeded, so that the agency is the same at each start. */
export class Dice {
  private state: number;

  constructor(seed = 1) {
    this.state = (Math.abs(seed) * 20_250_310) % 2_147_483_647 || 1;
  }

  /** From 0 to just under 1. */
  next(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  between = (least: number, most: number): number => least + Math.floor(this.next() * (most - least + 1));
  chance = (probability: number): boolean => this.next() < probability;
  pick = <Item>(items: readonly Item[]): Item => nth(items, this.between(0, items.length - 1));
}

/** Starts again from the first item past the last. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}
