/** The first item with the lowest score. Later scores only break ties in earlier ones. */
export function leastBy<Item>(
  items: readonly Item[],
  ...scores: ((item: Item) => number)[]
): Item | undefined {
  let leaders = items;
  for (const score of scores) {
    const values = leaders.map(score);
    const lowest = values.reduce((a, b) => Math.min(a, b), Infinity);
    leaders = leaders.filter((_, index) => values[index] === lowest);
  }
  return leaders[0];
}

export function nearestTo(target: number, values: readonly number[]): number | undefined {
  return leastBy(values, (value) => Math.abs(value - target));
}
