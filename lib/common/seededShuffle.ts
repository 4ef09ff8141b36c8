import { hashText } from './hashText';

/** Returns `items` in an order that depends only on `seed` and the item count. */
export function shuffleWithSeed<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: hashText(`${index}:${seed}`) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
