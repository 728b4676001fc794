import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './directories';
import { MANIFEST } from './manifest';
import { listRecordingFiles } from './recordingFiles';
import {
  BUILD_TIMEOUT_MS,
  createTemporaryDirectory,
  runScript,
} from './testing/fixtures';

jest.setTimeout(BUILD_TIMEOUT_MS);

describe('a checkout without recordings', () => {
  const projectDirectory = path.join(createTemporaryDirectory(), 'checkout');
  const options = { projectDirectory, env: { RECORDINGS_DIRECTORY: '' } };
  let firstBuild;

  beforeAll(async () => {
    for (const name of ['scripts/sounds', 'src/domain']) {
      cpSync(
        path.join(PROJECT_DIRECTORY, name),
        path.join(projectDirectory, name),
        { recursive: true },
      );
    }
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    firstBuild = await runScript('buildSounds.ts', options);
  });

  it('builds and prints one line that names sounds:download', () => {
    expect(firstBuild.exitCode).toBe(0);
    expect(firstBuild.stdout).toMatch(
      /^Synthesised .*npm run sounds:download.*\n$/,
    );
  });

  it('marks the index as synthesised', () => {
    const index = readFileSync(
      path.join(projectDirectory, 'assets/sounds/index.ts'),
      'utf8',
    );
    expect(index).toMatch(/BUILT_ORIGIN.* = 'synthesised'/);
  });

  it('skips the second build', async () => {
    expect(await runScript('buildSounds.ts', options)).toMatchObject({
      exitCode: 0,
      stdout: '',
    });
  });

  it('fails the release check and names sounds:download', async () => {
    expect(await runScript('requireRecordings.ts', options)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run sounds:download'),
    });
  });
});

describe('a damaged recordings directory', () => {
  const [firstFile] = listRecordingFiles(MANIFEST.sources);
  let recordingsDirectory;
  let outputDirectory;
  let filePath;

  beforeEach(() => {
    recordingsDirectory = createTemporaryDirectory();
    outputDirectory = createTemporaryDirectory();
    filePath = path.join(recordingsDirectory, firstFile.localPath);
  });

  function runBuild() {
    return runScript('buildSounds.ts', {
      args: ['--output', outputDirectory],
      env: { RECORDINGS_DIRECTORY: recordingsDirectory },
    });
  }

  it('fails with the name of a missing file', async () => {
    expect(await runBuild()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`${filePath} is missing`),
    });
  });

  it('fails with the name of a corrupt file', async () => {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, 'truncated');
    expect(await runBuild()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`${filePath} is corrupt`),
    });
  });

  it('leaves the previous output in place', async () => {
    writeFileSync(path.join(outputDirectory, 'soft_red_press_1.wav'), '');
    await runBuild();
    expect(readdirSync(outputDirectory)).toEqual(['soft_red_press_1.wav']);
  });
});
