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

/** Returns the sum of the squares. */
export function computeEnergy(values: Float32Array | Float64Array): number {
  let energy = 0;
  for (const value of values) {
    energy += value * value;
  }
  return energy;
}

/** Applies `aggregate` to each column of the equally long `rows`. */
export function aggregateColumns(
  rows: readonly number[][],
  aggregate: (column: number[]) => number,
): number[] {
  const [firstRow = []] = rows;
  return firstRow.map((_, columnIndex) =>
    aggregate(rows.map(row => row[columnIndex] ?? NaN)),
  );
}

export function subtractValues(
  minuends: readonly number[],
  subtrahends: readonly number[],
): number[] {
  return minuends.map((value, index) => value - (subtrahends[index] ?? NaN));
}

/** Interpolates linearly at a fractional index, holding the first and last values beyond the ends. */
export function interpolateValues(
  values: readonly number[],
  position: number,
): number {
  const clampedPosition = clampValue(position, 0, values.length - 1);
  const lowerIndex = Math.floor(clampedPosition);
  const lowerValue = values[lowerIndex] ?? NaN;
  const upperValue = values[Math.ceil(clampedPosition)] ?? NaN;
  return (
    lowerValue + (upperValue - lowerValue) * (clampedPosition - lowerIndex)
  );
}
