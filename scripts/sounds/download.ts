import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Manifest } from './manifest';
import {
  computeSha256,
  listRecordingFiles,
  locateSourceFile,
  type SourceFile,
} from './recordingFiles';

export interface DownloadProgress {
  localPath: string;
  completedCount: number;
  totalCount: number;
}

export interface DownloadOptions {
  sources: Manifest['sources'];
  /** Serves `<baseUrl>/<repository>/<commit>/<path>`. */
  baseUrl: string;
  recordingsDirectory: string;
  /** Limit for one file, including its body. */
  timeoutMs: number;
  onProgress: (progress: DownloadProgress) => void;
}

/** A licence notice has no checksum in the manifest; its pinned commit identifies it. */
type DownloadFile = SourceFile & { sha256?: string };

function listNoticeFiles(sources: Manifest['sources']): DownloadFile[] {
  return Object.entries(sources).flatMap(([sourceId, source]) =>
    source.noticePaths.map(noticePath =>
      locateSourceFile(sourceId, source, noticePath),
    ),
  );
}

function hasExpectedChecksum(file: DownloadFile, bytes: Uint8Array): boolean {
  return file.sha256 === undefined || computeSha256(bytes) === file.sha256;
}

async function fetchBytes(url: string, timeoutMs: number): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function downloadFile(
  file: DownloadFile,
  options: DownloadOptions,
): Promise<void> {
  const filePath = path.join(options.recordingsDirectory, file.localPath);
  if (
    existsSync(filePath) &&
    hasExpectedChecksum(file, readFileSync(filePath))
  ) {
    return;
  }
  const url = `${options.baseUrl}/${file.upstreamPath}`;
  const bytes = await fetchBytes(url, options.timeoutMs).catch(
    (error: Error) => {
      // fetch() reports every network failure as "fetch failed", with the detail in `cause`.
      throw new Error(
        `Could not download ${url}: ${error.cause ?? error.message}. Run \`npm run sounds:download\` again to resume.`,
      );
    },
  );
  if (!hasExpectedChecksum(file, bytes)) {
    throw new Error(
      `Discarded ${url}: its SHA-256 is ${computeSha256(bytes)}, expected ${file.sha256}.`,
    );
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
}

/** Downloads the recordings and licence notices that are missing or corrupt. Stops at the first failure. */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const files = [
    ...listRecordingFiles(options.sources),
    ...listNoticeFiles(options.sources),
  ];
  for (const [fileIndex, file] of files.entries()) {
    await downloadFile(file, options);
    options.onProgress({
      localPath: file.localPath,
      completedCount: fileIndex + 1,
      totalCount: files.length,
    });
  }
}
