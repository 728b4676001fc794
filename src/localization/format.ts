const countFormat = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns, for example, "1 key" or "1,200 taps". */
export function formatQuantity(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

/** The caption beside a count that is shown on its own. */
export function formatTapsTodayUnit(taps: number): string {
  return taps === 1 ? 'tap today' : 'taps today';
}

export function formatTapsToday(taps: number): string {
  return `${formatCount(taps)} ${formatTapsTodayUnit(taps)}`;
}
