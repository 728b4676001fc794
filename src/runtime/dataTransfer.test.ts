import fc from 'fast-check';
import { createSampleData } from '../../dev/seeds';
import { createTestRuntime } from '../../testing/testRuntime';
import { TODAY } from '../../testing/testServices';
import { MAX_IMPORT_BYTES, parseExport } from '../domain/exportFile';
import { importStrings } from '../localization/dataImport';
import { readUserData } from '../stores/userStores';
import { applyImport, exportData, prepareImport } from './dataTransfer';
import { startWeeklyGoalUpdates } from './weeklyGoalUpdates';

const SAMPLE = {
  ...createSampleData(TODAY),
  settings: { theme: 'dark', volume: 40 },
};
const [SAMPLE_DESIGN] = SAMPLE.designs;

async function exportSeed(seed = SAMPLE) {
  const { runtime, services } = createTestRuntime(seed);
  await exportData(runtime);
  return services.files.sharedFiles.get(`thocket-${TODAY}.json`);
}

async function pickText(text, seed = {}) {
  const setup = createTestRuntime(seed);
  setup.services.files.setPickedText(text);
  return { ...setup, prepared: await prepareImport(setup.runtime) };
}

async function importText(text, seed = {}) {
  const { runtime, prepared } = await pickText(text, seed);
  applyImport(runtime, prepared.plan);
  return readUserData(runtime);
}

const editJson = (text, changes) =>
  JSON.stringify({ ...JSON.parse(text), ...changes });

test.each([
  ['as written', text => text],
  ['with a byte order mark', text => `\uFEFF${text}`],
  [
    'indented, with CRLF',
    text => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
  ],
])('an export %s imports to the same state', async (_, transformText) => {
  const expectedData = readUserData(createTestRuntime(SAMPLE).runtime);

  expect(await importText(transformText(await exportSeed()))).toEqual(
    expectedData,
  );
});

test('an export holds user data only, without the ranking credential or the subscription', async () => {
  const { format, version, exportedAt, settings, ...records } = JSON.parse(
    await exportSeed(),
  );

  expect([format, version, exportedAt]).toEqual([
    'thocket-export',
    1,
    expect.any(String),
  ]);
  expect(Object.keys(records)).toEqual([
    'designs',
    'favorites',
    'recents',
    'dailyTaps',
    'sessions',
    'gameScores',
  ]);
  expect(JSON.stringify(settings)).not.toMatch(/playerId|adsRemoved/);
});

test('an export refers to no photo', async () => {
  const text = await exportSeed({
    designs: [{ ...SAMPLE_DESIGN, scenePhotoUri: 'photo_1.jpg' }],
  });

  expect(JSON.parse(text).designs[0].scenePhotoUri).toBeNull();
});

test('an export includes taps that were not yet stored', async () => {
  const { runtime, services } = createTestRuntime();
  runtime.tapCounter.addTap();

  await exportData(runtime);

  const [text] = services.files.sharedFiles.values();
  expect(JSON.parse(text).dailyTaps).toEqual([{ date: TODAY, taps: 1 }]);
});

test('importing the same file again would change nothing', async () => {
  const { prepared } = await pickText(await exportSeed(), SAMPLE);

  expect(importStrings.listChanges(prepared.plan.summary)).toEqual([]);
});

test('the preview counts only the taps that the import adds', async () => {
  const text = await exportSeed({ dailyTaps: [{ date: TODAY, taps: 100 }] });

  const { prepared } = await pickText(text, {
    dailyTaps: [{ date: TODAY, taps: 30 }],
  });

  expect(importStrings.listChanges(prepared.plan.summary)).toEqual(['70 taps']);
});

test('a day with more taps on the device keeps its count', async () => {
  const text = await exportSeed({ dailyTaps: [{ date: TODAY, taps: 30 }] });
  const dailyTaps = [{ date: TODAY, taps: 100 }];

  expect((await importText(text, { dailyTaps })).dailyTaps).toEqual(dailyTaps);
});

test('a design edited after the export keeps its edit', async () => {
  const designs = [
    { ...SAMPLE_DESIGN, name: 'Edited', updatedAt: '2027-04-01T00:00:00.000Z' },
  ];

  expect(
    (
      await importText(await exportSeed({ designs: [SAMPLE_DESIGN] }), {
        designs,
      })
    ).designs,
  ).toEqual(designs);
});

test('taps made while the preview is open survive the import', async () => {
  const text = await exportSeed({ dailyTaps: [{ date: TODAY, taps: 1 }] });
  const { runtime, prepared } = await pickText(text);
  runtime.dailyTaps.put({ date: TODAY, taps: 50 });

  applyImport(runtime, prepared.plan);

  expect(runtime.dailyTaps.list()).toEqual([{ date: TODAY, taps: 50 }]);
});

