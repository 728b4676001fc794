import { createMemoryStorage } from '../../../dev/fakes/storage';
import exportVersion1 from '../../../testing/fixtures/exportVersion1.json';
import storageVersion1 from '../../../testing/fixtures/storageVersion1.json';
import { parseExport } from '../../domain/exportFile';
import { createUserStores, readUserData } from '../userStores';
import { openDatabase } from './database';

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

  expect(
    readUserData(createUserStores(openDatabase(storage, jest.fn()))),
  ).toMatchObject(EXPECTED_DATA);
});

test('an export of format version 1 imports whole', () => {
  expect(parseExport(JSON.stringify(exportVersion1))).toMatchObject({
    data: EXPECTED_DATA,
  });
});
