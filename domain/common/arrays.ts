export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups keep the order in which their keys first occur. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item, index: number) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const [index, item] of items.entries()) {
    const key = getKey(item, index);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): NonEmptyArray<Item>[] {
  return [...groupBy(items, (_, index) => Math.floor(index / batchSize)).values()];
}
