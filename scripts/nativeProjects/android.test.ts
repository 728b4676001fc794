import path from 'node:path';
import { fontFamilies } from '../../src/styles/typography';
import { appManifest } from './testing/androidManifest';
import {
  fileExists,
  findCaptures,
  listFiles,
  readText,
} from './testing/projectFiles';

const RESOURCES = 'android/app/src/main/res';
const APP_GRADLE = 'android/app/build.gradle';
const { application } = appManifest;
const { activity } = application;

/** Lists resources as `type/name`: one per file, or one per element of a values file. */
function listResources(directory) {
  return listFiles(directory).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return [`${type}/${path.parse(filePath).name}`];
    }
    return [...readText(filePath).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
      ([, valueType, name]) => `${valueType}/${name}`,
    );
  });
}

test('every resource that an XML file names exists', () => {
  const resources = [
    RESOURCES,
    'node_modules/react-native-android-widget/android/src/main/res',
  ].flatMap(listResources);
  // The abc_ prefix marks AppCompat's resources, which come from Maven.
  const references = findCaptures(
    listFiles('android/app/src', /\.xml$/),
    /[">]@(\w+\/(?!abc_)[\w.]+)/g,
  );

  expect(references).toContain('mipmap/ic_launcher');
  expect(references.filter(name => !resources.includes(name))).toEqual([]);
});

test('the notification icon exists', () => {
  expect(listResources(RESOURCES)).toContain('drawable/ic_notification');
});

test.each([application, activity, ...application.receiver])(
  'the class $name exists',
  ({ name }) => {
    const sourcePath = `android/app/src/main/java/app/thocket${name.replaceAll('.', '/')}.kt`;

    expect(readText(sourcePath)).toContain(`class ${name.split('.').at(-1)} `);
  },
);

test('the background audio service is a class of the audio library', () => {
  const [{ name }] = application.service;
  const sourcePath = `node_modules/react-native-audio-api/android/src/main/java/${name.replaceAll('.', '/')}.kt`;

  expect(fileExists(sourcePath)).toBe(true);
});

test('the background audio service has the media playback type', () => {
  expect(application.service).toMatchObject([
    { foregroundServiceType: 'mediaPlayback', stopWithTask: 'true' },
  ]);
});

test.each(['SmallWidget', 'MediumWidget'])(
  '%s receives updates and clicks',
  className => {
    const receiver = application.receiver.find(
      ({ name }) => name === `.widget.${className}`,
    );

    expect(receiver['intent-filter'][0].action).toEqual([
      { name: 'android.appwidget.action.APPWIDGET_UPDATE' },
      { name: 'app.thocket.WIDGET_CLICK' },
    ]);
  },
);

test('only the activity is exported', () => {
  const components = [
    activity,
    ...application.service,
    ...application.receiver,
  ];

  expect(components.filter(({ exported }) => exported !== 'false')).toEqual([
    activity,
  ]);
});

test('the activity opens thocket:// links', () => {
  expect(activity['intent-filter']).toContainEqual(
    expect.objectContaining({
      action: [{ name: 'android.intent.action.VIEW' }],
      data: { scheme: 'thocket' },
    }),
  );
});

test.each([
  'orientation',
  'screenSize',
  'screenLayout',
  'smallestScreenSize',
  'uiMode',
])('the activity survives a change of %s', change => {
  expect(activity.configChanges.split('|')).toContain(change);
});

test('a release does not allow cleartext traffic', () => {
  expect(application.usesCleartextTraffic).toBeUndefined();
});

test("Gradle copies each of the app's font families for the widgets", () => {
  const copiedFamilies = findCaptures([APP_GRADLE], /"(\d00[A-Z]\w+)"/g).map(
    weight => `PlusJakartaSans_${weight}`,
  );

  expect(copiedFamilies).toEqual(Object.values(fontFamilies).sort());
});

test("the Maven repository of Notifee's core exists", () => {
  const [repository] = findCaptures(
    ['android/build.gradle'],
    /(node_modules\/[^"]+)/g,
  );

  expect(fileExists(`${repository}/app/notifee/core`)).toBe(true);
});

test('a right-to-left locale does not mirror the keys', () => {
  expect(application.supportsRtl).toBe('false');
});
