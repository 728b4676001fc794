import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../directories';

export const SAMPLE_RATE = 48_000;
export const BUILD_TIMEOUT_MS = 180_000;

const cleanups: (() => void)[] = [];
afterAll(() => cleanups.forEach(cleanup => cleanup()));

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'thocket-sounds-'));
  cleanups.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts an HTTP server on the loopback interface and returns its base URL. */
export async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanups.push(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

interface ScriptOptions {
  args?: string[];
  env?: Record<string, string>;
  projectDirectory?: string;
}

/** Runs an entry point of scripts/sounds in a child process. */
export function runScript(
  fileName: string,
  {
    args = [],
    env = {},
    projectDirectory = PROJECT_DIRECTORY,
  }: ScriptOptions = {},
) {
  return new Promise<{
    exitCode: number | null;
    stdout: string;
    stderr: string;
  }>(resolve => {
    const child = execFile(
      process.execPath,
      [require.resolve('tsx/cli'), `scripts/sounds/${fileName}`, ...args],
      { cwd: projectDirectory, env: { ...process.env, ...env } },
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

export function createClip(
  durationMs: number,
  getFrame: (timeMs: number) => number,
) {
  const frames = new Float32Array((durationMs * SAMPLE_RATE) / 1000);
  return {
    frames: frames.map((_, index) => getFrame((index * 1000) / SAMPLE_RATE)),
    sampleRate: SAMPLE_RATE,
  };
}

/** Returns a 100 ms sine that starts after `delayMs` and decays with the time constant `decayMs`. */
export function createTone({
  frequencyHz = 1000,
  amplitude = 1,
  delayMs = 0,
  decayMs = Infinity,
} = {}) {
  return createClip(100, timeMs =>
    timeMs < delayMs
      ? 0
      : amplitude *
        Math.exp((delayMs - timeMs) / decayMs) *
        Math.sin((2 * Math.PI * frequencyHz * (timeMs - delayMs)) / 1000),
  );
}
