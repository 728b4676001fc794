import { createMemoryStorage } from '../../../dev/fakes/storage';
import exportVersion1 from '../../../testing/fixtures/exportVersion1.json';
import storageVersion1 from '../../../testing/fixtures/storageVersion1.json';
import { readStoredData } from '../../../testing/storedData';
import { parseExport } from '../../domain/exportFile';

// Both fixtures hold the same user data.
const {
  settings,
  designs,
  favorites,
  recents,
  dailyTaps,
  sessions,
  gameScores,
} = exportVersion1;
const EXPECTED_DATA = {
  settings,
  designs,
  favorites,
  recents,
  dailyTaps,
  sessions,
  gameScores,
};

test('storage of schema version 1 opens whole', () => {
  const storage = createMemoryStorage();
  Object.entries(storageVersion1).forEach(([key, value]) =>
    storage.set(key, JSON.stringify(value)),
  );

  expect(readStoredData(storage)).toMatchObject(EXPECTED_DATA);
});

test('an export of format version 1 imports whole', () => {
  expect(parseExport(JSON.stringify(exportVersion1))).toMatchObject({
    data: EXPECTED_DATA,
  });
});
