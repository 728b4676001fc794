import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniform number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createSeededRandom(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Adjacent seeds, such as consecutive dates, give correlated first outputs without a jump.
  generator.jump();
  return () => uniformFloat64(generator);
}

export function drawUniform(
  random: RandomSource,
  min: number,
  max: number,
): number {
  return min + random() * (max - min);
}

/** Returns an integer in [0, count). */
export function drawIndex(random: RandomSource, count: number): number {
  return Math.floor(random() * count);
}

/** Returns an integer in [0, count) other than `excludedIndex`, unless `count` is 1. */
export function drawOtherIndex(
  random: RandomSource,
  count: number,
  excludedIndex: number | null,
): number {
  if (excludedIndex === null || count === 1) {
    return drawIndex(random, count);
  }
  return (excludedIndex + 1 + drawIndex(random, count - 1)) % count;
}

export function drawItem<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item {
  const item = items[drawIndex(random, items.length)];
  if (item === undefined) {
    throw new RangeError('drawItem: items is empty');
  }
  return item;
}

export function shuffleItems<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/** Returns an id for a local record. It is unique on the device and is not a secret. */
export function createLocalId(random: RandomSource, createdAt: Date): string {
  const suffix = drawIndex(random, 36 ** 8).toString(36);
  return `${createdAt.getTime().toString(36)}_${suffix}`;
}
