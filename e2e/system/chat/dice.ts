import { createHash } from 'node:crypto';

export interface Dice {
  /** From 0 up to, but not including, `size`. */
  below(size: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same throws. */
export function createDice(seed: string): Dice {
  let throws = 0;
  const fraction = (): number =>
    createHash('md5').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (size: number): number => Math.floor(fraction() * size);
  return {
    below,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[below(items.length)]!,
  };
}
