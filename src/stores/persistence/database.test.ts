import { z } from 'zod';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createCollection } from './collection';
import { openDatabase } from './database';
import { migrateStorage } from './migrations';

const itemSchema = z.object({ id: z.string(), count: z.number() });

function openItems(storage, onWriteError = jest.fn()) {
  const database = openDatabase(storage, onWriteError);
  return {
    database,
    items: createCollection(database, 'item', itemSchema, item => item.id),
  };
}

function createStorage(texts = {}) {
  const storage = createMemoryStorage();
  Object.entries(texts).forEach(([key, text]) => storage.set(key, text));
  return storage;
}

function failWrites(storage, failingKey) {
  return {
    ...storage,
    set: (key, text) => {
      if (key === failingKey) {
        throw new Error('No space left');
      }
      storage.set(key, text);
    },
  };
}

const dumpStorage = storage =>
  Object.fromEntries(
    storage.getAllKeys().map(key => [key, storage.getString(key)]),
  );

const ITEM_A = { 'item/a': '{"id":"a","count":1}' };
const TWO_ENTRIES = [
  ['item/a', { id: 'a', count: 2 }],
  ['item/b', { id: 'b', count: 2 }],
];

test('a record survives a restart', () => {
  const storage = createStorage();
  openItems(storage).items.put({ id: 'a', count: 1 });

  expect(openItems(storage).items.list()).toEqual([{ id: 'a', count: 1 }]);
});

test.each(['{"id":"b","cou', '{"id":"b","count":"many"}', ''])(
  'the unreadable record %j does not cost the others',
  text => {
    const { items } = openItems(createStorage({ ...ITEM_A, 'item/b': text }));

    expect(items.list()).toEqual([{ id: 'a', count: 1 }]);
  },
);

test('an unreadable record is set aside before a write replaces it', () => {
  const storage = createStorage({ 'item/a': 'damaged' });

  openItems(storage).items.put({ id: 'a', count: 1 });

  expect(dumpStorage(storage)).toEqual({
    ...ITEM_A,
    'unreadable/item/a/0': 'damaged',
  });
});

test('a failed write is reported and keeps the previous record', () => {
  const onWriteError = jest.fn();
  const { items } = openItems(
    failWrites(createStorage(ITEM_A), 'item/a'),
    onWriteError,
  );

  expect(items.put({ id: 'a', count: 2 })).toBe(false);
  expect(items.get('a').count).toBe(1);
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test('writeAll changes nothing when one write fails', () => {
  const storage = createStorage(ITEM_A);

  expect(
    openItems(failWrites(storage, 'item/b')).database.writeAll(TWO_ENTRIES),
  ).toBe(false);
  expect(dumpStorage(storage)).toEqual(ITEM_A);
});

test('a writeAll that the OS interrupts is undone at the next launch', () => {
  const storage = createStorage(ITEM_A);
  let textsAtInterruption;
  const observedStorage = {
    ...storage,
    set: (key, text) => {
      textsAtInterruption = dumpStorage(storage);
      storage.set(key, text);
    },
  };
  openItems(observedStorage).database.writeAll(TWO_ENTRIES);

  expect(openItems(createStorage(textsAtInterruption)).items.list()).toEqual([
    { id: 'a', count: 1 },
  ]);
});

test('clear keeps retained keys only', () => {
  const storage = createStorage({ ...ITEM_A, retained: 'true' });
  const { database } = openItems(storage);
  database.retainKey('retained');

  database.clear();

  expect(dumpStorage(storage)).toEqual({ retained: 'true' });
});

test('only the migrations after the stored version run', () => {
  const storage = createStorage({ schemaVersion: '2' });
  const migrations = [jest.fn(), jest.fn(), jest.fn()];

  migrateStorage(storage, migrations);

  expect(migrations.map(migrate => migrate.mock.calls.length)).toEqual([
    0, 1, 1,
  ]);
  expect(storage.getString('schemaVersion')).toBe('4');
});

test('the key list follows writes and removals', () => {
  const { database } = openItems(createStorage(ITEM_A));

  database.write('item/b', { id: 'b', count: 1 });
  expect(database.listKeys('item/')).toEqual(['item/a', 'item/b']);
  database.remove('item/a');

  expect(database.listKeys('item/')).toEqual(['item/b']);
});

test('a collection reads no record until it is used', () => {
  const storage = createStorage(ITEM_A);
  const getString = jest.spyOn(storage, 'getString');

  openItems(storage);

  expect(getString).not.toHaveBeenCalledWith('item/a');
});
