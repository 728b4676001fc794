import { createTestRuntime } from '../../testing/testRuntime';
import { CATALOG } from '../data/catalog';

const listIds = designs => designs.map(design => design.id);

test('Recents keeps the last ten designs, newest first', () => {
  const { library } = createTestRuntime().runtime;
  const ids = listIds(CATALOG.slice(0, 12));

  ids.forEach(library.addRecent);

  expect(listIds(library.listRecents())).toEqual(ids.slice(2).reverse());
});

test('a reopened design moves to the front after the clock is set back', () => {
  const { runtime, services } = createTestRuntime();
  ['night_drive', 'big_escape'].forEach(runtime.library.addRecent);

  services.clock.setDate(new Date('2020-01-01T10:00:00'));
  runtime.library.addRecent('night_drive');

  expect(listIds(runtime.library.listRecents())).toEqual([
    'night_drive',
    'big_escape',
  ]);
});

test('saving a catalog design creates a user copy', () => {
  const { library } = createTestRuntime().runtime;

  const savedDesign = library.saveDesign({ ...CATALOG[0], name: 'Mine' });

  expect(library.listDesigns()).toEqual([savedDesign, ...CATALOG]);
  expect(savedDesign).toMatchObject({ name: 'Mine', isCatalog: false });
});

test('deleting a design removes its favourite and recent records', () => {
  const { library, favorites, recents } = createTestRuntime().runtime;
  const { id } = library.saveDesign(CATALOG[0]);
  library.toggleFavorite(id);
  library.addRecent(id);

  library.deleteDesign(id);

  expect([...favorites.list(), ...recents.list()]).toEqual([]);
});

test('the current design is the last one opened', () => {
  const { library } = createTestRuntime().runtime;

  library.addRecent('big_escape');

  expect(library.getCurrentDesign().id).toBe('big_escape');
});

test('the current design of a fresh install is unlocked on every date', () => {
  const { runtime, services } = createTestRuntime();
  const thresholds = Array.from({ length: 365 }, (_, dayIndex) => {
    services.clock.setDate(new Date(2027, 0, 1 + dayIndex, 12));
    return runtime.library.getCurrentDesign().unlockTaps;
  });

  expect(new Set(thresholds)).toEqual(new Set([0]));
});
