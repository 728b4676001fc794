import { act, screen } from '@testing-library/react-native';
import { pressElement } from '../../../testing/interactions';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderApp } from '../../../testing/renderApp';
import { readStoredData } from '../../../testing/storedData';
import { createTestServices } from '../../../testing/testServices';
import { COUNT_IN_DURATION_MS, ROUND_DURATION_MS } from '../../domain/tapGame';

const TICK_MS = 100;
const LIT_KEY_NAME = /, lit$/;
const UNLIT_KEY_NAME = /^Key \d$/;

const queryCelebration = () =>
  screen.queryByTestId('effects-celebration-view', {
    includeHiddenElements: true,
  });
const createScore = (grid, score) => ({
  id: `score_${grid}`,
  grid,
  score,
  playedAt: '2027-03-01T10:00:00.000Z',
});

async function renderGame(seed = {}) {
  const { services, switches } = createTestServices(seed);
  await renderApp(services, 'game');
  const keyboard = await createKeyboardDriver('game');

  const advanceTime = durationMs =>
    act(() => {
      services.clock.advanceTime(durationMs);
      jest.advanceTimersByTime(TICK_MS);
    });

  function tapKey(name) {
    const [key] = screen.getAllByRole('button', { name });
    return keyboard.tapKey(Number(key.props.testID.split('-').at(-1)));
  }

  async function startRound() {
    await pressElement('game-start-button');
    await advanceTime(COUNT_IN_DURATION_MS);
  }

  async function playRound(hitCount) {
    await startRound();
    for (let hitIndex = 0; hitIndex < hitCount; hitIndex++) {
      await tapKey(LIT_KEY_NAME);
    }
    await advanceTime(ROUND_DURATION_MS);
  }

  const readData = () => readStoredData(services.storage);
  const setSwitches = values => act(() => switches.setState(values));
  return {
    services,
    advanceTime,
    tapKey,
    startRound,
    playRound,
    readData,
    setSwitches,
  };
}

it.each([
  [2, 4],
  [3, 9],
])('shows grid %i with %i keys', async (grid, expectedKeyCount) => {
  await renderGame();
  await pressElement(`game-grid-option-${grid}`);
  expect(screen.getAllByTestId(/^game-key-/)).toHaveLength(expectedKeyCount);
});

it('lights no key during the count-in', async () => {
  await renderGame();
  await pressElement('game-start-button');
  expect(screen.queryByRole('button', { name: LIT_KEY_NAME })).toBeNull();
});

it('scores hits and misses', async () => {
  const { startRound, tapKey } = await renderGame();
  await startRound();
  await tapKey(LIT_KEY_NAME);
  await tapKey(LIT_KEY_NAME);
  await tapKey(UNLIT_KEY_NAME);
  expect(screen.getByTestId('game-score-text')).toHaveTextContent('1');
});

it('marks a missed key', async () => {
  const { startRound, tapKey } = await renderGame();
  await startRound();
  await tapKey(UNLIT_KEY_NAME);
  expect(screen.getByTestId('game-miss-marker')).toBeOnTheScreen();
});

it('ignores a hit between the deadline and the next timer tick', async () => {
  const { services, startRound, tapKey } = await renderGame();
  await startRound();
  services.clock.advanceTime(ROUND_DURATION_MS);
  await tapKey(LIT_KEY_NAME);
  expect(screen.getByTestId('game-score-text')).toHaveTextContent('0');
});

it('saves one score for the selected grid', async () => {
  const { playRound, advanceTime, readData } = await renderGame();
  await pressElement('game-grid-option-3');
  await playRound(2);
  await advanceTime(ROUND_DURATION_MS);
  expect(readData().gameScores).toMatchObject([{ grid: 3, score: 2 }]);
});

it('counts presses as taps', async () => {
  const { playRound, readData, setSwitches } = await renderGame();
  await playRound(2);
  await setSwitches({ appState: 'background' });
  expect(readData().dailyTaps).toMatchObject([{ taps: 2 }]);
});

it('celebrates a new best score, whatever the other grid holds', async () => {
  const gameScores = [createScore(2, 1), createScore(3, 50)];
  const { playRound } = await renderGame({ gameScores });
  await playRound(2);
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  expect(queryCelebration()).not.toBeNull();
});

it('throws no confetti with reduced motion', async () => {
  const { playRound } = await renderGame({ settings: { reducedMotion: true } });
  await playRound(1);
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  expect(queryCelebration()).toBeNull();
});

it('shows the best score beside a lower result', async () => {
  const { playRound } = await renderGame({ gameScores: [createScore(2, 50)] });
  await playRound(1);
  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best: 50')).toBeOnTheScreen();
});

it('starts the next round from 0 with the full time', async () => {
  const { playRound, advanceTime } = await renderGame();
  await playRound(1);
  await pressElement('game-again-button');
  await advanceTime(COUNT_IN_DURATION_MS);
  expect(screen.getByTestId('game-score-text')).toHaveTextContent('0');
  expect(screen.getByTestId('game-timer-text')).toHaveTextContent('30');
});

it.each([
  ['backgrounding', game => game.setSwitches({ appState: 'background' })],
  ['Stop', () => pressElement('game-stop-button')],
  ['Back', () => pressElement('header-back-button')],
])('saves no score after %s', async (_, interruptRound) => {
  const game = await renderGame();
  await game.startRound();
  await game.tapKey(LIT_KEY_NAME);
  await interruptRound(game);
  await game.advanceTime(ROUND_DURATION_MS);
  expect(game.readData().gameScores).toEqual([]);
});

it('keeps a result through backgrounding', async () => {
  const { playRound, setSwitches } = await renderGame();
  await playRound(1);
  await setSwitches({ appState: 'background' });
  expect(screen.getByTestId('game-result-title')).toBeOnTheScreen();
});

it('saves a refused score on retry', async () => {
  const { playRound, setSwitches, readData } = await renderGame();
  await setSwitches({ storage: 'full' });
  await playRound(1);
  await setSwitches({ storage: 'available' });
  await pressElement('game-retry-button');
  expect(readData().gameScores).toMatchObject([{ score: 1 }]);
});
