import { WaveFile } from 'wavefile';
import { z } from 'zod';
import type { Clip } from './signal/clip';

const PCM16_FULL_SCALE = 32768;

const monoPcm16FormatSchema = z.object({
  numChannels: z.literal(1),
  bitsPerSample: z.literal(16),
  sampleRate: z.number(),
});

/** Decodes a mono PCM16 WAV file. */
export function decodeWav(bytes: Uint8Array): Clip {
  const file = new WaveFile(bytes);
  const { sampleRate } = monoPcm16FormatSchema.parse(file.fmt);
  const frames = new Float32Array(file.getSamples());
  return { frames: frames.map(frame => frame / PCM16_FULL_SCALE), sampleRate };
}

/** Encodes a mono PCM16 WAV file. */
export function encodeWav({ frames, sampleRate }: Clip): Uint8Array {
  const file = new WaveFile();
  const integerFrames = frames.map(frame =>
    Math.round(frame * PCM16_FULL_SCALE),
  );
  file.fromScratch(1, sampleRate, '16', integerFrames);
  return file.toBuffer();
}
