import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleData } from '../../../dev/seeds';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices, TODAY } from '../../../testing/testServices';
import { findCatalogDesign } from '../../data/catalog';

async function openGallery(seed) {
  const { services } = createTestServices(seed);
  await renderApp(services, 'gallery');
  return services;
}

const listCardIds = () =>
  screen
    .getAllByTestId(/^gallery-card-/)
    .map(card => card.props.testID.replace('gallery-card-', ''));

test('the filters combine size and material', async () => {
  await openGallery();

  await fireEvent.press(screen.getByTestId('gallery-size-16'));
  await fireEvent.press(screen.getByTestId('gallery-material-pbt'));

  const summaries = listCardIds()
    .map(findCatalogDesign)
    .map(({ size, material }) => `${size} ${material}`);
  expect(new Set(summaries)).toEqual(new Set(['16 pbt']));
});

test('a filter without a match offers to clear it', async () => {
  await openGallery();
  await fireEvent.press(screen.getByTestId('gallery-size-25'));
  await fireEvent.press(screen.getByTestId('gallery-material-glass'));

  await fireEvent.press(screen.getByTestId('gallery-clear-button'));

  expect(screen.getByTestId('gallery-card-night_drive')).toBeOnTheScreen();
});

test('a thousand user designs mount only the first rows, newest first', async () => {
  await openGallery(
    createSampleData(TODAY, { dayCount: 1, designCount: 1000 }),
  );

  expect(listCardIds()[0]).toBe('sample_999');
  expect(listCardIds().length).toBeLessThan(30);
});

test.each([
  ['a long press', 'longPress'],
  ['the accessibility action', 'accessibilityAction'],
])('%s previews the press and the release', async (_, eventName) => {
  const { audio } = await openGallery();
  const bankId = findCatalogDesign('night_drive').switchBankId;

  await fireEvent(screen.getByTestId('gallery-card-night_drive'), eventName);

  await waitFor(() =>
    expect(audio.listStartedSamples()).toMatchObject([
      { bankId, direction: 'press' },
      { bankId, direction: 'release' },
    ]),
  );
});

test('a locked card explains the lock and does not open', async () => {
  await openGallery({ dailyTaps: [{ date: TODAY, taps: 3100 }] });

  await fireEvent.press(screen.getByTestId('gallery-card-brass_works'));

  expect(screen.getByTestId('toast-message')).toHaveTextContent(
    'Brass Works unlocks after 1,900 more taps.',
  );
  expect(screen.queryByTestId('board-screen')).toBeNull();
});
