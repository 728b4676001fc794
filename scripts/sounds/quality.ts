import { type BankAudio, KEY_DIRECTIONS } from './bankClips';
import { type Clip, convertDbToPower, convertPowerToDb } from './signal/clip';
import {
  measureLevelDb,
  measureMedianLevelDb,
  measureOnsetMs,
  measurePeak,
  measurePeakDb,
} from './signal/measurements';
import {
  computeEnergy,
  computeMean,
  computeMedian,
  computePercentile,
  computeSum,
  subtractValues,
} from './signal/statistics';
import {
  measureDecayDb,
  measureSpectrumDb,
  SPECTRUM_BANDS,
} from './synthesis/acousticProfile';
import { ACOUSTIC_TABLE } from './synthesis/acousticTable';

/** Frames at each end of a sample that are checked for a click. */
const EDGE_FRAME_COUNT = 2;

export interface QualityFigures {
  sampleCount: number;
  onsetMedianMs: number;
  onsetP95Ms: number;
  onsetMaxMs: number;
  bankLevelSpreadDb: number;
  minPressLevelDb: number;
  maxPeakDb: number;
  /** Smallest gap between a bank's quietest press and its loudest release. */
  minReleaseMarginDb: number;
  /** Largest amplitude at either end of a sample, with full scale at 1. */
  maxEdgeAmplitude: number;
  /** Highest correlation between two samples of a bank; 1 means the same waveform. */
  maxCorrelation: number;
  /** Errors against the acoustic table, over the presses and the releases of each bank. */
  meanOctaveErrorDb: number;
  maxOctaveErrorDb: number;
  meanDecayErrorDb: number;
  maxDecayErrorDb: number;
}

function measureEdgeAmplitude({ frames }: Clip): number {
  return Math.max(
    measurePeak(frames.subarray(0, EDGE_FRAME_COUNT)),
    measurePeak(frames.subarray(-EDGE_FRAME_COUNT)),
  );
}

function measureCorrelation(left: Clip, right: Clip): number {
  const dotProduct = left.frames.reduce(
    (sum, frame, index) => sum + frame * (right.frames[index] ?? 0),
    0,
  );
  return (
    dotProduct /
    Math.sqrt(computeEnergy(left.frames) * computeEnergy(right.frames))
  );
}

function measurePairCorrelations({ clips }: BankAudio): number[] {
  const samples = [...clips.press, ...clips.release];
  return samples.flatMap((left, index) =>
    samples.slice(index + 1).map(right => measureCorrelation(left, right)),
  );
}

function measureReleaseMarginDb({ clips }: BankAudio): number {
  return (
    Math.min(...clips.press.map(measureLevelDb)) -
    Math.max(...clips.release.map(measureLevelDb))
  );
}

function sumOctaveBandsDb(spectrumDb: number[]): number[] {
  const { bandCount, bandsPerOctave } = SPECTRUM_BANDS;
  const powers = spectrumDb.map(convertDbToPower);
  return Array.from({ length: bandCount / bandsPerOctave }, (_, octave) =>
    convertPowerToDb(
      computeSum(
        powers.slice(octave * bandsPerOctave, (octave + 1) * bandsPerOctave),
      ),
    ),
  );
}

function computeMeanError(actual: number[], expected: number[]): number {
  return computeMean(subtractValues(actual, expected).map(Math.abs));
}

function measureProfileErrors({
  bank,
  clips,
}: BankAudio): { octaveDb: number; decayDb: number }[] {
  return KEY_DIRECTIONS.map(direction => {
    const { spectrumDb, decayDb } = ACOUSTIC_TABLE[bank.id][direction];
    const segmentCount = decayDb.flat().length / decayDb.length;
    return {
      octaveDb: computeMeanError(
        sumOctaveBandsDb(measureSpectrumDb(clips[direction])),
        sumOctaveBandsDb(spectrumDb),
      ),
      decayDb: computeMeanError(
        measureDecayDb(clips[direction], segmentCount).flat(),
        decayDb.flat(),
      ),
    };
  });
}

export function measureQuality(banks: BankAudio[]): QualityFigures {
  const presses = banks.flatMap(({ clips }) => clips.press);
  const samples = [...presses, ...banks.flatMap(({ clips }) => clips.release)];
  const onsetsMs = samples.map(measureOnsetMs);
  const bankLevelsDb = banks.map(({ clips }) =>
    measureMedianLevelDb(clips.press),
  );
  const profileErrors = banks.flatMap(measureProfileErrors);
  const octaveErrorsDb = profileErrors.map(error => error.octaveDb);
  const decayErrorsDb = profileErrors.map(error => error.decayDb);
  return {
    sampleCount: samples.length,
    onsetMedianMs: computeMedian(onsetsMs),
    onsetP95Ms: computePercentile(onsetsMs, 95),
    onsetMaxMs: Math.max(...onsetsMs),
    bankLevelSpreadDb: Math.max(...bankLevelsDb) - Math.min(...bankLevelsDb),
    minPressLevelDb: Math.min(...presses.map(measureLevelDb)),
    maxPeakDb: Math.max(...samples.map(measurePeakDb)),
    minReleaseMarginDb: Math.min(...banks.map(measureReleaseMarginDb)),
    maxEdgeAmplitude: Math.max(...samples.map(measureEdgeAmplitude)),
    maxCorrelation: Math.max(...banks.flatMap(measurePairCorrelations)),
    meanOctaveErrorDb: computeMean(octaveErrorsDb),
    maxOctaveErrorDb: Math.max(...octaveErrorsDb),
    meanDecayErrorDb: computeMean(decayErrorsDb),
    maxDecayErrorDb: Math.max(...decayErrorsDb),
  };
}
