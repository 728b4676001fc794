import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFiles, resolvePath } from '../nativeProjects/testing/projectFiles';
import { findWorkletErrors } from './workletErrors';

const directory = mkdtempSync(path.join(tmpdir(), 'thocket-worklets-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkSource(source: string) {
  const sources = {
    'main.ts': source,
    'plain.ts': 'export function getOne() { return 1; }',
  };
  return findWorkletErrors(
    Object.entries(sources).map(([fileName, text]) => {
      const filePath = path.join(directory, fileName);
      writeFileSync(filePath, text);
      return filePath;
    }),
  );
}

test('the worklets in src/ have no errors', () => {
  const filePaths = listFiles('src', /(?<!\.test)\.tsx?$/).map(filePath =>
    resolvePath(filePath),
  );

  expect(findWorkletErrors(filePaths)).toEqual([]);
});

test.each([
  [
    'getOne is not a worklet',
    `import { getOne } from './plain'; function run() { 'worklet'; return getOne(); }`,
  ],
  [
    'colord is not a worklet',
    `import { colord } from 'colord'; import { useDerivedValue } from 'react-native-reanimated';
     useDerivedValue(() => colord('red'));`,
  ],
  [
    'LIMIT is declared after',
    `function run() { 'worklet'; return LIMIT; } const LIMIT = 1;`,
  ],
  [
    'LIMIT is captured by a default parameter',
    `const LIMIT = 1; function run(limit = LIMIT) { 'worklet'; return limit; }`,
  ],
])('reports "%s"', (expectedMessage, source) => {
  expect(checkSource(source)).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});

test('a plain function may be passed to scheduleOnRN', () => {
  const source = `import { getOne } from './plain'; function run() { 'worklet'; scheduleOnRN(getOne); }`;

  expect(checkSource(source)).toEqual([]);
});
