import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const GENERATED_DIRECTORIES = ['build', 'Pods', '.gradle', '.cxx'];

/** Every `filePath` here is absolute or relative to the project root. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function fileExists(filePath: string): boolean {
  return existsSync(resolvePath(filePath));
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

/** Lists the files under `directory` whose path matches `pattern`, without build output. */
export function listFiles(directory: string, pattern = /./): string[] {
  return readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

/** Lists the project's own native files whose path matches `pattern`. */
export function listNativeFiles(pattern: RegExp): string[] {
  return ['android', 'ios', 'modules'].flatMap(directory =>
    listFiles(directory, pattern),
  );
}

/** Returns the distinct first capture groups of `pattern` in `filePaths`, sorted. */
export function findCaptures(filePaths: string[], pattern: RegExp): string[] {
  const captures = filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(match => match[1]),
  );
  return [...new Set(captures)].sort();
}
