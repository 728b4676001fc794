import {
  type Clip,
  convertFramesToMs,
  convertGainToDb,
  convertMsToFrames,
} from './clip';
import { computeMedian } from './statistics';

const ONSET_PEAK_FRACTION = 0.1;
const LEVEL_WINDOW_MS = 50;

export function measurePeak(frames: Float32Array): number {
  return frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0);
}

export function measurePeakDb(clip: Clip): number {
  return convertGainToDb(measurePeak(clip.frames));
}

/** Returns the time to the first frame above 10% of the peak. */
export function measureOnsetMs({ frames, sampleRate }: Clip): number {
  const threshold = measurePeak(frames) * ONSET_PEAK_FRACTION;
  const onsetIndex = frames.findIndex(frame => Math.abs(frame) > threshold);
  return convertFramesToMs(onsetIndex, sampleRate);
}

/** Returns the RMS of the loudest 50 ms in dBFS. A shorter clip counts as padded with silence. */
export function measureLevelDb({ frames, sampleRate }: Clip): number {
  const windowLength = convertMsToFrames(LEVEL_WINDOW_MS, sampleRate);
  let windowEnergy = 0;
  let maxEnergy = 0;
  frames.forEach((frame, frameIndex) => {
    const expiredFrame =
      frameIndex < windowLength ? 0 : (frames[frameIndex - windowLength] ?? 0);
    windowEnergy += frame ** 2 - expiredFrame ** 2;
    maxEnergy = Math.max(maxEnergy, windowEnergy);
  });
  return convertGainToDb(Math.sqrt(maxEnergy / windowLength));
}

/** Returns the crest factor: the peak relative to the level. */
export function measureCrestDb(clip: Clip): number {
  return measurePeakDb(clip) - measureLevelDb(clip);
}

export function measureMedianLevelDb(clips: Clip[]): number {
  return computeMedian(clips.map(measureLevelDb));
}

/** Splits the clip into `pointCount` equal segments and returns the peak of each. */
export function measurePeakEnvelope(
  { frames }: Clip,
  pointCount: number,
): number[] {
  const segmentLength = frames.length / pointCount;
  return Array.from({ length: pointCount }, (_, pointIndex) =>
    measurePeak(
      frames.subarray(
        Math.round(pointIndex * segmentLength),
        Math.round((pointIndex + 1) * segmentLength),
      ),
    ),
  );
}
