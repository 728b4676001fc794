import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

const POLYFILL_PATH = path.join(__dirname, 'promiseWithResolvers.js');

/** Runs the Expo CLI offline and without telemetry, on this process's terminal. */
export function spawnExpo(
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(
    process.execPath,
    ['--require', POLYFILL_PATH, require.resolve('expo/bin/cli'), ...args],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Skips the download of the desktop DevTools app.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
}
