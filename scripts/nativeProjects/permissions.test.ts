import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import plist from 'plist';
import { appManifest, parseManifest } from './testing/androidManifest';
import { listLinkedLibraries } from './testing/autolinking';
import { listFiles, readText } from './testing/projectFiles';

/** Returns the manifests of a Gradle project and of the archives that it ships. */
function readManifests(directory) {
  const sourceXmls = listFiles(
    directory,
    /src\/main\/AndroidManifest\w*\.xml$/,
  ).map(readText);
  const archiveXmls = listFiles(directory, /\.aar$/).map(archivePath =>
    strFromU8(unzipSync(readFileSync(archivePath))['AndroidManifest.xml']),
  );
  return [...sourceXmls, ...archiveXmls].map(parseManifest);
}

// Dependencies that Gradle downloads from Maven are not available here; docs/release.md
// has the check of the built app.
test('Android permissions, merged with those of the linked libraries, equal the allow-list', () => {
  const libraryManifests = listLinkedLibraries('android').flatMap(
    ({ directory }) => readManifests(directory),
  );
  const entries = [appManifest, ...libraryManifests].flatMap(
    manifest => manifest['uses-permission'] ?? [],
  );
  const removedNames = entries
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);

  const mergedNames = entries
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect([...new Set(mergedNames)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('iOS purpose strings equal those that the linked libraries force', () => {
  /** App Store Connect demands the purpose string when the binary links the API. */
  const apiPatterns = {
    NSCameraUsageDescription: /AVCaptureDevice/,
    NSContactsUsageDescription: /CNContactStore/,
    NSLocationWhenInUseUsageDescription: /CLLocationManager/,
    NSMicrophoneUsageDescription: /requestRecordPermission/,
    NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
    NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
    NSUserTrackingUsageDescription: /ATTrackingManager/,
  };
  const sources = listLinkedLibraries('ios')
    .flatMap(({ directory }) => listFiles(directory, /\.(m|mm|swift)$/))
    .map(readText);
  const expectedKeys = Object.keys(apiPatterns).filter(key =>
    sources.some(source => apiPatterns[key].test(source)),
  );

  const keys = Object.keys(plist.parse(readText('ios/Thocket/Info.plist')));

  expect(keys.filter(key => key.endsWith('UsageDescription')).sort()).toEqual(
    expectedKeys,
  );
});
