import { sum } from '@/core/numbers';

export function meanOf(values: number[]): number {
  return sum(values) / values.length;
}

/** Splits a sorted list wherever an item does not follow on from the one before. */
export function unbroken<Item>(
  items: Item[],
  followsOn: (before: Item, after: Item) => boolean,
): Item[][] {
  const stretches: Item[][] = [];
  for (const item of items) {
    const stretch = stretches.at(-1) ?? [];
    const before = stretch.at(-1);
    if (before !== undefined && followsOn(before, item)) stretch.push(item);
    else stretches.push([item]);
  }
  return stretches;
}

export function groupedBy<Item, Key>(
  items: Item[],
  keyOf: (item: Item, index: number) => Key,
): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const [index, item] of items.entries()) {
    const key = keyOf(item, index);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}
