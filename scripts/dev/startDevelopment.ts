import { spawnExpo } from '../expoCommand';
import { spawnRankingServer } from './rankingServer';

const port = process.env.PORT ?? '8081';
const ranking = process.env.DATABASE_URL ? spawnRankingServer(port) : null;
const metro = spawnExpo(
  ['start', '--web', '--localhost', '--port', port],
  ranking ? { EXPO_PUBLIC_DEV_RANKING_URL: ranking.url } : {},
);
const children = ranking ? [metro, ranking.child] : [metro];

function stopChildren(): void {
  children.forEach(child => child.kill());
}

process.on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', exitCode => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
