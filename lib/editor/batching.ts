/** Returns a function that collects items and passes them to `onBatch` in the next microtask. */
export function createBatcher<Item>(onBatch: (items: Item[]) => void): (item: Item) => void {
  const pendingItems: Item[] = [];
  return (item) => {
    if (pendingItems.length === 0)
      void Promise.resolve().then(() => onBatch(pendingItems.splice(0)));
    pendingItems.push(item);
  };
}
