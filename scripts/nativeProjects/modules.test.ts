import { readdirSync } from 'node:fs';
import path from 'node:path';
import { widgetSnapshotSchema } from '../../src/domain/widgetSnapshot';
import { listLinkedLibraries } from './testing/autolinking';
import {
  fileExists,
  findCaptures,
  listFiles,
  listNativeFiles,
  readJson,
  resolvePath,
} from './testing/projectFiles';

const moduleDirectories = listFiles(
  'modules',
  /expo-module\.config\.json$/,
).map(configPath => path.dirname(configPath));
const dependencyDirectories = Object.keys(readJson('package.json').dependencies)
  // The Gradle plugin and the Podfile link React Native itself.
  .filter(name => name !== 'react-native')
  .map(name => `node_modules/${name}`);

function hasGradleProject(directory) {
  return ['build.gradle', 'build.gradle.kts'].some(name =>
    fileExists(`${directory}/android/${name}`),
  );
}

function hasPodspec(directory) {
  return [directory, `${directory}/ios`]
    .filter(fileExists)
    .flatMap(candidate => readdirSync(resolvePath(candidate)))
    .some(name => name.endsWith('.podspec'));
}

test.each([
  ['android', hasGradleProject],
  ['ios', hasPodspec],
])(
  'autolinking finds every native dependency and local module on %s',
  (platform, hasNativeCode) => {
    const expectedNames = [...dependencyDirectories, ...moduleDirectories]
      .filter(hasNativeCode)
      .map(directory => directory.replace(/^(node_)?modules\//, ''));

    const linkedNames = listLinkedLibraries(platform).map(({ name }) => name);

    expect(expectedNames).toContain('billing');
    expect(expectedNames.filter(name => !linkedNames.includes(name))).toEqual(
      [],
    );
  },
);

/** One entry per native class that an expo-module.config.json names. */
const implementations = moduleDirectories.flatMap(directory => {
  const { apple, android } = readJson(`${directory}/expo-module.config.json`);
  const sourcePaths = [
    ...(apple?.modules ?? []).map(name => `ios/${name}.swift`),
    ...(android?.modules ?? []).map(
      name => `android/src/main/java/${name.replaceAll('.', '/')}.kt`,
    ),
  ];
  return sourcePaths.map(sourcePath => [
    `${directory}/${sourcePath}`,
    `${directory}/index.ts`,
  ]);
});

describe.each(implementations)('%s', (nativePath, typeScriptPath) => {
  test('declares the configured class', () => {
    expect(findCaptures([nativePath], /class (\w+) ?: Module/g)).toEqual([
      path.parse(nativePath).name,
    ]);
  });

  test('has the name that TypeScript requires', () => {
    expect(findCaptures([nativePath], /Name\("(\w+)"\)/g)).toEqual(
      findCaptures([typeScriptPath], /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('defines the functions that TypeScript declares', () => {
    expect(
      findCaptures([nativePath], /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g),
    ).toEqual(findCaptures([typeScriptPath], /(\w+)\([^)]*\): Promise/g));
  });

  test('registers and sends the events that TypeScript declares', () => {
    const expectedNames = findCaptures([typeScriptPath], /(on\w+)\(\): void/g);

    expect(findCaptures([nativePath], /Events\("(\w+)"\)/g)).toEqual(
      expectedNames,
    );
    expect(findCaptures([nativePath], /sendEvent\("(\w+)"\)/g)).toEqual(
      expectedNames,
    );
  });
});

test('the iOS widgets decode the fields of the snapshot schema', () => {
  const { shape } = widgetSnapshotSchema;
  const expectedNames = Object.keys({
    ...shape,
    ...shape.featuredDesign.shape,
  });

  const names = findCaptures(
    ['ios/ThocketWidgets/WidgetSnapshot.swift'],
    /^ {2}let (\w+):/gm,
  );

  expect(names).toEqual(expectedNames.sort());
});

test('the app and the iOS widgets use one snapshot key', () => {
  expect(
    findCaptures(listNativeFiles(/\.swift$/), /snapshotKey = "(.+)"/g),
  ).toHaveLength(1);
});
