import { randomLcg } from 'd3-random';

export interface Random {
  /** From 0 to `count` − 1. */
  pickIndex: (count: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
  pickBoolean: (probability: number) => boolean;
}

export function createRandom(seed: number): Random {
  // Spreads consecutive seeds, whose first values would otherwise be nearly equal.
  const getFraction = randomLcg((seed * Math.SQRT2) % 1);
  const pickIndex = (count: number): number => Math.floor(getFraction() * count);
  return {
    pickIndex,
    pickItem: (items) => items[pickIndex(items.length)],
    pickBoolean: (probability) => getFraction() < probability,
  };
}
