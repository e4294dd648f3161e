/** Null for no values. */
export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Null for no values. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
