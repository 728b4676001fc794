import FFT from 'fft.js';
import type { Clip } from './clip';
import { computeEnergy, computeSum } from './statistics';

/** Bins from 0 Hz up to, but excluding, the Nyquist frequency. */
export interface Spectrum {
  /** Interleaved real and imaginary parts. */
  values: Float64Array;
  sampleRate: number;
}

/** Adjacent bands of equal width in octaves. */
export interface BandLayout {
  lowerEdgeHz: number;
  bandsPerOctave: number;
  bandCount: number;
}

const MIN_FFT_SIZE = 4096;
/** Zero padding that keeps a filter's ringing from wrapping around into the clip. */
const MIN_PADDING_LENGTH = 1024;

const fftsBySize = new Map<number, FFT>();

function getFft(size: number): FFT {
  const fft = fftsBySize.get(size) ?? new FFT(size);
  fftsBySize.set(size, fft);
  return fft;
}

export function computeSpectrum({ frames, sampleRate }: Clip): Spectrum {
  const size = Math.max(
    MIN_FFT_SIZE,
    2 ** Math.ceil(Math.log2(frames.length + MIN_PADDING_LENGTH)),
  );
  const input = new Float64Array(size);
  input.set(frames);
  const output = new Float64Array(2 * size);
  getFft(size).realTransform(output, input);
  return { values: output.subarray(0, size), sampleRate };
}

/** Scales each bin by `getGain(frequencyHz)` and removes the DC bin. */
export function filterSpectrum(
  { values, sampleRate }: Spectrum,
  getGain: (frequencyHz: number) => number,
): Spectrum {
  const filtered = new Float64Array(values.length);
  for (let bin = 1; bin < values.length / 2; bin++) {
    const gain = getGain((bin * sampleRate) / values.length);
    filtered[2 * bin] = (values[2 * bin] ?? 0) * gain;
    filtered[2 * bin + 1] = (values[2 * bin + 1] ?? 0) * gain;
  }
  return { values: filtered, sampleRate };
}

/** Returns the first `frameCount` frames of the inverse transform. */
export function renderSpectrum(
  { values, sampleRate }: Spectrum,
  frameCount: number,
): Clip {
  const size = values.length;
  const input = new Float64Array(2 * size);
  input.set(values);
  const fft = getFft(size);
  const output = new Float64Array(2 * size);
  fft.completeSpectrum(input);
  fft.inverseTransform(output, input);
  const frames = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    frames[index] = output[2 * index] ?? 0;
  }
  return { frames, sampleRate };
}

/** Returns the frequency at `position`, where band n spans positions n - 0.5 to n + 0.5. */
export function getBandFrequency(layout: BandLayout, position: number): number {
  return layout.lowerEdgeHz * 2 ** ((position + 0.5) / layout.bandsPerOctave);
}

/** The inverse of `getBandFrequency`. */
export function getBandPosition(
  layout: BandLayout,
  frequencyHz: number,
): number {
  return (
    Math.log2(frequencyHz / layout.lowerEdgeHz) * layout.bandsPerOctave - 0.5
  );
}

/** Returns each band's fraction of the energy in all bands of `layout`. */
export function measureBandShares(
  { values, sampleRate }: Spectrum,
  layout: BandLayout,
): number[] {
  const getValueIndex = (position: number): number =>
    2 *
    Math.round(
      (getBandFrequency(layout, position) * values.length) / sampleRate,
    );
  const energies = Array.from({ length: layout.bandCount }, (_, bandIndex) =>
    computeEnergy(
      values.subarray(
        getValueIndex(bandIndex - 0.5),
        getValueIndex(bandIndex + 0.5),
      ),
    ),
  );
  const totalEnergy = computeSum(energies);
  return energies.map(energy => energy / totalEnergy);
}
