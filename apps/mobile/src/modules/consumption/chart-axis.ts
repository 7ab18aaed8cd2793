/** Multiples of a power of ten whose halves are also round. */
const AXIS_STEPS = [1, 1.2, 1.6, 2, 3, 4, 6, 8];
const OUTLIER_FACTOR = 5;

/** Returns a round maximum. It is below a single outlier, which would flatten the other bars. */
export function getAxisMaximum(values: number[]): number {
  const sortedValues = [...values];
  sortedValues.sort((first, second) => second - first);
  const [largest = 0, secondLargest = 0] = sortedValues;
  const hasOutlier = secondLargest > 0 && largest > OUTLIER_FACTOR * secondLargest;
  const topValue = Math.max(1, hasOutlier ? 2 * secondLargest : largest);
  const magnitude = 10 ** Math.floor(Math.log10(topValue));
  return magnitude * (AXIS_STEPS.find((step) => step * magnitude >= topValue) ?? 10);
}
