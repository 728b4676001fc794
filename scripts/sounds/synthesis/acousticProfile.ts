import { z } from 'zod';
import {
  type Clip,
  convertMsToFrames,
  convertPowerToDb,
  getDurationMs,
} from '../signal/clip';
import { computeRamp } from '../signal/filters';
import { measureCrestDb, measureMedianLevelDb } from '../signal/measurements';
import {
  type BandLayout,
  computeSpectrum,
  getBandFrequency,
  getBandPosition,
  measureBandShares,
  filterSpectrum,
  renderSpectrum,
  type Spectrum,
} from '../signal/spectrum';
import {
  aggregateColumns,
  clampValue,
  computeEnergy,
  computeMean,
  computeMedian,
} from '../signal/statistics';

/** Centres from 100 Hz to 20 kHz. */
export const SPECTRUM_BANDS: BandLayout = {
  lowerEdgeHz: 88.4,
  bandsPerOctave: 3,
  bandCount: 24,
};
/** Centres at 177 Hz, 707 Hz, 2.8 kHz and 11.3 kHz. Each band has its own decay curve. */
const DECAY_BANDS: BandLayout = {
  lowerEdgeHz: 88.4,
  bandsPerOctave: 0.5,
  bandCount: 4,
};
export const RESONANCE_BANDS: BandLayout = {
  lowerEdgeHz: 300,
  bandsPerOctave: 12,
  bandCount: 66,
};
/** Boundaries of a decay curve's segments. The first is the start of the attack. */
export const DECAY_EDGES_MS = [
  0.5, 2, 3.5, 5, 7, 9, 12, 16, 22, 30, 42, 60, 90, 140,
];

const MAX_RESONANCE_COUNT = 5;
const MIN_RESONANCE_PROMINENCE_DB = 2;
const RESONANCE_NEIGHBOR_COUNT = 4;
const FLOOR_DB = -70;

export const acousticProfileSchema = z.object({
  durationMs: z.number().positive(),
  levelDb: z.number(),
  crestDb: z.number(),
  /** Each third-octave band's share of the energy. */
  spectrumDb: z.array(z.number()).length(SPECTRUM_BANDS.bandCount),
  /** Frequency in Hz and prominence in dB of the strongest narrow peaks. */
  resonances: z.array(z.tuple([z.number(), z.number()])),
  /** Per decay band, the power of each segment relative to the band's loudest segment. */
  decayDb: z.array(z.array(z.number())).length(DECAY_BANDS.bandCount),
});

/** Statistics of all presses, or all releases, of one bank. It holds no phase and no single keystroke. */
export type AcousticProfile = z.infer<typeof acousticProfileSchema>;

/** Returns the crossover gain of a decay band. The gains of all bands sum to 1 at every frequency. */
function getDecayBandGain(bandIndex: number, frequencyHz: number): number {
  const position = clampValue(
    getBandPosition(DECAY_BANDS, frequencyHz),
    0,
    DECAY_BANDS.bandCount - 1,
  );
  return 1 - computeRamp(Math.abs(position - bandIndex));
}

/** Returns the part of `spectrum` in one decay band, as `frameCount` frames. */
export function renderDecayBand(
  spectrum: Spectrum,
  bandIndex: number,
  frameCount: number,
): Clip {
  const bandSpectrum = filterSpectrum(spectrum, frequencyHz =>
    getDecayBandGain(bandIndex, frequencyHz),
  );
  return renderSpectrum(bandSpectrum, frameCount);
}

function roundLevelDb(levelDb: number): number {
  return Math.round(Math.max(FLOOR_DB, levelDb));
}

function measureMeanBandsDb(spectra: Spectrum[], layout: BandLayout): number[] {
  const shares = spectra.map(spectrum => measureBandShares(spectrum, layout));
  return aggregateColumns(shares, computeMean).map(convertPowerToDb);
}

function findResonances(spectra: Spectrum[]): AcousticProfile['resonances'] {
  const levelsDb = measureMeanBandsDb(spectra, RESONANCE_BANDS);
  const getNeighborhood = (bandIndex: number, radius: number): number[] =>
    levelsDb.slice(Math.max(0, bandIndex - radius), bandIndex + radius + 1);
  return levelsDb
    .map((levelDb, bandIndex) => ({
      frequencyHz: getBandFrequency(RESONANCE_BANDS, bandIndex),
      isLocalMaximum: levelDb === Math.max(...getNeighborhood(bandIndex, 1)),
      prominenceDb:
        levelDb -
        computeMean(getNeighborhood(bandIndex, RESONANCE_NEIGHBOR_COUNT)),
    }))
    .filter(
      peak =>
        peak.isLocalMaximum && peak.prominenceDb >= MIN_RESONANCE_PROMINENCE_DB,
    )
    .sort((left, right) => right.prominenceDb - left.prominenceDb)
    .slice(0, MAX_RESONANCE_COUNT)
    .map(peak => [Math.round(peak.frequencyHz), Math.round(peak.prominenceDb)]);
}

/** Returns each segment's power relative to the clip's energy. A segment past the clip's end gives 0. */
function measureSegmentPowers(
  { frames, sampleRate }: Clip,
  edgesMs: number[],
): number[] {
  const totalEnergy = computeEnergy(frames);
  const edgeIndices = edgesMs.map(edgeMs =>
    convertMsToFrames(edgeMs, sampleRate),
  );
  return edgeIndices.slice(1).map((endIndex, segmentIndex) => {
    const segment = frames.subarray(edgeIndices[segmentIndex], endIndex);
    return computeEnergy(segment) / Math.max(1, segment.length) / totalEnergy;
  });
}

/** Returns `decayDb` for the first `segmentCount` segments. */
export function measureDecayDb(
  clips: Clip[],
  segmentCount: number,
): number[][] {
  const edgesMs = DECAY_EDGES_MS.slice(0, segmentCount + 1);
  const analyses = clips.map(clip => ({
    spectrum: computeSpectrum(clip),
    frameCount: clip.frames.length,
  }));
  return Array.from({ length: DECAY_BANDS.bandCount }, (_, bandIndex) => {
    const powersByClip = analyses.map(({ spectrum, frameCount }) =>
      measureSegmentPowers(
        renderDecayBand(spectrum, bandIndex, frameCount),
        edgesMs,
      ),
    );
    // The median keeps what most keystrokes share, such as a second click, and drops stray noises.
    const powers = aggregateColumns(powersByClip, computeMedian);
    const maxPower = Math.max(...powers);
    return powers.map(power =>
      roundLevelDb(convertPowerToDb(power / maxPower)),
    );
  });
}

export function measureSpectrumDb(clips: Clip[]): number[] {
  return measureMeanBandsDb(clips.map(computeSpectrum), SPECTRUM_BANDS).map(
    roundLevelDb,
  );
}

export function measureAcousticProfile(clips: Clip[]): AcousticProfile {
  const durationMs = Math.round(computeMedian(clips.map(getDurationMs)));
  // Segments that reach past the median duration would mostly measure the fade-out.
  const segmentCount =
    DECAY_EDGES_MS.filter(edgeMs => edgeMs <= durationMs).length - 1;
  return {
    durationMs,
    levelDb: roundLevelDb(measureMedianLevelDb(clips)),
    crestDb: Math.round(computeMedian(clips.map(measureCrestDb))),
    spectrumDb: measureSpectrumDb(clips),
    resonances: findResonances(clips.map(computeSpectrum)),
    decayDb: measureDecayDb(clips, segmentCount),
  };
}
