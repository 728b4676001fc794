import { advanceTime } from '../../../testing/fakeTime';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { findCatalogDesign } from '../../data/catalog';
import { useRuntime } from '../../hooks/useRuntime';
import { PlayableKeyboard } from './PlayableKeyboard';

const DESIGN = {
  ...findCatalogDesign('night_drive'),
  switchBankId: 'blue_click',
  heightMm: 6,
  vibration: 80,
  effects: [],
  burst: null,
  led: { on: false, mode: 0, color: 0, brightness: 0 },
};

async function renderKeyboard({ countsTaps = true, settings = {} } = {}) {
  const { services } = createTestServices({ settings });
  let runtime;
  function Fixture() {
    runtime = useRuntime();
    return (
      <PlayableKeyboard
        design={DESIGN}
        testArea="test"
        countsTaps={countsTaps}
      />
    );
  }
  await renderComponent(<Fixture />, services);
  const keyboard = await createKeyboardDriver('test');
  await advanceTime(50);
  const getTapCount = () => runtime.tapCounter.liveStore.getState().todayTaps;
  return { ...services, keyboard, getTapCount };
}

test("a tap plays the design's switch, panned by column", async () => {
  const { keyboard, audio } = await renderKeyboard();

  await keyboard.tapKey(0);
  await keyboard.tapKey(3);

  const [left, , right] = audio.listStartedSamples();
  expect(left.bankId).toBe('blue_click');
  expect(left.pan).toBeLessThan(0);
  expect(right.pan).toBeGreaterThan(0);
});

test('a press vibrates by vibration, height and master vibration', async () => {
  const { keyboard, haptics } = await renderKeyboard({
    settings: { masterVibration: 50 },
  });

  await keyboard.tapKey(0);

  expect(haptics.pulseIntensities).toEqual([20]);
});

test('a press does not vibrate when the master vibration is off', async () => {
  const { keyboard, haptics } = await renderKeyboard({
    settings: { masterVibration: 0 },
  });

  await keyboard.tapKey(0);

  expect(haptics.pulseIntensities).toEqual([]);
});

test('a chord sounds every key and vibrates once', async () => {
  const { keyboard, audio, haptics } = await renderKeyboard();

  await keyboard.touchKey(0, 0);
  await keyboard.touchKey(1, 1);
  await keyboard.touchKey(2, 2);

  expect(audio.listStartedSamples()).toHaveLength(3);
  expect(haptics.pulseIntensities).toHaveLength(1);
});

test('each of 30 taps a second vibrates', async () => {
  const { keyboard, clock, haptics } = await renderKeyboard();

  for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
    await keyboard.tapKey(0);
    clock.advanceTime(33);
  }

  expect(haptics.pulseIntensities).toHaveLength(5);
});

test.each([
  [true, 1],
  [false, 0],
])('with countsTaps %s, a tap adds %d', async (countsTaps, expectedCount) => {
  const { keyboard, getTapCount } = await renderKeyboard({ countsTaps });

  await keyboard.tapKey(0);

  expect(getTapCount()).toBe(expectedCount);
});
