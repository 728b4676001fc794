import { getDownloadDirectory } from './directories';
import { downloadSources } from './download';
import { MANIFEST } from './manifest';
import { runCommand } from './runCommand';

const UPSTREAM_BASE_URL = 'https://raw.githubusercontent.com';
const FILE_TIMEOUT_MS = 120_000;

runCommand(async () => {
  const recordingsDirectory = getDownloadDirectory();
  await downloadSources({
    sources: MANIFEST.sources,
    baseUrl: process.env.RECORDINGS_BASE_URL || UPSTREAM_BASE_URL,
    recordingsDirectory,
    timeoutMs: FILE_TIMEOUT_MS,
    onProgress: ({ completedCount, totalCount, localPath }) =>
      console.log(`[${completedCount}/${totalCount}] ${localPath}`),
  });
  console.log(
    `The recordings are in ${recordingsDirectory}. The next build uses them.`,
  );
});
