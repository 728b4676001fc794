import type { BankClips } from './bankClips';
import {
  applyGainDb,
  type Clip,
  getDurationMs,
  sliceClip,
} from './signal/clip';
import { applyFades } from './signal/filters';
import { limitPeaks } from './signal/limiter';
import {
  measureCrestDb,
  measureLevelDb,
  measureMedianLevelDb,
  measureOnsetMs,
} from './signal/measurements';
import { clampValue } from './signal/statistics';

const LEAD_IN_MS = 0.8;
const FADE_IN_MS = 0.5;
const MAX_FADE_OUT_MS = 20;
const MAX_FADE_OUT_FRACTION = 0.3;

const PRESS_LEVEL_DB = -22;
const PRESS_CEILING_DB = -1.2;
const RELEASE_CEILING_DB = -3;
/** Range of a release's level relative to its bank's median press. */
const RELEASE_OFFSET_DB = { min: -12, max: -4.5 };
/** Level difference that a sample may keep from the median of its direction. */
const MAX_VARIATION_DB = 1.5;
/** Limiting lowers the level, so gain and limiting are repeated until the level converges. */
const MAX_LEVELING_PASS_COUNT = 20;
const LEVEL_TOLERANCE_DB = 0.02;

function trimAndFade(clip: Clip): Clip {
  const trimmed = sliceClip(
    clip,
    Math.max(0, measureOnsetMs(clip) - LEAD_IN_MS),
  );
  const fadeOutMs = Math.min(
    MAX_FADE_OUT_MS,
    getDurationMs(trimmed) * MAX_FADE_OUT_FRACTION,
  );
  return applyFades(trimmed, FADE_IN_MS, fadeOutMs);
}

function levelClip(clip: Clip, levelDb: number, ceilingDb: number): Clip {
  let gainDb = 0;
  let leveled = clip;
  for (let pass = 0; pass < MAX_LEVELING_PASS_COUNT; pass++) {
    gainDb += levelDb - measureLevelDb(leveled);
    leveled = limitPeaks(applyGainDb(clip, gainDb), ceilingDb);
    if (levelDb - measureLevelDb(leveled) < LEVEL_TOLERANCE_DB) {
      break;
    }
  }
  return leveled;
}

function levelClips(clips: Clip[], levelDb: number, ceilingDb: number): Clip[] {
  const medianLevelDb = measureMedianLevelDb(clips);
  return clips.map(clip => {
    // A clip with a high crest factor is turned down first; the limiter removes only the remaining excess.
    const headroomDb = ceilingDb - measureCrestDb(clip) - levelDb;
    const variationDb = clampValue(
      Math.min(measureLevelDb(clip) - medianLevelDb, headroomDb),
      -MAX_VARIATION_DB,
      MAX_VARIATION_DB,
    );
    return levelClip(clip, levelDb + variationDb, ceilingDb);
  });
}

/** Trims, fades and levels a bank's clips, whether recorded or synthesised. */
export function masterBank(clips: BankClips): BankClips {
  const presses = clips.press.map(trimAndFade);
  const releases = clips.release.map(trimAndFade);
  const releaseOffsetDb = clampValue(
    measureMedianLevelDb(releases) - measureMedianLevelDb(presses),
    RELEASE_OFFSET_DB.min,
    RELEASE_OFFSET_DB.max,
  );
  return {
    press: levelClips(presses, PRESS_LEVEL_DB, PRESS_CEILING_DB),
    release: levelClips(
      releases,
      PRESS_LEVEL_DB + releaseOffsetDb,
      RELEASE_CEILING_DB,
    ),
  };
}
