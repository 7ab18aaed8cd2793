/** Returns `1 234,5` in both languages, which is the style of `formatAmount`. */
export function formatNumber(value: number, maximumFractionDigits = 8): string {
  return value.toLocaleString('sv-SE', { maximumFractionDigits });
}
