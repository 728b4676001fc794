import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { findRecordingsDirectory } from './directories';
import { createTemporaryDirectory } from './testing/fixtures';

let projectDirectory;

beforeEach(() => {
  projectDirectory = path.join(createTemporaryDirectory(), 'checkout');
});

function createDirectory(relativePath) {
  const directory = path.join(projectDirectory, relativePath);
  mkdirSync(directory, { recursive: true });
  return directory;
}

it('finds nothing in a checkout without recordings', () => {
  expect(findRecordingsDirectory({}, projectDirectory)).toBeNull();
});

it('finds recordings beside the checkout', () => {
  const siblingDirectory = createDirectory('../shared/recordings');
  expect(findRecordingsDirectory({}, projectDirectory)).toBe(siblingDirectory);
});

it('prefers recordings inside the checkout', () => {
  createDirectory('../shared/recordings');
  const downloadDirectory = createDirectory('recordings');
  expect(findRecordingsDirectory({}, projectDirectory)).toBe(downloadDirectory);
});

it('prefers RECORDINGS_DIRECTORY, even if it does not exist', () => {
  createDirectory('recordings');
  expect(
    findRecordingsDirectory(
      { RECORDINGS_DIRECTORY: 'absent' },
      projectDirectory,
    ),
  ).toBe(path.join(projectDirectory, 'absent'));
});
