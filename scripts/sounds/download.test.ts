import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { downloadSources } from './download';
import { computeSha256 } from './recordingFiles';
import {
  createTemporaryDirectory,
  runScript,
  startLoopbackServer,
} from './testing/fixtures';

const COMMIT = 'a'.repeat(40);
const URL_PREFIX = `/owner/keys/${COMMIT}/`;
const SOURCES = {
  keys: {
    repository: 'owner/keys',
    commit: COMMIT,
    noticePaths: ['LICENSE'],
    sha256: {
      'audio/press.wav': computeSha256('press'),
      'audio/release.wav': computeSha256('release'),
    },
  },
};

let bodiesByPath;
let requestedPaths;
let options;

beforeEach(async () => {
  bodiesByPath = new Map([
    ['audio/press.wav', 'press'],
    ['audio/release.wav', 'release'],
    ['LICENSE', 'notice'],
  ]);
  requestedPaths = [];
  options = {
    sources: SOURCES,
    baseUrl: await startLoopbackServer((request, response) => {
      const filePath = request.url.replace(URL_PREFIX, '');
      requestedPaths.push(filePath);
      response
        .writeHead(bodiesByPath.has(filePath) ? 200 : 404)
        .end(bodiesByPath.get(filePath));
    }),
    recordingsDirectory: path.join(createTemporaryDirectory(), 'recordings'),
    timeoutMs: 20_000,
    onProgress: jest.fn(),
  };
});

function getLocalPath(filePath) {
  return path.join(options.recordingsDirectory, 'keys', filePath);
}

it('saves the recordings and licence notices of the pinned commit', async () => {
  await downloadSources(options);
  const contents = [...bodiesByPath.keys()].map(filePath =>
    readFileSync(getLocalPath(filePath), 'utf8'),
  );
  expect(contents).toEqual(['press', 'release', 'notice']);
});

it('reports progress after each file', async () => {
  await downloadSources(options);
  expect(options.onProgress.mock.calls.flat()).toEqual([
    { localPath: 'keys/audio/press.wav', completedCount: 1, totalCount: 3 },
    { localPath: 'keys/audio/release.wav', completedCount: 2, totalCount: 3 },
    { localPath: 'keys/LICENSE', completedCount: 3, totalCount: 3 },
  ]);
});

it('downloads only the corrupt file on a second run', async () => {
  await downloadSources(options);
  writeFileSync(getLocalPath('audio/release.wav'), 'rel');
  requestedPaths = [];
  await downloadSources(options);
  expect(requestedPaths).toEqual(['audio/release.wav']);
  expect(readFileSync(getLocalPath('audio/release.wav'), 'utf8')).toBe(
    'release',
  );
});

it('discards a file with the wrong checksum', async () => {
  bodiesByPath.set('audio/release.wav', 'altered');
  await expect(downloadSources(options)).rejects.toThrow(
    /release\.wav: its SHA-256 is/,
  );
  expect(existsSync(getLocalPath('audio/release.wav'))).toBe(false);
});

it('names the file and the status of a failed request', async () => {
  bodiesByPath.delete('audio/release.wav');
  await expect(downloadSources(options)).rejects.toThrow(
    /release\.wav: HTTP status 404/,
  );
});

it('times out when a response stalls', async () => {
  const baseUrl = await startLoopbackServer((_request, response) =>
    response.write('pre'),
  );
  await expect(
    downloadSources({ ...options, baseUrl, timeoutMs: 100 }),
  ).rejects.toThrow(/press\.wav: .*timeout/);
});

it('creates no directory when the first request fails, so that the synthesised build keeps working', async () => {
  const baseUrl = await startLoopbackServer(request => request.destroy());
  await expect(downloadSources({ ...options, baseUrl })).rejects.toThrow(
    'Could not download',
  );
  expect(existsSync(options.recordingsDirectory)).toBe(false);
});

it('exits with code 1 when the command cannot download from RECORDINGS_BASE_URL', async () => {
  const result = await runScript('downloadRecordings.ts', {
    env: {
      RECORDINGS_BASE_URL: options.baseUrl,
      RECORDINGS_DIRECTORY: options.recordingsDirectory,
    },
  });
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Could not download ${options.baseUrl}/`),
  });
});
