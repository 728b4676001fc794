import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isBuildCurrent, markBuildCurrent } from './buildCache';
import { MANIFEST } from './manifest';
import { listRecordingFiles } from './recordingFiles';
import { createTemporaryDirectory } from './testing/fixtures';

let recordingsDirectory;
let outputDirectory;
let recordingPath;
let samplePath;

beforeEach(() => {
  recordingsDirectory = createTemporaryDirectory();
  outputDirectory = createTemporaryDirectory();
  recordingPath = path.join(
    recordingsDirectory,
    listRecordingFiles(MANIFEST.sources)[0].localPath,
  );
  samplePath = path.join(outputDirectory, 'soft_red_press_1.wav');
  mkdirSync(path.dirname(recordingPath), { recursive: true });
  writeFileSync(recordingPath, 'recording');
  writeFileSync(samplePath, 'sample');
  markBuildCurrent(recordingsDirectory, outputDirectory);
});

it('is current when nothing changed', () => {
  expect(isBuildCurrent(recordingsDirectory, outputDirectory)).toBe(true);
});

it.each([
  ['a recording changes', () => writeFileSync(recordingPath, 'changed')],
  ['a recording is deleted', () => rmSync(recordingPath)],
  ['a sample changes', () => writeFileSync(samplePath, '')],
  ['a sample is deleted', () => rmSync(samplePath)],
  [
    'the output directory is deleted',
    () => rmSync(outputDirectory, { recursive: true }),
  ],
])('is stale after %s', (_description, applyChange) => {
  applyChange();
  expect(isBuildCurrent(recordingsDirectory, outputDirectory)).toBe(false);
});

it('is stale when recordings appear after a synthesised build', () => {
  markBuildCurrent(null, outputDirectory);
  expect(isBuildCurrent(recordingsDirectory, outputDirectory)).toBe(false);
});
