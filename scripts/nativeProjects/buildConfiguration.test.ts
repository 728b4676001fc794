import { fileExists, findCaptures, readText } from './testing/projectFiles';

const APP_GRADLE = 'android/app/build.gradle';
const IOS_BUNDLE_SCRIPT = 'ios/scripts/bundle-javascript.sh';

test.each([
  [
    'android/app/src/main/java/app/thocket/MainApplication.kt',
    /jsMainModulePath = "(.+)"/g,
  ],
  ['ios/Thocket/AppDelegate.swift', /forBundleRoot: "(.+)"/g],
])('%s loads index.dev.js in debug builds', (filePath, pattern) => {
  expect(findCaptures([filePath], pattern)).toEqual(['index.dev']);
  expect(fileExists('index.dev.js')).toBe(true);
});

test.each([
  [APP_GRADLE, /entryFile = .*"(.+)"/g],
  [IOS_BUNDLE_SCRIPT, /ENTRY_FILE="\$PROJECT_ROOT\/(.+)"/g],
])('%s bundles index.js for releases', (filePath, pattern) => {
  expect(findCaptures([filePath], pattern)).toEqual(['index.js']);
  expect(fileExists('index.js')).toBe(true);
});

test.each([
  'scripts/sounds/requireRecordings.ts',
  'scripts/release/requireLegalLinks.ts',
])('both release builds run %s', scriptPath => {
  expect(readText(APP_GRADLE)).toContain(scriptPath);
  expect(readText(IOS_BUNDLE_SCRIPT)).toContain(scriptPath);
  expect(fileExists(scriptPath)).toBe(true);
});

test.each([
  [
    'android/gradle.properties',
    /^(disableAudioapi\w+)=true$/gm,
    'android/build.gradle',
    /hasProperty\("(disableAudioapi\w+)"\)/g,
  ],
  [
    'ios/Podfile',
    /^ENV\['(DISABLE_AUDIOAPI\w+)'\] = '1'$/gm,
    'RNAudioAPI.podspec',
    /ENV\['(DISABLE_AUDIOAPI\w+)'\]/g,
  ],
])(
  "%s sets the audio library's flags against binary downloads",
  (filePath, pattern, libraryPath, libraryPattern) => {
    const expectedFlags = findCaptures(
      [`node_modules/react-native-audio-api/${libraryPath}`],
      libraryPattern,
    );

    expect(expectedFlags).toHaveLength(2);
    expect(findCaptures([filePath], pattern)).toEqual(expectedFlags);
  },
);
