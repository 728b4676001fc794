import {
  type Clip,
  convertDbToGain,
  convertFramesToMs,
  mapFrames,
} from '../signal/clip';
import { computeRamp } from '../signal/filters';
import { measureCrestDb, measurePeak } from '../signal/measurements';
import { interpolateValues } from '../signal/statistics';
import { DECAY_EDGES_MS } from './acousticProfile';

const ATTACK_START_MS = 0.3;
const ATTACK_MS = 0.4;
/** Decay rate after the last measured segment. */
const TAIL_DB_PER_MS = -0.15;
const IMPACT_ATTACK_MS = 0.4;
const IMPACT_DECAY_MS = 2.5;
/** Emphasis also raises the level, so it is repeated until the crest factor converges. */
const EMPHASIS_PASS_COUNT = 3;

const SEGMENT_CENTERS_MS = DECAY_EDGES_MS.slice(1).map((_, segmentIndex) =>
  interpolateValues(DECAY_EDGES_MS, segmentIndex + 0.5),
);

function getDecayDbAt(curveDb: number[], timeMs: number): number {
  const lastIndex = curveDb.length - 1;
  const lastCenterMs = interpolateValues(SEGMENT_CENTERS_MS, lastIndex);
  if (timeMs >= lastCenterMs) {
    return (
      interpolateValues(curveDb, lastIndex) +
      (timeMs - lastCenterMs) * TAIL_DB_PER_MS
    );
  }
  const nextIndex = Math.max(
    1,
    SEGMENT_CENTERS_MS.findIndex(centerMs => centerMs > timeMs),
  );
  const startMs = interpolateValues(SEGMENT_CENTERS_MS, nextIndex - 1);
  const endMs = interpolateValues(SEGMENT_CENTERS_MS, nextIndex);
  return interpolateValues(
    curveDb,
    nextIndex - 1 + (timeMs - startMs) / (endMs - startMs),
  );
}

/** Returns the gain of each frame for a decay curve stretched by `timeScale`. */
export function renderEnvelope(
  curveDb: number[],
  frameCount: number,
  sampleRate: number,
  timeScale: number,
): Float32Array {
  return new Float32Array(frameCount).map((_, frameIndex) => {
    const timeMs = convertFramesToMs(frameIndex, sampleRate);
    const attackGain = computeRamp(
      Math.max(0, timeMs - ATTACK_START_MS) / ATTACK_MS,
    );
    return (
      attackGain * convertDbToGain(getDecayDbAt(curveDb, timeMs / timeScale))
    );
  });
}

function boostPeak(clip: Clip, boostDb: number): Clip {
  const peak = measurePeak(clip.frames);
  const peakIndex = clip.frames.findIndex(frame => Math.abs(frame) === peak);
  const extraGain = convertDbToGain(boostDb) - 1;
  return mapFrames(clip, (frame, frameIndex) => {
    const offsetMs = convertFramesToMs(frameIndex - peakIndex, clip.sampleRate);
    const progress =
      offsetMs < 0 ? -offsetMs / IMPACT_ATTACK_MS : offsetMs / IMPACT_DECAY_MS;
    return frame * (1 + extraGain * (1 - computeRamp(progress)));
  });
}

/**
 * Raises the clip's strongest impact until its crest factor approaches `crestDb`.
 * A decay curve is a median of keystrokes, which blurs impacts whose timing varies.
 */
export function emphasizeImpact(clip: Clip, crestDb: number): Clip {
  let emphasized = clip;
  for (let pass = 0; pass < EMPHASIS_PASS_COUNT; pass++) {
    emphasized = boostPeak(
      emphasized,
      Math.max(0, crestDb - measureCrestDb(emphasized)),
    );
  }
  return emphasized;
}
