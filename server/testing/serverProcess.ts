import { spawn } from 'node:child_process';
import path from 'node:path';

export interface ServerProcess {
  url: string;
  /** Standard output so far. */
  getLog(): string;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs server/main.ts on a free loopback port. Rejects with standard error if it exits first. */
export function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '..', 'main.ts')],
    { env: { NODE_ENV: 'production', PORT: '0', ...environment } },
  );
  const logChunks: string[] = [];
  const errorChunks: string[] = [];
  child.stdout.setEncoding('utf8').on('data', chunk => logChunks.push(chunk));
  child.stderr.setEncoding('utf8').on('data', chunk => errorChunks.push(chunk));
  const exitCode = new Promise<number | null>(resolve =>
    child.once('close', resolve),
  );
  const getLog = (): string => logChunks.join('');
  const stop: ServerProcess['stop'] = signal => {
    child.kill(signal);
    return exitCode;
  };

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function resolveWhenListening() {
      const url = /listening at (http:[^"]+)"/.exec(getLog())?.[1];
      if (url) {
        child.stdout.off('data', resolveWhenListening);
        resolve({ url, getLog, stop });
      }
    });
    exitCode.then(code =>
      reject(
        new Error(`Server exited with code ${code}: ${errorChunks.join('')}`),
      ),
    );
  });
}
