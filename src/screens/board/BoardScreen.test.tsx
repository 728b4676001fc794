import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime } from '../../../testing/fakeTime';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderApp } from '../../../testing/renderApp';
import { readStoredData } from '../../../testing/storedData';
import { createTestServices, TODAY } from '../../../testing/testServices';
import { CATALOG } from '../../data/catalog';

const LOCKED_DESIGN = CATALOG.find(design => design.unlockTaps === 1000);
const INITIAL_WINDOW = Dimensions.get('window');

afterEach(async () => {
  await act(() => Dimensions.set({ window: INITIAL_WINDOW }));
});

async function openBoard(designId = 'night_drive', seed = {}) {
  const { services } = createTestServices(seed);
  await renderApp(services, `board/${designId}`);
  const keyboard = await createKeyboardDriver('board');
  await advanceTime(50);
  return { ...services, keyboard };
}

function listDirections(audio) {
  return audio.listStartedSamples().map(sample => sample.direction);
}

function expectTapCount(expectedText) {
  expect(screen.getByTestId('board-tap-count')).toHaveTextContent(expectedText);
}

test('holding and releasing a key plays two distinct sounds and counts one tap', async () => {
  const { keyboard, audio } = await openBoard();

  await keyboard.touchKey(5);
  await advanceTime(300);
  expect(listDirections(audio)).toEqual(['press']);
  await keyboard.liftFinger();

  expect(listDirections(audio)).toEqual(['press', 'release']);
  expectTapCount('1');
});

test('sliding across three keys registers three presses', async () => {
  const { keyboard, audio } = await openBoard();

  await keyboard.touchKey(0);
  await keyboard.slideToKey(1);
  await keyboard.slideToKey(2);

  expect(listDirections(audio).filter(name => name === 'press')).toHaveLength(
    3,
  );
  expectTapCount('3');
});

test("the count continues from today's stored taps", async () => {
  const { keyboard } = await openBoard('big_escape', {
    dailyTaps: [{ date: TODAY, taps: 41 }],
  });

  await keyboard.tapKey(0);

  expectTapCount('42');
});

test('ten presses cost one storage write, a second later', async () => {
  const { keyboard, storage } = await openBoard();
  const writeValue = jest.spyOn(storage, 'set');

  for (let keyIndex = 0; keyIndex < 10; keyIndex++) {
    await keyboard.tapKey(keyIndex);
  }
  expect(writeValue).not.toHaveBeenCalled();
  await advanceTime(1000);

  expect(writeValue).toHaveBeenCalledTimes(1);
  expect(readStoredData(storage).dailyTaps).toEqual([
    { date: TODAY, taps: 10 },
  ]);
});

test('a press does not render the keyboard', async () => {
  const { keyboard } = await openBoard();
  // A host element receives a new props object whenever its component renders.
  const previousProps = screen.getByTestId('board-key-0').props;

  await keyboard.tapKey(0);
  await advanceTime(1100);

  expect(screen.getByTestId('board-key-0').props).toBe(previousProps);
});

test('opening a design records it in Recents', async () => {
  const { storage } = await openBoard('big_escape');

  expect(readStoredData(storage).recents).toMatchObject([
    { designId: 'big_escape' },
  ]);
});

test('the star adds the design to Favourites', async () => {
  const { storage } = await openBoard();

  await fireEvent.press(screen.getByLabelText('Add Night Drive to Favourites'));

  expect(readStoredData(storage).favorites).toMatchObject([
    { designId: 'night_drive' },
  ]);
  expect(
    screen.getByLabelText('Remove Night Drive from Favourites'),
  ).toBeOnTheScreen();
});

test('the pencil opens Studio', async () => {
  await openBoard();

  await fireEvent.press(screen.getByTestId('board-edit-button'));

  expect(await screen.findByTestId('studio-screen')).toBeOnTheScreen();
});

test('leaving the screen releases a held key', async () => {
  const { keyboard, audio } = await openBoard();
  await keyboard.touchKey(0);

  await fireEvent.press(screen.getByTestId('board-edit-button'));
  await advanceTime(100);

  expect(listDirections(audio)).toEqual(['press', 'release']);
});

test('a rotation keeps the keyboard mounted', async () => {
  await openBoard();
  const key = screen.getByTestId('board-key-0');

  await act(() =>
    Dimensions.set({ window: { ...INITIAL_WINDOW, width: 844, height: 390 } }),
  );

  expect(screen.getByTestId('board-key-0')).toBe(key);
});

test.each([
  ['an unknown', 'no_such_design', 'That design isn’t here any more.'],
  [
    'a locked',
    LOCKED_DESIGN.id,
    `${LOCKED_DESIGN.name} unlocks after 1 more tap.`,
  ],
])(
  '%s design returns to Home with the reason',
  async (_, designId, message) => {
    const { services } = createTestServices({
      dailyTaps: [{ date: TODAY, taps: 999 }],
    });

    await renderApp(services, `board/${designId}`);
    await advanceTime(1000);

    expect(screen.getByTestId('toast-message')).toHaveTextContent(message);
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
    expect(screen.queryByTestId('board-screen')).toBeNull();
    expect(readStoredData(services.storage).recents).toEqual([]);
  },
);

test('a design opens once its tap threshold is reached', async () => {
  await openBoard(LOCKED_DESIGN.id, {
    dailyTaps: [{ date: TODAY, taps: 1000 }],
  });

  expect(
    screen.getByRole('heading', { name: LOCKED_DESIGN.name }),
  ).toBeOnTheScreen();
});
