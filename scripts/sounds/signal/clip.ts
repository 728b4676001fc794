/** Mono audio with full scale at ±1. */
export interface Clip {
  frames: Float32Array;
  sampleRate: number;
}

export function convertMsToFrames(ms: number, sampleRate: number): number {
  return Math.round((ms * sampleRate) / 1000);
}

export function convertFramesToMs(
  frameCount: number,
  sampleRate: number,
): number {
  return (frameCount * 1000) / sampleRate;
}

export function convertDbToGain(db: number): number {
  return Math.exp((db / 20) * Math.LN10);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertDbToPower(db: number): number {
  return 10 ** (db / 10);
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function getDurationMs(clip: Clip): number {
  return convertFramesToMs(clip.frames.length, clip.sampleRate);
}

export function sliceClip(clip: Clip, startMs: number, endMs?: number): Clip {
  const { frames, sampleRate } = clip;
  return {
    frames: frames.slice(
      convertMsToFrames(startMs, sampleRate),
      endMs === undefined ? undefined : convertMsToFrames(endMs, sampleRate),
    ),
    sampleRate,
  };
}

export function mapFrames(
  clip: Clip,
  mapFrame: (frame: number, frameIndex: number) => number,
): Clip {
  return { frames: clip.frames.map(mapFrame), sampleRate: clip.sampleRate };
}

export function applyGainDb(clip: Clip, gainDb: number): Clip {
  const gain = convertDbToGain(gainDb);
  return mapFrames(clip, frame => frame * gain);
}
