export function sumAmounts(items: { amountOre: number }[]): number {
  return items.reduce((totalOre, { amountOre }) => totalOre + amountOre, 0);
}

/** Returns the first of `items`, the last one reduced so that they total at most `maxTotalOre`. */
export function takeAmounts<Item extends { amountOre: number }>(
  items: Item[],
  maxTotalOre: number,
): Item[] {
  let remainingOre = maxTotalOre;
  return items.flatMap((item) => {
    const amountOre = Math.min(item.amountOre, remainingOre);
    remainingOre -= amountOre;
    return amountOre > 0 ? [{ ...item, amountOre }] : [];
  });
}
