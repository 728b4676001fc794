import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import plist from 'plist';
import {
  fileExists,
  findCaptures,
  listFiles,
  readJson,
  readText,
  resolvePath,
} from './testing/projectFiles';

const PBXPROJ = 'ios/Thocket.xcodeproj/project.pbxproj';
const { objects, rootObject } = parsePbxproj(readText(PBXPROJ));
const project = objects[rootObject];
const [appTarget, widgetTarget] = project.targets.map(id => objects[id]);
const appInfo = readPlist('ios/Thocket/Info.plist');
const widgetInfo = readPlist('ios/ThocketWidgets/Info.plist');

function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the path of a file reference or group, relative to the project root. */
function getPath(id) {
  const { path: ownPath = '', sourceTree } = objects[id];
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId].children?.includes(id),
  );
  const isInGroup = sourceTree === '<group>' && parentId !== undefined;
  return path.join(isInGroup ? getPath(parentId) : 'ios', ownPath);
}

function listPhaseFileIds(target, phaseType) {
  return target.buildPhases
    .map(id => objects[id])
    .filter(({ isa }) => isa === phaseType)
    .flatMap(({ files }) => files.map(id => objects[id].fileRef));
}

function listResourcePaths(target) {
  return listPhaseFileIds(target, 'PBXResourcesBuildPhase').map(getPath);
}

function listBuildSettings(target) {
  return objects[target.buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  );
}

test('every object id in the project and its scheme is defined', () => {
  const ids = findCaptures(
    [PBXPROJ, ...listFiles('ios', /\.xcscheme$/)],
    /\b([0-9A-F]{24})\b/g,
  );

  expect(ids).toEqual(Object.keys(objects).sort());
});

describe.each([appTarget, widgetTarget])('the target $name', target => {
  const directory = `ios/${target.name}`;
  const swiftPaths = listFiles(directory, /\.swift$/);

  test('compiles exactly the Swift files in its directory', () => {
    const sourcePaths = listPhaseFileIds(target, 'PBXSourcesBuildPhase')
      .map(getPath)
      // `pod install` adds a generated source file under Pods/.
      .filter(sourcePath => !sourcePath.includes('Pods/'));

    expect(sourcePaths.sort()).toEqual(swiftPaths.sort());
  });

  test('names only resources that exist', () => {
    expect(
      listResourcePaths(target).filter(filePath => !fileExists(filePath)),
    ).toEqual([]);
  });

  test('uses the Info.plist and entitlements in its directory', () => {
    const expected = {
      INFOPLIST_FILE: `${target.name}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${target.name}/${target.name}.entitlements`,
    };

    expect(listBuildSettings(target)).toMatchObject([expected, expected]);
  });

  test('is entitled to the App Group that the Swift code opens', () => {
    const groupIds = findCaptures(
      [
        'ios/ThocketWidgets/WidgetSnapshot.swift',
        'modules/widget-storage/ios/WidgetStorageModule.swift',
      ],
      /appGroupId = "(.+)"/g,
    );

    expect(readPlist(`${directory}/${target.name}.entitlements`)).toEqual({
      'com.apple.security.application-groups': groupIds,
    });
  });

  test('ships a privacy manifest that declares no tracking', () => {
    const manifestPath = `${directory}/PrivacyInfo.xcprivacy`;

    expect(listResourcePaths(target)).toContain(manifestPath);
    expect(readPlist(manifestPath).NSPrivacyTracking).toBe(false);
  });

  test('has a colour set for every colour that its Swift code names', () => {
    const colorNames = findCaptures(
      swiftPaths,
      /Color\((?:named: )?"(\w+)"\)/g,
    );
    const colorSetNames = listFiles(directory, /\.colorset/).map(
      filePath => path.parse(path.dirname(filePath)).name,
    );

    expect(colorNames).toEqual(colorSetNames.sort());
  });
});

test('the app depends on the widget extension', () => {
  const dependencies = appTarget.dependencies.map(
    id => objects[objects[id].target],
  );

  expect(dependencies).toEqual([widgetTarget]);
});

test('the app embeds the widget extension', () => {
  expect(listPhaseFileIds(appTarget, 'PBXCopyFilesBuildPhase')).toEqual([
    widgetTarget.productReference,
  ]);
});

test('the widget target is a WidgetKit extension', () => {
  expect(widgetInfo.NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the widget target copies every font that it registers', () => {
  const fontNames = listResourcePaths(widgetTarget)
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));

  expect(fontNames).toEqual(widgetInfo.UIAppFonts);
});

test("the app registers the font that the icon library's pod copies", () => {
  const fontNames = listFiles(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ).map(filePath => path.basename(filePath));

  expect(appInfo.UIAppFonts).toEqual(fontNames);
});

test('every image that an asset catalog names exists', () => {
  const imagePaths = listFiles('ios', /\.xcassets\/.*Contents\.json$/).flatMap(
    contentsPath =>
      (readJson(contentsPath).images ?? []).map(({ filename }) =>
        path.join(path.dirname(contentsPath), filename),
      ),
  );

  expect(imagePaths.sort()).toEqual(listFiles('ios', /\.png$/).sort());
});

test('the app icon has no alpha channel, which App Store Connect refuses', () => {
  const PNG_COLOR_TYPE_OFFSET = 25;
  const PNG_COLOR_TYPE_RGB = 2;

  const icon = readFileSync(
    resolvePath('ios/Thocket/Images.xcassets/AppIcon.appiconset/icon.png'),
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('the launch screen shows an image from the asset catalog', () => {
  const [imageName] = findCaptures(
    [`ios/Thocket/${appInfo.UILaunchStoryboardName}.storyboard`],
    /<imageView [^>]*image="(\w+)"/g,
  );

  expect(fileExists(`ios/Thocket/Images.xcassets/${imageName}.imageset`)).toBe(
    true,
  );
});

test('the script of the bundle phase exists', () => {
  const [scriptPath] = findCaptures([PBXPROJ], /\$SRCROOT\/([\w/-]+\.sh)/g);

  expect(fileExists(`ios/${scriptPath}`)).toBe(true);
});

test('the app opens thocket:// links', () => {
  expect(appInfo.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['thocket'] },
  ]);
});

test('audio is the only background mode', () => {
  expect(appInfo.UIBackgroundModes).toEqual(['audio']);
});

test('the app follows the system appearance', () => {
  expect(appInfo.UIUserInterfaceStyle).toBeUndefined();
});

test('the version equals that of package.json', () => {
  const versions = findCaptures([PBXPROJ], /MARKETING_VERSION = (.+);/g);

  expect(versions).toEqual([readJson('package.json').version]);
});
