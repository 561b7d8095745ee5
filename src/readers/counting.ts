export function countOf<Item>(items: Iterable<Item>, holds: (item: Item) => unknown): number {
  let count = 0;
  for (const item of items) if (holds(item)) count++;
  return count;
}

/** From 0 to 1, and 0 of nothing. */
export const shareOf = <Item>(items: readonly Item[], holds: (item: Item) => unknown): number =>
  countOf(items, holds) / (items.length || 1);

export function tally<Item>(items: Iterable<Item>): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

/** The first item with the highest score. */
export function bestOf<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined {
  let [best, highest]: [Item | undefined, number] = [undefined, -Infinity];
  for (const item of items) {
    const score = scoreOf(item);
    if (score > highest) [best, highest] = [item, score];
  }
  return best;
}

export const commonest = <Item>(items: Iterable<Item>): Item | undefined =>
  bestOf(tally(items), ([, count]) => count)?.[0];

/** The differences between neighbours. */
export const stepsOf = (values: readonly number[]): number[] =>
  values.slice(1).map((value, index) => value - (values[index] as number));
