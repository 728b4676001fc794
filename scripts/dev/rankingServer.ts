import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

const SERVER_ENTRY = path.join(__dirname, '../../server/main.ts');

/** Starts the real ranking server on RANKING_PORT, open to the preview on `previewPort`. */
export function spawnRankingServer(previewPort: string): {
  child: ChildProcess;
  url: string;
} {
  const port = process.env.RANKING_PORT ?? '3000';
  const url = `http://127.0.0.1:${port}`;
  console.log(`Starting the ranking server on ${url}`);
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      HOST: '127.0.0.1',
      PORT: port,
      ALLOWED_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    },
  });
  return { child, url };
}
