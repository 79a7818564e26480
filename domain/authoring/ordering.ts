interface Ordered {
  id: string;
  order: number;
}

export const MOVE_DIRECTIONS = ['up', 'down'] as const;
export type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

/** Returns the order that puts a new item after all of siblings. */
export function getNextOrder(siblings: readonly Ordered[]): number {
  return Math.max(0, ...siblings.map((sibling) => sibling.order)) + 1;
}

/** Returns item and its neighbour with their orders exchanged; nothing at either end of sortedItems. */
export function swapWithNeighbour<Item extends Ordered>(
  sortedItems: readonly Item[],
  item: Item,
  direction: MoveDirection,
): Item[] {
  const neighbour =
    direction === 'up'
      ? sortedItems.filter(({ order }) => order < item.order).at(-1)
      : sortedItems.find(({ order }) => order > item.order);
  return neighbour
    ? [
        { ...item, order: neighbour.order },
        { ...neighbour, order: item.order },
      ]
    : [];
}

/** Returns items sorted by order, after changedItems have replaced or joined them. */
export function mergeOrderedItems<Item extends Ordered>(
  items: readonly Item[],
  changedItems: readonly Item[],
): Item[] {
  const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]));
  return [...itemsById.values()].sort((left, right) => left.order - right.order);
}
