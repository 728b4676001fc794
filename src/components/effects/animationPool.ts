import { useEffect, useMemo } from 'react';
import {
  Easing,
  makeMutable,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** One reusable run of an animation. Its views stay mounted between runs. */
export interface AnimationSlot<Parameters> {
  /** Linear in time, from 0 to 1. An idle slot is at 1. */
  progress: SharedValue<number>;
  parameters: SharedValue<Parameters>;
}

export interface AnimationPool<Parameters> {
  slots: AnimationSlot<Parameters>[];
  durationMs: number;
  isEnabled: boolean;
}

interface AnimationPoolOptions<Parameters> {
  slotCount: number;
  durationMs: number;
  /** When false, running slots stop and no slot starts. */
  isEnabled: boolean;
  /** The parameters of a slot that has never run. Must be referentially stable. */
  initialParameters: Parameters;
}

/** From this progress on, an animation has faded enough to be restarted unnoticed. */
const REUSABLE_PROGRESS = 0.8;

export function useAnimationPool<Parameters>({
  slotCount,
  durationMs,
  isEnabled,
  initialParameters,
}: AnimationPoolOptions<Parameters>): AnimationPool<Parameters> {
  const slots = useMemo(
    () =>
      Array.from({ length: slotCount }, () => ({
        progress: makeMutable(1),
        parameters: makeMutable(initialParameters),
      })),
    [slotCount, initialParameters],
  );
  // Assigning a number cancels the running animation.
  useEffect(
    () => () => slots.forEach(({ progress }) => progress.set(1)),
    [slots, isEnabled],
  );
  return useMemo(
    () => ({ slots, durationMs, isEnabled }),
    [slots, durationMs, isEnabled],
  );
}

/** A linear animation to 1. Callers apply reduced motion, because Reanimated reads it only at launch. */
export function createProgressAnimation(durationMs: number): number {
  'worklet';
  return withTiming(1, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

/** Starts an idle slot or, if none is idle, restarts the oldest. */
export function startAnimation<Parameters>(
  { slots, durationMs, isEnabled }: AnimationPool<Parameters>,
  parameters: Parameters,
): void {
  'worklet';
  if (!isEnabled) {
    return;
  }
  const oldestSlot = slots.reduce((oldest, slot) =>
    slot.progress.get() > oldest.progress.get() ? slot : oldest,
  );
  oldestSlot.parameters.set(parameters);
  oldestSlot.progress.set(0);
  oldestSlot.progress.set(createProgressAnimation(durationMs));
}

/** Time since the latest start, at most `durationMs`. */
export function getLatestElapsedMs<Parameters>({
  slots,
  durationMs,
}: AnimationPool<Parameters>): number {
  'worklet';
  return Math.min(...slots.map(({ progress }) => progress.get())) * durationMs;
}

/**
 * Whether another animation can start without cutting a visible one short.
 * Once half of the slots run, starts are spaced `REUSABLE_PROGRESS / slotCount`
 * apart, so fast input gives an even stream instead of clusters and gaps.
 */
export function hasCapacity<Parameters>({
  slots,
}: AnimationPool<Parameters>): boolean {
  'worklet';
  const progresses = slots.map(({ progress }) => progress.get());
  const runningCount = progresses.filter(progress => progress < 1).length;
  return (
    runningCount < slots.length / 2 ||
    (Math.min(...progresses) >= REUSABLE_PROGRESS / slots.length &&
      Math.max(...progresses) >= REUSABLE_PROGRESS)
  );
}
