import { spawnExpo } from '../expoCommand';
import { PREVIEW_DIRECTORY } from './previewServer';

spawnExpo([
  'export',
  '--platform',
  'web',
  '--output-dir',
  PREVIEW_DIRECTORY,
]).on('exit', exitCode => process.exit(exitCode ?? 1));
