/** Native release builds run this, so that synthesised sounds never ship. */
import { findRecordingsDirectory, OUTPUT_DIRECTORY } from './directories';
import { runCommand } from './runCommand';
import { updateSounds } from './updateSounds';

runCommand(async () => {
  const recordingsDirectory = findRecordingsDirectory();
  await updateSounds(recordingsDirectory, OUTPUT_DIRECTORY);
  if (recordingsDirectory === null) {
    // Xcode lists output lines that start with "error:" as build errors.
    throw new Error(
      'error: A release build requires the recorded sounds, but assets/sounds is synthesised. Run `npm run sounds:download`, then build again.',
    );
  }
});
