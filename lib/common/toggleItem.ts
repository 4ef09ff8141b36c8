/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(
  items: readonly Item[],
  item: Item,
  isEqual: (left: Item, right: Item) => boolean = Object.is,
): Item[] {
  const otherItems = items.filter((candidate) => !isEqual(candidate, item));
  return otherItems.length < items.length ? otherItems : [...items, item];
}
