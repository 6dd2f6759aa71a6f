export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    getOrCreate(groups, getKey(item), () => []).push(item);
  }
  return groups;
}

export function addCount<Key>(counts: Map<Key, number>, key: Key, amount = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the items in descending order of score; equal items keep their order. */
export function rankBy<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item[] {
  return [...items]
    .map(item => ({ item, score: getScore(item) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

export function listUnique<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export function sum(values: number[]): number {
  return sumBy(values, value => value);
}
