import { flushPromises } from '../../testing/flushPromises';
import { launchRuntime } from '../../testing/testRuntime';
import { createTestServices } from '../../testing/testServices';
import { findCatalogDesign } from '../data/catalog';
import { MAX_UNDO_STEPS } from '../domain/editHistory';
import { deleteAllData } from './deleteAllData';
import { startPhotoCleanup } from './photoCleanup';

const CATALOG_DESIGN = findCatalogDesign('night_drive');

async function importPhotoIntoDraft() {
  const runtime = launchRuntime(
    createTestServices().services,
    startPhotoCleanup,
  );
  runtime.studio.openDesign(CATALOG_DESIGN);
  await runtime.studio.importPhoto();
  return runtime;
}

async function countPhotos({ services }) {
  await flushPromises();
  return (await services.photos.listPhotos()).length;
}

test('a photo stays while a redo step refers to it', async () => {
  const runtime = await importPhotoIntoDraft();

  runtime.studio.undoEdit();

  expect(await countPhotos(runtime)).toBe(1);
});

test('a photo goes when its last undo step leaves the history', async () => {
  const runtime = await importPhotoIntoDraft();
  runtime.studio.editDesign({ scenePhotoUri: null });
  for (let vibration = 1; vibration < MAX_UNDO_STEPS; vibration++) {
    runtime.studio.editDesign({ vibration });
  }
  expect(await countPhotos(runtime)).toBe(1);

  runtime.studio.editDesign({ vibration: 0 });

  expect(await countPhotos(runtime)).toBe(0);
});

test('a photo goes when the draft is discarded', async () => {
  const runtime = await importPhotoIntoDraft();

  runtime.studio.openDesign(CATALOG_DESIGN);

  expect(await countPhotos(runtime)).toBe(0);
});

test("an unsaved draft's photo survives a restart", async () => {
  const { services } = await importPhotoIntoDraft();

  expect(await countPhotos(launchRuntime(services, startPhotoCleanup))).toBe(1);
});

test('a photo that only a lost redo step referred to goes at the next launch', async () => {
  const { services, studio } = await importPhotoIntoDraft();
  studio.undoEdit();

  expect(await countPhotos(launchRuntime(services, startPhotoCleanup))).toBe(0);
});

test('a shared photo goes with the last design that uses it', async () => {
  const runtime = await importPhotoIntoDraft();
  const { library, studio } = runtime;
  const original = studio.saveDraft();
  const copy = library.saveDesign(library.createCopy(original));
  studio.closeDraft();
  library.deleteDesign(original.id);
  expect(await countPhotos(runtime)).toBe(1);

  library.deleteDesign(copy.id);

  expect(await countPhotos(runtime)).toBe(0);
});

test('deleting all data deletes every photo', async () => {
  const runtime = await importPhotoIntoDraft();
  runtime.studio.saveDraft();
  await runtime.studio.importPhoto();

  deleteAllData(runtime);

  expect(await countPhotos(runtime)).toBe(0);
});

test('the photo of an unreadable design stays', async () => {
  const { services } = createTestServices();
  await services.photos.importPhoto('kept.jpg');
  services.storage.set('design/damaged', '{"scenePhotoUri":"kept.jpg","si');

  expect(await countPhotos(launchRuntime(services, startPhotoCleanup))).toBe(1);
});
