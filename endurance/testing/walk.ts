import type { RandomSource } from '../../src/domain/random';
import type { Device } from './device';
import type { createTapModel } from './tapModel';

export interface Walk {
  device: Device;
  random: RandomSource;
  tapModel: ReturnType<typeof createTapModel>;
  /** Appends to the log that a failure prints. Call it before acting. */
  logAction(description: string): void;
}

/** Does nothing, and logs nothing, when the screen has no element for it. */
export type Action = (walk: Walk) => Promise<void>;
