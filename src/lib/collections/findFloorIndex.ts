/** Returns the index of the last item whose key is at most target, or 0. Keys must ascend. */
export function findFloorIndex<Item>(
  items: readonly Item[],
  target: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getKey(items[middle]) <= target) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
