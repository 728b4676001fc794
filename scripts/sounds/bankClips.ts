import type { KeyDirection } from '../../src/domain/soundBank';
import type { ManifestBank } from './manifest';
import type { Clip } from './signal/clip';

export const KEY_DIRECTIONS: readonly KeyDirection[] = ['press', 'release'];

export type BankClips = Record<KeyDirection, Clip[]>;

export interface BankAudio {
  bank: ManifestBank;
  clips: BankClips;
}
