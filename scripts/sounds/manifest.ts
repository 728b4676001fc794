import { z } from 'zod';
import { BANK_IDS, KEYBOARD_TYPES } from '../../src/domain/soundBank';
import manifestJson from './manifest.json';

const clipRangeSchema = z.object({
  path: z.string(),
  startMs: z.number().nonnegative(),
  durationMs: z.number().positive(),
});

const sourceSchema = z.object({
  repository: z.string(),
  commit: z.string().length(40),
  noticePaths: z.array(z.string()),
  sha256: z.record(z.string(), z.hash('sha256')),
});

const bankSchema = z.object({
  id: z.enum(BANK_IDS),
  keyboardType: z.enum(KEYBOARD_TYPES),
  switchName: z.string(),
  recordedHardware: z.string(),
  credit: z.object({
    source: z.url(),
    license: z.enum(['CC0', 'CC BY 3.0', 'CC BY 4.0']),
    author: z.string(),
  }),
  sourceId: z.string(),
  /** Removes rumble. Higher for a recording dominated by bass that a phone speaker cannot play. */
  highPassHz: z.number().positive().default(80),
  pressClips: z.array(clipRangeSchema).min(2),
  releaseClips: z.array(clipRangeSchema).min(2),
});

const manifestSchema = z.object({
  sources: z.record(z.string(), sourceSchema),
  banks: z.array(bankSchema),
});

export type ClipRange = z.infer<typeof clipRangeSchema>;
export type ManifestBank = z.infer<typeof bankSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST: Manifest = manifestSchema.parse(manifestJson);
