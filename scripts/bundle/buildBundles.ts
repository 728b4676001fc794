/** Builds both production bundles and their Hermes bytecode into build/, as a release does. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { spawnExpo } from '../expoCommand';
import { runCommand } from '../sounds/runCommand';
import { findForbiddenSources } from './forbiddenSources';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes an index map, with one section per module. */
const sourceMapSchema = z.object({
  sections: z.array(
    z.object({ map: z.object({ sources: z.array(z.string()) }) }),
  ),
});

async function exportBundle(
  platform: Platform,
  bundlePath: string,
  assetsDirectory: string,
): Promise<void> {
  const expo = spawnExpo([
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `expo export:embed for ${platform} exited with code ${exitCode}`,
    );
  }
}

function checkSourceMap(sourceMapPath: string): void {
  const { sections } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const sources = sections.flatMap(({ map }) => map.sources);
  const forbiddenSources = findForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development or server code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  // -w: the compiler warns about every global that React Native defines at run time.
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${hermescPath}`),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entry => path.join(directory, entry))
    .filter(entryPath => statSync(entryPath).isFile());
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function buildPlatform(platform: Platform): Promise<void> {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.js');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const assetsDirectory = path.join(outputDirectory, 'assets');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  await exportBundle(platform, bundlePath, assetsDirectory);
  checkSourceMap(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const assetPaths = listFilePaths(assetsDirectory);
  console.log(
    `${platform}: JavaScript ${formatTotalSize([bundlePath])}, ` +
      `bytecode ${formatTotalSize([bytecodePath])}, ` +
      `${assetPaths.length} assets ${formatTotalSize(assetPaths)}`,
  );
}

runCommand(async () => {
  for (const platform of PLATFORMS) {
    await buildPlatform(platform);
  }
});
