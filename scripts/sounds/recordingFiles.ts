import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Manifest } from './manifest';

export interface SourceFile {
  /** `<sourceId>/<path>`, relative to the recordings directory. */
  localPath: string;
  /** `<repository>/<commit>/<path>`, relative to the upstream base URL. */
  upstreamPath: string;
}

export interface RecordingFile extends SourceFile {
  sha256: string;
}

export function locateSourceFile(
  sourceId: string,
  source: Manifest['sources'][string],
  filePath: string,
): SourceFile {
  return {
    localPath: `${sourceId}/${filePath}`,
    upstreamPath: `${source.repository}/${source.commit}/${filePath}`,
  };
}

export function listRecordingFiles(
  sources: Manifest['sources'],
): RecordingFile[] {
  return Object.entries(sources).flatMap(([sourceId, source]) =>
    Object.entries(source.sha256).map(([filePath, sha256]) => ({
      ...locateSourceFile(sourceId, source, filePath),
      sha256,
    })),
  );
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Returns the bytes of `file`. Throws if it is missing or its checksum differs from the manifest's. */
export function readVerifiedRecording(
  recordingsDirectory: string,
  file: RecordingFile,
): Buffer {
  const filePath = path.join(recordingsDirectory, file.localPath);
  const remedy = 'Run `npm run sounds:download` to restore it.';
  if (!existsSync(filePath)) {
    throw new Error(`Recording ${filePath} is missing. ${remedy}`);
  }
  const bytes = readFileSync(filePath);
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== file.sha256) {
    throw new Error(
      `Recording ${filePath} is corrupt: its SHA-256 is ${actualSha256}, expected ${file.sha256}. ${remedy}`,
    );
  }
  return bytes;
}
