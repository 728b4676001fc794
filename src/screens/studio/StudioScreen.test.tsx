import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';
import { CATALOG } from '../../data/catalog';
import { STARTER_DESIGN } from '../../data/starterDesign';
import { resizeKeyboard } from '../../domain/designEdits';
import { createRuntime } from '../../runtime/createRuntime';

const DESIGN = {
  ...STARTER_DESIGN,
  id: 'mine',
  name: 'Mine',
  isCatalog: false,
  heightMm: 6,
};

const pressElement = name =>
  fireEvent.press(screen.getByTestId(`studio-${name}`));
const typeText = (name, text) =>
  fireEvent.changeText(screen.getByTestId(`studio-${name}-input`), text);

async function openStudio(tabId, seed = {}, designId = DESIGN.id) {
  const { services, switches } = createTestServices({
    designs: [DESIGN],
    ...seed,
  });
  await renderApp(services, `studio/${designId}`);
  await pressElement(`${tabId}-tab`);
  const readStores = () => createRuntime(services);
  async function saveDesign() {
    await pressElement('save-button');
    return readStores().designs.get(DESIGN.id);
  }
  return { ...services, switches, readStores, saveDesign };
}

test('a switch plays when it is selected', async () => {
  const { audio } = await openStudio('switch');

  await pressElement('switch-option-blue_click');

  await waitFor(() =>
    expect(audio.listStartedSamples()[0]).toMatchObject({
      bankId: 'blue_click',
    }),
  );
});

test('presses in the preview do not count as taps', async () => {
  await openStudio('height');

  await (await createKeyboardDriver('studio')).tapKey(0);
  await fireEvent.press(screen.getByTestId('header-back-button'));

  expect(await screen.findByTestId('home-tap-count')).toHaveTextContent('0');
});

test('vibration is felt while it is adjusted', async () => {
  const { haptics } = await openStudio('vibration');

  await fireEvent(
    screen.getByTestId('studio-vibration-slider'),
    'valueChange',
    80,
  );

  expect(haptics.pulseIntensities).toEqual([40]);
});

test('a strength under the haptic cut-off is explained', async () => {
  await openStudio('vibration');

  await fireEvent(
    screen.getByTestId('studio-vibration-slider'),
    'valueChange',
    5,
  );

  expect(screen.getByText(/Too faint to feel/)).toBeOnTheScreen();
});

test('a colour applies to the selected keys only', async () => {
  const { saveDesign } = await openStudio('color');
  const keyboard = await createKeyboardDriver('studio');
  await pressElement('scope-option-several');
  await keyboard.tapKey(1);
  await keyboard.tapKey(4);

  await typeText('hex', 'f80');

  expect((await saveDesign()).capColors).toEqual(
    DESIGN.capColors.with(1, '#FF8800').with(4, '#FF8800'),
  );
});

test('editing one key renders only that key', async () => {
  await openStudio('legends');
  await (await createKeyboardDriver('studio')).tapKey(4);
  const listKeyProps = () =>
    screen
      .getAllByTestId('keyboard-cap-view', { includeHiddenElements: true })
      .map(cap => cap.parent.props);
  const propsBefore = listKeyProps();

  await typeText('legend', 'K');

  const renderedKeys = listKeyProps().flatMap((props, keyIndex) =>
    props === propsBefore[keyIndex] ? [] : keyIndex,
  );
  expect(renderedKeys).toEqual([4]);
});

test('an over-long word is explained and the key keeps its legend', async () => {
  await openStudio('legends');
  await pressElement('legend-option-word');

  await typeText('legend', 'keyboards');

  expect(screen.getByText(/up to 8 characters/)).toHaveTextContent(/Too long/);
  expect(screen.getByTestId('studio-legend-input')).toHaveDisplayValue(
    'keyboards',
  );
  expect(screen.getByTestId('studio-save-button')).toBeDisabled();
});

test('typing a word is one undo step', async () => {
  await openStudio('legends');
  await pressElement('next-key-button');
  await pressElement('legend-option-word');
  for (const text of ['c', 'ca', 'calm']) {
    await typeText('legend', text);
  }

  await pressElement('undo-button');

  expect(screen.getByTestId('studio-legend-input')).toHaveDisplayValue('W');
});

