/** Measures the recordings, as the build masters them, and rewrites synthesis/acousticTable.json. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';
import { findRecordingsDirectory } from './directories';
import { MANIFEST } from './manifest';
import { masterBank } from './mastering';
import { readRecordedBanks } from './recordedBanks';
import { runCommand } from './runCommand';
import { measureAcousticProfile } from './synthesis/acousticProfile';

const TABLE_PATH = path.join(__dirname, 'synthesis/acousticTable.json');

runCommand(async () => {
  const recordingsDirectory = findRecordingsDirectory();
  if (recordingsDirectory === null) {
    throw new Error(
      'The acoustic table is measured from the recordings. Run `npm run sounds:download` first.',
    );
  }
  const banks = await readRecordedBanks(MANIFEST, recordingsDirectory);
  const entries = banks.map(({ bank, clips }) => {
    const { press, release } = masterBank(clips);
    return [
      bank.id,
      {
        press: measureAcousticProfile(press),
        release: measureAcousticProfile(release),
      },
    ];
  });
  const json = JSON.stringify(Object.fromEntries(entries));
  writeFileSync(TABLE_PATH, await format(json, { parser: 'json' }));
  console.log(`Wrote ${TABLE_PATH}.`);
});
