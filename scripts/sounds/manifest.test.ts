import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BANK_IDS } from '../../src/domain/soundBank';
import { PROJECT_DIRECTORY } from './directories';
import { MANIFEST } from './manifest';
import { listRecordingFiles } from './recordingFiles';

it('lists every bank once', () => {
  expect(MANIFEST.banks.map(bank => bank.id)).toEqual(BANK_IDS);
});

it('has a checksum for exactly the files that clips use', () => {
  const usedPaths = MANIFEST.banks.flatMap(bank =>
    [...bank.pressClips, ...bank.releaseClips].map(
      clip => `${bank.sourceId}/${clip.path}`,
    ),
  );
  const verifiedPaths = listRecordingFiles(MANIFEST.sources).map(
    file => file.localPath,
  );
  expect(new Set(usedPaths)).toEqual(new Set(verifiedPaths));
});

it('has each credit in docs/sounds.md', () => {
  const lines = readFileSync(
    path.join(PROJECT_DIRECTORY, 'docs/sounds.md'),
    'utf8',
  ).split('\n');
  const uncreditedBanks = MANIFEST.banks.filter(
    ({ switchName, credit }) =>
      !lines.some(line =>
        [switchName, ...Object.values(credit)].every(text =>
          line.includes(text),
        ),
      ),
  );
  expect(uncreditedBanks.map(bank => bank.id)).toEqual([]);
});
