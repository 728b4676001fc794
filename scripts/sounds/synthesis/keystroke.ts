import { drawUniform, type RandomSource } from '../../../src/domain/random';
import {
  applyGainDb,
  type Clip,
  convertDbToGain,
  convertMsToFrames,
  convertPowerToDb,
} from '../signal/clip';
import { computeRamp } from '../signal/filters';
import { measureLevelDb } from '../signal/measurements';
import {
  computeSpectrum,
  getBandPosition,
  measureBandShares,
  filterSpectrum,
  type Spectrum,
} from '../signal/spectrum';
import {
  clampValue,
  interpolateValues,
  subtractValues,
} from '../signal/statistics';
import {
  type AcousticProfile,
  renderDecayBand,
  RESONANCE_BANDS,
  SPECTRUM_BANDS,
} from './acousticProfile';
import { emphasizeImpact, renderEnvelope } from './envelopes';

const SAMPLE_RATE = 44_100;
const LOW_ROLL_OFF_HZ = 80;
const EQUALIZATION_PASS_COUNT = 2;
/** Distance from a resonance, in twelfths of an octave, at which its boost ends. */
const RESONANCE_RADIUS = 1.5;
const MAX_CORRECTION_DB = 9;

/** Largest random deviation of one keystroke from its profile. */
const VARIATION = {
  timeScale: 0.12,
  resonanceScale: 0.025,
  spectrumDb: 2,
  decayDb: 2,
  levelDb: 1.2,
};

function drawDeviation(random: RandomSource, limit: number): number {
  return drawUniform(random, -limit, limit);
}

/** Returns the profile of one keystroke: another key, struck with another force. */
function varyProfile(
  profile: AcousticProfile,
  random: RandomSource,
): AcousticProfile {
  const resonanceScale = 1 + drawDeviation(random, VARIATION.resonanceScale);
  const varyLevels = (levelsDb: number[], limitDb: number): number[] =>
    levelsDb.map(levelDb => levelDb + drawDeviation(random, limitDb));
  return {
    ...profile,
    levelDb: profile.levelDb + drawDeviation(random, VARIATION.levelDb),
    spectrumDb: varyLevels(profile.spectrumDb, VARIATION.spectrumDb),
    resonances: profile.resonances.map(([frequencyHz, prominenceDb]) => [
      frequencyHz * resonanceScale,
      prominenceDb,
    ]),
    decayDb: profile.decayDb.map(curveDb =>
      varyLevels(curveDb, VARIATION.decayDb),
    ),
  };
}

/** Returns the gain that turns white noise into noise with the given band levels and resonances. */
function getTimbreGain(
  bandsDb: number[],
  resonances: AcousticProfile['resonances'],
  frequencyHz: number,
): number {
  let gainDb = interpolateValues(
    bandsDb,
    getBandPosition(SPECTRUM_BANDS, frequencyHz),
  );
  for (const [resonanceHz, prominenceDb] of resonances) {
    const distanceInBands =
      Math.log2(frequencyHz / resonanceHz) * RESONANCE_BANDS.bandsPerOctave;
    gainDb +=
      prominenceDb *
      (1 - computeRamp(Math.abs(distanceInBands) / RESONANCE_RADIUS));
  }
  // A band's width is proportional to its frequency, so equal levels need a 1/f power density.
  const densityGain = 1 / Math.sqrt(frequencyHz);
  return (
    convertDbToGain(gainDb) *
    densityGain *
    computeRamp(frequencyHz / LOW_ROLL_OFF_HZ)
  );
}

/** Filters `noise` into the decay bands, and sums them under their envelopes. */
function mixDecayBands(
  noise: Spectrum,
  envelopes: Float32Array[],
  frameCount: number,
): Clip {
  const frames = new Float32Array(frameCount);
  envelopes.forEach((envelope, bandIndex) => {
    const carrier = renderDecayBand(noise, bandIndex, frameCount);
    for (let index = 0; index < frameCount; index++) {
      frames[index] =
        (frames[index] ?? 0) +
        (carrier.frames[index] ?? 0) * (envelope[index] ?? 0);
    }
  });
  return { frames, sampleRate: SAMPLE_RATE };
}

/** Returns one press or release: noise with the profile's spectrum and resonances, under its decay curves. */
export function synthesizeKeystroke(
  bankProfile: AcousticProfile,
  random: RandomSource,
): Clip {
  const profile = varyProfile(bankProfile, random);
  const timeScale = 1 + drawDeviation(random, VARIATION.timeScale);
  const frameCount = convertMsToFrames(
    profile.durationMs * timeScale,
    SAMPLE_RATE,
  );
  const envelopes = profile.decayDb.map(curveDb =>
    renderEnvelope(curveDb, frameCount, SAMPLE_RATE, timeScale),
  );
  const noise = computeSpectrum({
    frames: new Float32Array(frameCount).map(() => drawDeviation(random, 1)),
    sampleRate: SAMPLE_RATE,
  });
  const renderClip = (bandsDb: number[]): Clip =>
    mixDecayBands(
      filterSpectrum(noise, frequencyHz =>
        getTimbreGain(bandsDb, profile.resonances, frequencyHz),
      ),
      envelopes,
      frameCount,
    );

  // The envelopes and the particular noise shift the band levels, so each pass corrects the last one's error.
  let bandsDb = profile.spectrumDb;
  let clip = renderClip(bandsDb);
  for (let pass = 0; pass < EQUALIZATION_PASS_COUNT; pass++) {
    const actualDb = measureBandShares(
      computeSpectrum(clip),
      SPECTRUM_BANDS,
    ).map(convertPowerToDb);
    const correctionsDb = subtractValues(actualDb, profile.spectrumDb).map(
      errorDb => clampValue(errorDb, -MAX_CORRECTION_DB, MAX_CORRECTION_DB),
    );
    bandsDb = subtractValues(bandsDb, correctionsDb);
    clip = renderClip(bandsDb);
  }
  const emphasized = emphasizeImpact(clip, profile.crestDb);
  return applyGainDb(emphasized, profile.levelDb - measureLevelDb(emphasized));
}
