// Tests that import this file need `@jest-environment ./testing/audioEnvironment.js`.
import { readFile } from 'node:fs/promises';
import { createFakeAudio } from '../../../dev/fakes/audio';

export const SAMPLE_RATE = 48_000;

/**
 * Returns an audio service that decodes the built WAV files and renders through a real
 * Web Audio implementation. `render()` resolves to the left and right channels.
 */
export function createOfflineAudio(durationSeconds, sampleRate = SAMPLE_RATE) {
  const frameCount = durationSeconds * sampleRate;
  const offline = new OfflineAudioContext(2, frameCount, sampleRate);
  const context = {
    state: 'running',
    currentTime: 0,
    sampleRate,
    destination: offline.destination,
    createBuffer: (...shape) => offline.createBuffer(...shape),
    createBufferSource: () => offline.createBufferSource(),
    createGain: () => offline.createGain(),
    createStereoPanner: () => offline.createStereoPanner(),
    createWaveShaper: () => offline.createWaveShaper(),
  };
  return {
    ...createFakeAudio(),
    context,
    offlineContext: offline,
    decodeAsset: async filePath =>
      offline.decodeAudioData(new Uint8Array(await readFile(filePath)).buffer),
    render: async () => {
      const output = await offline.startRendering();
      return [0, 1].map(index => output.getChannelData(index).slice());
    },
  };
}

export function measurePeak(pcm) {
  return pcm.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function measureRms(pcm) {
  return Math.sqrt(
    pcm.reduce((sum, value) => sum + value ** 2, 0) / pcm.length,
  );
}

export function slicePcm(pcm, fromSeconds, toSeconds) {
  return pcm.subarray(
    Math.round(fromSeconds * SAMPLE_RATE),
    Math.round(toSeconds * SAMPLE_RATE),
  );
}
