import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './directories';
import manifestJson from './manifest.json';
import { computeSha256, listRecordingFiles } from './recordingFiles';

const STAMP_FILE_NAME = 'build.stamp';
/** Inputs of the build outside this directory. */
const EXTERNAL_INPUTS = ['src/domain/random.ts', 'src/domain/soundBank.ts'];

function hashPipelineSources(): string[] {
  const ownInputs = readdirSync(__dirname, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => /(?<!\.test)\.(ts|json)$/.test(name))
    .sort()
    .map(name => path.join(__dirname, name));
  const externalInputs = EXTERNAL_INPUTS.map(name =>
    path.join(PROJECT_DIRECTORY, name),
  );
  return [...ownInputs, ...externalInputs].map(filePath =>
    computeSha256(readFileSync(filePath)),
  );
}

function describeFile(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  return `${filePath} ${stats?.size} ${stats?.mtimeMs}`;
}

/** Hashes the pipeline's sources, and the size and modification time of each recording and output file. */
function computeFingerprint(
  recordingsDirectory: string | null,
  outputDirectory: string,
): string {
  const recordingPaths =
    recordingsDirectory === null
      ? []
      : listRecordingFiles(manifestJson.sources).map(file =>
          path.join(recordingsDirectory, file.localPath),
        );
  const outputPaths = readdirSync(outputDirectory)
    .filter(name => name !== STAMP_FILE_NAME)
    .sort()
    .map(name => path.join(outputDirectory, name));
  const fileDescriptions = [...recordingPaths, ...outputPaths].map(
    describeFile,
  );
  return computeSha256(
    [...hashPipelineSources(), ...fileDescriptions].join('\n'),
  );
}

export function isBuildCurrent(
  recordingsDirectory: string | null,
  outputDirectory: string,
): boolean {
  const stampPath = path.join(outputDirectory, STAMP_FILE_NAME);
  return (
    existsSync(stampPath) &&
    readFileSync(stampPath, 'utf8') ===
      computeFingerprint(recordingsDirectory, outputDirectory)
  );
}

export function markBuildCurrent(
  recordingsDirectory: string | null,
  outputDirectory: string,
): void {
  writeFileSync(
    path.join(outputDirectory, STAMP_FILE_NAME),
    computeFingerprint(recordingsDirectory, outputDirectory),
  );
}
