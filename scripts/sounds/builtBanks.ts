import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { KeyDirection } from '../../src/domain/soundBank';
import type { BankAudio } from './bankClips';
import { MANIFEST } from './manifest';
import type { Clip } from './signal/clip';
import { decodeWav } from './wav';

/** Reads the samples that a build wrote to `outputDirectory`. */
export function readBuiltBanks(outputDirectory: string): BankAudio[] {
  const fileNames = readdirSync(outputDirectory).sort();
  return MANIFEST.banks.map(bank => {
    const readClips = (direction: KeyDirection): Clip[] =>
      fileNames
        .filter(fileName => fileName.startsWith(`${bank.id}_${direction}_`))
        .map(fileName =>
          decodeWav(readFileSync(path.join(outputDirectory, fileName))),
        );
    return {
      bank,
      clips: { press: readClips('press'), release: readClips('release') },
    };
  });
}
