import { createTestServices } from '../../testing/testServices';
import { findCatalogDesign } from '../data/catalog';
import { designSchema } from '../domain/design';
import { resizeKeyboard } from '../domain/designEdits';
import { hasUnsavedChanges } from '../domain/studioDraft';
import { createRuntime } from '../runtime/createRuntime';

const CATALOG_DESIGN = findCatalogDesign('night_drive');

function openStudio() {
  const { services, switches } = createTestServices();
  const runtime = createRuntime(services);
  runtime.studio.openDesign(CATALOG_DESIGN);
  const getDraft = () => runtime.studio.store.getState().draft;
  return { ...runtime, switches, getDraft };
}

test('saving a catalog design twice creates one copy and updates it', () => {
  const { studio, designs } = openStudio();

  studio.saveDraft();
  studio.editDesign({ material: 'jelly' });
  studio.saveDraft();

  expect(designs.list()).toMatchObject([
    { material: 'jelly', isCatalog: false },
  ]);
});

test('the history survives Save', () => {
  const { studio, getDraft } = openStudio();
  studio.editDesign({ material: 'jelly' });
  studio.saveDraft();

  studio.undoEdit();

  expect(getDraft().history.present.material).toBe(CATALOG_DESIGN.material);
  expect(hasUnsavedChanges(getDraft())).toBe(true);
});

test('undoing every edit leaves no unsaved changes', () => {
  const { studio, getDraft } = openStudio();
  studio.editDesign({ material: 'jelly' });

  studio.undoEdit();

  expect(hasUnsavedChanges(getDraft())).toBe(false);
});

test('a failed save keeps the unsaved changes', () => {
  const { studio, switches, getDraft } = openStudio();
  studio.editDesign({ material: 'jelly' });
  switches.setState({ storage: 'full' });

  expect(studio.saveDraft()).toBeNull();
  expect(hasUnsavedChanges(getDraft())).toBe(true);
});

test('unsaved changes are restored after a restart, as one undo step', () => {
  const { studio, services } = openStudio();
  studio.editDesign({ material: 'jelly' });
  studio.editDesign({ heightMm: 2 });

  const restartedStudio = createRuntime(services).studio;
  restartedStudio.restoreDraft();

  expect(restartedStudio.store.getState().draft.history).toMatchObject({
    past: [{ material: CATALOG_DESIGN.material }],
    present: { material: 'jelly', heightMm: 2 },
  });
});

test('a saved draft is not restored', () => {
  const { studio, services } = openStudio();
  studio.editDesign({ material: 'jelly' });
  studio.saveDraft();

  expect(createRuntime(services).studio.restoreDraft()).toBe(false);
});

test.each(['denied', 'cancelled', 'failed'])(
  'a %s photo import keeps the scene',
  async result => {
    const { studio, switches, getDraft } = openStudio();
    switches.setState({ photos: result });

    expect(await studio.importPhoto()).toBe(result);
    expect(hasUnsavedChanges(getDraft())).toBe(false);
  },
);

test('a photo that arrives after another design opened is not applied', async () => {
  const { studio, getDraft } = openStudio();

  const pendingImport = studio.importPhoto();
  studio.openDesign(findCatalogDesign('big_escape'));
  await pendingImport;

  expect(getDraft().history.present.scenePhotoUri).toBeNull();
});

test('a restored draft keeps a change that was saved elsewhere in the meantime', () => {
  const { studio, library, services } = openStudio();
  const savedDesign = studio.saveDraft();
  studio.editDesign({ material: 'jelly' });
  library.saveDesign({ ...savedDesign, switchBankId: 'office_dome' });
  const restartedStudio = createRuntime(services).studio;

  restartedStudio.restoreDraft();

  expect(restartedStudio.saveDraft()).toMatchObject({
    material: 'jelly',
    switchBankId: 'office_dome',
  });
});

test('a restored draft stays valid after its design was resized elsewhere', () => {
  const { studio, library, services } = openStudio();
  const savedDesign = studio.saveDraft();
  const capColors = savedDesign.capColors.with(0, '#123456');
  studio.editDesign({ capColors });
  library.saveDesign({ ...savedDesign, ...resizeKeyboard(savedDesign, 4) });
  const restartedStudio = createRuntime(services).studio;

  restartedStudio.restoreDraft();

  expect(designSchema.parse(restartedStudio.saveDraft())).toMatchObject({
    capColors,
  });
});
