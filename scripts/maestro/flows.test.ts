import path from 'node:path';
import { parseAllDocuments } from 'yaml';
import appConfig from '../../app.json';
import {
  fileExists,
  findCaptures,
  listFiles,
  readText,
} from '../nativeProjects/testing/projectFiles';

const flowPaths = listFiles('.maestro', /\.yaml$/);
const sourcePaths = ['src', 'dev'].flatMap(directory =>
  listFiles(directory, /(?<!\.test)\.tsx$/),
);

const literalIds = findCaptures(
  sourcePaths,
  /test(?:ID|Area)(?:=|: )["']([\w-]+)["']/g,
);
const idTemplates = findCaptures(
  sourcePaths,
  /testID(?:=\{|: )[^`\n]*`([^`]+)`/g,
);

/** A leading placeholder is an id that a parent component passes. Any other is one word. */
function createIdPattern(template: string) {
  const pattern = template
    .replace(/^\$\{.+?\}/, `(${literalIds.join('|')})`)
    .replace(/\$\{.+?\}/g, '[a-zA-Z0-9_]+');
  return new RegExp(`^${pattern}$`);
}

function isDeclaredId(testId: string) {
  return (
    literalIds.includes(testId) ||
    idTemplates.some(template => createIdPattern(template).test(testId))
  );
}

test('there is one flow for each of the 12 acceptance checks', () => {
  const topLevelPaths = flowPaths.filter(
    flowPath => path.dirname(flowPath) === '.maestro',
  );

  expect(topLevelPaths).toHaveLength(12);
});

test('an id that no component declares is detected', () => {
  expect(isDeclaredId('board-missing-button')).toBe(false);
});

describe.each(flowPaths)('%s', flowPath => {
  test('parses as a configuration followed by commands', () => {
    const documents = parseAllDocuments(readText(flowPath));

    expect(documents.flatMap(document => document.errors)).toEqual([]);
    expect(documents.map(document => document.toJS())).toEqual([
      expect.objectContaining({ appId: appConfig.expo.android.package }),
      expect.any(Array),
    ]);
  });

  test('uses only test ids that the source declares', () => {
    const testIds = findCaptures([flowPath], /\b(?:id|TEST_ID): ([^$\s]\S*)/g);

    expect(testIds.filter(testId => !isDeclaredId(testId))).toEqual([]);
  });

  test('runs only subflows that exist', () => {
    const subflowPaths = findCaptures([flowPath], /(\S+\.yaml)$/gm).map(
      subflowPath => path.join(path.dirname(flowPath), subflowPath),
    );

    expect(
      subflowPaths.filter(subflowPath => !fileExists(subflowPath)),
    ).toEqual([]);
  });
});