test.each([
  ['keeps its photo', null, 'photo_1.jpg'],
  ['takes a preset scene chosen there', 'meadow', null],
])(
  'a design edited on another device %s',
  async (_, sceneId, expectedPhoto) => {
    const storedDesign = {
      ...SAMPLE_DESIGN,
      sceneId: null,
      scenePhotoUri: 'photo_1.jpg',
    };
    const text = await exportSeed({
      designs: [
        { ...storedDesign, sceneId, updatedAt: '2027-04-01T00:00:00.000Z' },
      ],
    });

    const { designs } = await importText(text, { designs: [storedDesign] });

    expect(designs).toMatchObject([{ sceneId, scenePhotoUri: expectedPhoto }]);
  },
);

test('the weekly goal follows the merged history instead of the file', async () => {
  const text = await exportSeed({
    settings: { weeklyGoal: 500, weeklyGoalDate: '2027-03-08' },
  });
  const { runtime, prepared } = await pickText(text, {
    dailyTaps: [{ date: '2027-03-01', taps: 12_000 }],
  });
  startWeeklyGoalUpdates(runtime);

  applyImport(runtime, prepared.plan);

  expect(runtime.settings.get().weeklyGoal).toBe(3300);
});

test('an import on a full disk changes nothing', async () => {
  const { runtime, switches, prepared } = await pickText(await exportSeed());
  const expectedData = readUserData(runtime);
  switches.setState({ storage: 'full' });

  expect(applyImport(runtime, prepared.plan)).toBe(false);
  expect(readUserData(runtime)).toEqual(expectedData);
});

test.each([
  [{ cause: 'empty' }, () => ' \n'],
  [{ cause: 'wrongFormat' }, () => 'date,taps\n2027-03-10,5'],
  [{ cause: 'wrongFormat' }, () => '{"name":"another app"}'],
  [{ cause: 'wrongFormat' }, () => 'null'],
  [{ cause: 'newerVersion' }, text => editJson(text, { version: 2 })],
  [
    { cause: 'invalidRecord', path: 'dailyTaps.0.taps' },
    text => editJson(text, { dailyTaps: [{ date: TODAY, taps: -1 }] }),
  ],
  [
    { cause: 'invalidRecord', path: 'designs.0.id' },
    text =>
      editJson(text, { designs: [{ ...SAMPLE_DESIGN, id: 'night_drive' }] }),
  ],
  [
    { cause: 'invalidRecord', path: 'designs.0.scenePhotoUri' },
    text =>
      editJson(text, {
        designs: [{ ...SAMPLE_DESIGN, scenePhotoUri: '../other.jpg' }],
      }),
  ],
])('a bad file is refused with %j', async (expectedError, transformText) => {
  const { prepared } = await pickText(transformText(await exportSeed()));

  expect(prepared).toEqual({ error: expectedError });
});

test('an export cut at any point after its format name is reported as truncated', async () => {
  const text = await exportSeed();
  const lengths = fc.integer({
    min: '{"format":"thocket-export"'.length,
    max: text.length - 1,
  });

  fc.assert(
    fc.property(lengths, length => {
      expect(parseExport(text.slice(0, length))).toEqual({
        error: { cause: 'truncated' },
      });
    }),
    { seed: 1 },
  );
});

test('an oversized file is refused without being read', async () => {
  const { runtime, services } = createTestRuntime();
  const readText = jest.fn();
  services.files.pickJsonFile = async () => ({
    byteCount: MAX_IMPORT_BYTES + 1,
    readText,
  });

  expect(await prepareImport(runtime)).toEqual({
    error: { cause: 'tooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});

test('an oversized file that reports no size is refused', async () => {
  const { runtime, services } = createTestRuntime();
  services.files.pickJsonFile = async () => ({
    byteCount: undefined,
    readText: async () => 'x'.repeat(MAX_IMPORT_BYTES + 1),
  });

  expect(await prepareImport(runtime)).toEqual({
    error: { cause: 'tooLarge' },
  });
});

test('a file that fails to read is reported as unreadable', async () => {
  const { runtime, services } = createTestRuntime();
  services.files.pickJsonFile = async () => ({
    byteCount: 10,
    readText: () => Promise.reject(new Error('EIO')),
  });

  expect(await prepareImport(runtime)).toEqual({
    error: { cause: 'unreadable' },
  });
});

test('cancelling the picker is not an error', async () => {
  expect((await pickText(null)).prepared).toBeNull();
});
