import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/sounds');

/** Returns the directory that `sounds:download` fills. */
export function getDownloadDirectory(
  environment: Partial<NodeJS.ProcessEnv> = process.env,
  projectDirectory: string = PROJECT_DIRECTORY,
): string {
  return path.resolve(
    projectDirectory,
    environment.RECORDINGS_DIRECTORY || 'recordings',
  );
}

/**
 * Returns the recordings directory, or null if the checkout has none.
 * `RECORDINGS_DIRECTORY` is returned even if it does not exist, so that a wrong value fails the build.
 */
export function findRecordingsDirectory(
  environment: Partial<NodeJS.ProcessEnv> = process.env,
  projectDirectory: string = PROJECT_DIRECTORY,
): string | null {
  const downloadDirectory = getDownloadDirectory(environment, projectDirectory);
  if (environment.RECORDINGS_DIRECTORY) {
    return downloadDirectory;
  }
  const siblingDirectory = path.resolve(
    projectDirectory,
    '../shared/recordings',
  );
  return [downloadDirectory, siblingDirectory].find(existsSync) ?? null;
}