test('choosing an LED mode turns the light on', async () => {
  const { saveDesign } = await openStudio('led');

  await pressElement('led-mode-option-wave');

  expect((await saveDesign()).led).toMatchObject({ on: true, mode: 2 });
});

test('effects stack beside one burst', async () => {
  const { saveDesign } = await openStudio('effects');

  await pressElement('effect-option-capGlow');
  await pressElement('effect-option-screenPulse');
  await pressElement('burst-option-sparks');
  await pressElement('burst-option-petals');

  expect(await saveDesign()).toMatchObject({
    effects: ['capGlow', 'screenPulse'],
    burst: 'petals',
  });
});

test.each([
  ['cancelled', 0],
  ['failed', 1],
])(
  'the notice count after a %s photo import is %i',
  async (photos, noticeCount) => {
    const { switches } = await openStudio('scene');
    switches.setState({ photos });

    await pressElement('scene-option-photo');

    expect(screen.queryAllByTestId('studio-photo-notice')).toHaveLength(
      noticeCount,
    );
  },
);

test('a blank name is explained and the design keeps its name', async () => {
  await openStudio('height');
  await pressElement('name-button');

  await typeText('name', 'M');
  await typeText('name', '');

  expect(screen.getByText('Give your design a name.')).toBeOnTheScreen();
  expect(screen.getByTestId('studio-name-text')).toHaveTextContent('Mine');
});

test('Duplicate copies the unsaved changes and leaves the original as saved', async () => {
  const { readStores } = await openStudio('material');
  await pressElement('material-option-jelly');
  await pressElement('name-button');

  await pressElement('duplicate-button');

  expect(readStores().designs.list()).toMatchObject([
    DESIGN,
    { name: 'Mine copy', material: 'jelly' },
  ]);
});

test('Delete removes the design from Favourites and Recents', async () => {
  const { readStores } = await openStudio('height', {
    favorites: [{ designId: DESIGN.id, addedAt: DESIGN.createdAt }],
    recents: [{ designId: DESIGN.id, openedAt: DESIGN.createdAt }],
  });
  await pressElement('name-button');
  await pressElement('delete-button');

  await pressElement('delete-dialog-confirm');

  const { designs, favorites, recents } = readStores();
  expect([designs, favorites, recents].flatMap(store => store.list())).toEqual(
    [],
  );
});

test('Next keycap skips locked designs', async () => {
  const lockedIndex = CATALOG.findIndex(design => design.unlockTaps > 0);
  const expectedDesign = CATALOG.slice(lockedIndex).find(
    design => design.unlockTaps === 0,
  );
  await openStudio('height', {}, CATALOG[lockedIndex - 1].id);

  await pressElement('next-button');

  expect(screen.getByTestId('studio-name-text')).toHaveTextContent(
    expectedDesign.name,
  );
});

test('a link to a locked design explains the lock and opens another design', async () => {
  const lockedDesign = CATALOG.find(design => design.unlockTaps > 0);

  await openStudio('height', {}, lockedDesign.id);

  expect(screen.getByTestId('toast-message')).toHaveTextContent(
    /unlocks after/,
  );
  expect(screen.getByTestId('studio-name-text')).not.toHaveTextContent(
    lockedDesign.name,
  );
});

test('a failed save at the prompt stays on the edited design', async () => {
  const { switches } = await openStudio('material');
  await pressElement('material-option-jelly');
  await pressElement('next-button');
  switches.setState({ storage: 'full' });

  await pressElement('unsaved-dialog-save');

  expect(screen.getByTestId('toast-message')).toHaveTextContent(
    /Couldn’t save/,
  );
  expect(screen.getByTestId('studio-material-option-jelly')).toBeChecked();
});

test('trying a smaller size on the way to a larger one keeps the legends', async () => {
  const { saveDesign } = await openStudio('case');

  await pressElement('size-option-1');
  await pressElement('size-option-25');

  expect((await saveDesign()).legends).toEqual(
    resizeKeyboard(DESIGN, 25).legends,
  );
});

test('Next keycap continues through the catalog after a copy is saved', async () => {
  const [, openedDesign, expectedDesign] = CATALOG.filter(
    design => design.unlockTaps === 0,
  );
  await openStudio('height', {}, openedDesign.id);
  await pressElement('save-button');

  await pressElement('next-button');

  expect(screen.getByTestId('studio-name-text')).toHaveTextContent(
    expectedDesign.name,
  );
});
