export interface Dice {
  /** From 0 up to, but not including, `limit`. */
  below: (limit: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
  id: () => string;
}

/** Random choices that repeat for the same seed. */
export function createDice(seed: number): Dice {
  let state = seed;
  const below = (limit: number): number => {
    state = (state * 48271) % 0x7fffffff;
    return state % limit;
  };
  const hex = (): string => (0x10000 + below(0x10000)).toString(16).slice(1);
  return {
    below,
    pick: (items) => items[below(items.length)]!,
    id: () => [hex() + hex(), hex(), hex(), hex(), hex() + hex() + hex()].join('-'),
  };
}
