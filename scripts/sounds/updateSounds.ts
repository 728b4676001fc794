import { isBuildCurrent, markBuildCurrent } from './buildCache';

/** Builds the sounds unless `outputDirectory` is current. A null `recordingsDirectory` selects synthesis. */
export async function updateSounds(
  recordingsDirectory: string | null,
  outputDirectory: string,
): Promise<void> {
  if (isBuildCurrent(recordingsDirectory, outputDirectory)) {
    return;
  }
  // Imported on demand: a skipped build must not pay for loading the decoders.
  const { writeSounds } = await import('./pipeline');
  const sampleCount = await writeSounds(recordingsDirectory, outputDirectory);
  markBuildCurrent(recordingsDirectory, outputDirectory);
  console.log(
    recordingsDirectory === null
      ? `Synthesised ${sampleCount} samples. Run \`npm run sounds:download\` for the real recordings.`
      : `Built ${sampleCount} samples from the recordings in ${recordingsDirectory}.`,
  );
}
