import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type BankAudio, KEY_DIRECTIONS } from './bankClips';
import { MANIFEST } from './manifest';
import { masterBank } from './mastering';
import { readRecordedBanks } from './recordedBanks';
import { formatSampleFileName, renderSoundIndex } from './soundIndex';
import { synthesizeBanks } from './synthesis/synthesizedBanks';
import { encodeWav } from './wav';

const SAMPLE_FILE_PATTERN = /_(press|release)_\d+\.wav$/;

function encodeSamples(banks: BankAudio[]): Map<string, Uint8Array> {
  return new Map(
    banks.flatMap(({ bank, clips }) =>
      KEY_DIRECTIONS.flatMap(direction =>
        clips[direction].map((clip, sampleIndex) => [
          formatSampleFileName(bank.id, direction, sampleIndex),
          encodeWav(clip),
        ]),
      ),
    ),
  );
}

/** Writes the samples and their index to `outputDirectory`, and returns the sample count. */
export async function writeSounds(
  recordingsDirectory: string | null,
  outputDirectory: string,
): Promise<number> {
  const sourceBanks =
    recordingsDirectory === null
      ? synthesizeBanks(MANIFEST)
      : await readRecordedBanks(MANIFEST, recordingsDirectory);
  const banks = sourceBanks.map(({ bank, clips }) => ({
    bank,
    clips: masterBank(clips),
  }));
  const samplesByFileName = encodeSamples(banks);

  mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of readdirSync(outputDirectory)) {
    if (
      SAMPLE_FILE_PATTERN.test(fileName) &&
      !samplesByFileName.has(fileName)
    ) {
      rmSync(path.join(outputDirectory, fileName));
    }
  }
  for (const [fileName, bytes] of samplesByFileName) {
    writeFileSync(path.join(outputDirectory, fileName), bytes);
  }
  writeFileSync(
    path.join(outputDirectory, 'index.ts'),
    renderSoundIndex(
      banks,
      recordingsDirectory === null ? 'synthesised' : 'recorded',
    ),
  );
  return samplesByFileName.size;
}
