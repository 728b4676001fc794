import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from './projectFiles';

function runAutolinking(command: string, platform: string) {
  const output = execFileSync(
    'npx',
    [
      '--no',
      'expo-modules-autolinking',
      command,
      '--json',
      '--platform',
      platform,
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

export interface LinkedLibrary {
  name: string;
  /** The Gradle project on Android; the directory of the podspec on iOS. */
  directory: string;
}

/** Lists what Gradle or CocoaPods links: React Native libraries and Expo modules. */
export function listLinkedLibraries(
  platform: 'android' | 'ios',
): LinkedLibrary[] {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNativeLibraries = Object.values(dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name, root, platforms }) => ({
      name,
      directory: platforms.android?.sourceDir ?? root,
    }));
  const expoModules = modules.flatMap(({ packageName, projects, pods }) =>
    (projects ?? pods).map(({ sourceDir, podspecDir }) => ({
      name: packageName,
      directory: sourceDir ?? podspecDir,
    })),
  );
  return [...reactNativeLibraries, ...expoModules];
}
