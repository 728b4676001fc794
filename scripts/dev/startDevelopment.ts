import { spawnExpo } from '../expoCommand';

const port = process.env.PORT ?? '8081';
const metro = spawnExpo(['start', '--web', '--localhost', '--port', port]);

process.on('SIGTERM', () => metro.kill());
metro.on('exit', exitCode => process.exit(exitCode ?? 0));
