export type GroupedRow<Item> = { type: 'header'; groupKey: string } | { type: 'item'; item: Item };

/** Flattens items, which are already ordered by group, into the rows of a list with section headers. */
export function insertGroupHeaders<Item>(
  items: Item[],
  getGroupKey: (item: Item) => string,
): GroupedRow<Item>[] {
  return items.flatMap((item, index): GroupedRow<Item>[] => {
    const groupKey = getGroupKey(item);
    const isFirstOfGroup = index === 0 || getGroupKey(items[index - 1]) !== groupKey;
    const itemRow = { type: 'item', item } as const;
    return isFirstOfGroup ? [{ type: 'header', groupKey }, itemRow] : [itemRow];
  });
}
