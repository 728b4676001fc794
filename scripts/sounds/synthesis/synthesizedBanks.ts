import { createSeededRandom } from '../../../src/domain/random';
import type { KeyDirection } from '../../../src/domain/soundBank';
import type { BankAudio } from '../bankClips';
import type { Manifest } from '../manifest';
import type { Clip } from '../signal/clip';
import { ACOUSTIC_TABLE } from './acousticTable';
import { synthesizeKeystroke } from './keystroke';

const SAMPLE_COUNTS: Record<KeyDirection, number> = { press: 7, release: 6 };

/** Returns clips for every bank of `manifest`. The noise is seeded, so builds are reproducible. */
export function synthesizeBanks(manifest: Manifest): BankAudio[] {
  return manifest.banks.map((bank, bankIndex) => {
    const random = createSeededRandom(bankIndex);
    const synthesizeClips = (direction: KeyDirection): Clip[] =>
      Array.from({ length: SAMPLE_COUNTS[direction] }, () =>
        synthesizeKeystroke(ACOUSTIC_TABLE[bank.id][direction], random),
      );
    return {
      bank,
      clips: {
        press: synthesizeClips('press'),
        release: synthesizeClips('release'),
      },
    };
  });
}
