export function computeSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the nearest-rank percentile; `percentile` is in (0, 100]. */
export function computePercentile(
  values: readonly number[],
  percentile: number,
): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const value = sortedValues[Math.ceil((percentile / 100) * values.length) - 1];
  if (value === undefined) {
    throw new RangeError(
      `No percentile ${percentile} of ${values.length} values`,
    );
  }
  return value;
}

export function computeMedian(values: readonly number[]): number {
  return computePercentile(values, 50);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
