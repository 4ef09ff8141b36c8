/** FNV-1a with MurmurHash3's finaliser. Changing it would change the sets of stored papers. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns `items` in an order that depends only on `seed` and the item count. */
export function shuffleWithSeed<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: hashText(`${index}:${seed}`) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
