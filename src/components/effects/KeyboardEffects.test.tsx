import { act, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../../testing/fakeTime';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { findCatalogDesign } from '../../data/catalog';
import { EFFECTS, LED_MODES } from '../../domain/design';
import { ReducedMotionContext } from '../../hooks/useReducedMotion';
import { Keyboard } from '../keyboard/Keyboard';
import { getLedOpacity } from '../keyboard/ledGlow';

const PLAIN_DESIGN = {
  ...findCatalogDesign('peach_jelly'),
  led: { on: false, mode: 0, color: 0, brightness: 0 },
  effects: [],
  burst: null,
};
const EVERYTHING = {
  led: createLed('wave'),
  effects: [...EFFECTS],
  burst: 'fireworks',
};
const LONGEST_EFFECT_MS = 2400;

function createLed(mode, brightness = 100) {
  return { on: true, mode: LED_MODES.indexOf(mode), color: 0, brightness };
}

async function renderKeyboard(overrides, { isMotionReduced = false } = {}) {
  const { services, switches } = createTestServices();
  const handle = createRef();
  const onRender = jest.fn();
  const createElement = fields => (
    <ReducedMotionContext value={isMotionReduced}>
      <Profiler id="keyboard" onRender={onRender}>
        <Keyboard
          ref={handle}
          design={{ ...PLAIN_DESIGN, ...fields }}
          testArea="test"
        />
      </Profiler>
    </ReducedMotionContext>
  );
  await renderComponent(createElement(overrides), services);
  const keyboard = await createKeyboardDriver('test');
  await advanceTime(50);
  const setForeground = isForeground =>
    act(async () =>
      switches.setState({
        appState: isForeground ? 'foreground' : 'background',
      }),
    );
  const updateDesign = fields => screen.rerender(createElement(fields));
  return {
    keyboard,
    handle: handle.current,
    onRender,
    setForeground,
    updateDesign,
  };
}

function listViews(name) {
  return screen.queryAllByTestId(`effects-${name}-view`, {
    includeHiddenElements: true,
  });
}

function listOpacities(name) {
  return listViews(name).map(view => getAnimatedStyle(view).opacity);
}

function countVisibleViews(name) {
  return listOpacities(name).filter(opacity => opacity > 0).length;
}

async function tapRepeatedly(keyboard, tapCount, afterTap = () => {}) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await keyboard.tapKey(tapIndex % PLAIN_DESIGN.size);
    await advanceTime(50);
    afterTap();
  }
}

describe('press effects', () => {
  test.each([
    ['capGlow', 'cap-glow'],
    ['ring', 'ring'],
    ['floatingLegend', 'legend'],
    ['screenPulse', 'pulse'],
  ])('%s appears on a press and then disappears', async (effect, name) => {
    const { keyboard } = await renderKeyboard({ effects: [effect] });

    await keyboard.tapKey(1);
    await advanceTime(150);
    expect(countVisibleViews(name)).toBe(1);

    await advanceTime(LONGEST_EFFECT_MS);
    expect(countVisibleViews(name)).toBe(0);
  });

  test('underglow brightens on a press', async () => {
    const { keyboard } = await renderKeyboard({ effects: ['underglow'] });
    const [idleOpacity] = listOpacities('underglow');

    await keyboard.tapKey(1);
    await advanceTime(150);

    expect(listOpacities('underglow')[0]).toBeGreaterThan(2 * idleOpacity);
  });

  test.each([
    { effects: ['caseBounce'], isMotionReduced: false, isDisplaced: true },
    { effects: ['caseBounce'], isMotionReduced: true, isDisplaced: false },
    { effects: [], isMotionReduced: false, isDisplaced: false },
  ])(
    'the case bounces: %j',
    async ({ effects, isMotionReduced, isDisplaced }) => {
      const { keyboard } = await renderKeyboard(
        { effects },
        { isMotionReduced },
      );

      await keyboard.tapKey(1);
      await advanceTime(60);

      const [{ translateY }] = getAnimatedStyle(
        listViews('bounce')[0],
      ).transform;
      expect(translateY > 0).toBe(isDisplaced);
    },
  );

  test('20 presses in a second start 3 screen pulses', async () => {
    const { keyboard } = await renderKeyboard({ effects: ['screenPulse'] });
    const listScales = () =>
      listViews('pulse').map(view => getAnimatedStyle(view).transform[2].scale);
    let previousScales = listScales();
    let pulseCount = 0;

    // A wave only grows, so a smaller scale marks a start.
    await tapRepeatedly(keyboard, 20, () => {
      const scales = listScales();
      pulseCount += scales.filter(
        (scale, index) => scale < previousScales[index],
      ).length;
      previousScales = scales;
    });

    expect(pulseCount).toBe(3);
  });
});

describe('bursts', () => {
  test('a finger press starts a burst', async () => {
    const { keyboard } = await renderKeyboard({ burst: 'confetti' });

    await keyboard.tapKey(0);
    await advanceTime(150);

    expect(countVisibleViews('particle')).toBeGreaterThan(0);
  });

  test('fireBurst starts a burst without a render', async () => {
    const { handle, onRender } = await renderKeyboard({ burst: 'confetti' });
    onRender.mockClear();

    handle.fireBurst(0);
    await advanceTime(150);

    expect(countVisibleViews('particle')).toBeGreaterThan(0);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('selecting a burst does not replay earlier presses', async () => {
    const { keyboard, updateDesign } = await renderKeyboard({});
    await keyboard.tapKey(0);

    await updateDesign({ burst: 'confetti' });
    await advanceTime(150);

    expect(countVisibleViews('particle')).toBe(0);
  });

  test.each([true, false])('pressKey honours hasBurst: %s', async hasBurst => {
    const { handle } = await renderKeyboard({ burst: 'confetti' });

    handle.pressKey(0, { hasBurst });
    await advanceTime(150);

    expect(countVisibleViews('particle') > 0).toBe(hasBurst);
  });
});

describe('LED', () => {
  test('brightness limits the opacity', async () => {
    await renderKeyboard({ led: createLed('breathe', 40) });

    expect(listOpacities('led')[0]).toBeCloseTo(getLedOpacity(40));
  });

  test('ripple starts at the pressed key', async () => {
    const { keyboard } = await renderKeyboard({ led: createLed('ripple') });

    await keyboard.tapKey(3);
    await advanceTime(50);

    const opacities = listOpacities('led');
    expect(opacities[3]).toBeGreaterThan(2 * opacities[0]);
  });

  test('a looping mode resumes in the foreground', async () => {
    const { setForeground } = await renderKeyboard({ led: createLed('wave') });
    await setForeground(false);
    await setForeground(true);
    await advanceTime(50);
    const initialOpacities = listOpacities('led');

    await advanceTime(300);

    expect(listOpacities('led')).not.toEqual(initialOpacities);
  });
});

test('reduced motion leaves only the effects that fade in place', async () => {
  await renderKeyboard(EVERYTHING, { isMotionReduced: true });

  const names = [
    'led',
    'cap-glow',
    'ring',
    'legend',
    'underglow',
    'pulse',
    'particle',
  ];
  expect(names.filter(name => listViews(name).length > 0)).toEqual([
    'cap-glow',
    'underglow',
  ]);
});

describe('cost', () => {
  test('20 presses a second render nothing and mount nothing', async () => {
    const { keyboard, onRender } = await renderKeyboard(EVERYTHING);
    const countNodes = () => screen.root.queryAll(() => true).length;
    const nodeCounts = new Set([countNodes()]);
    onRender.mockClear();

    await tapRepeatedly(keyboard, 20, () => nodeCounts.add(countNodes()));

    expect(onRender).not.toHaveBeenCalled();
    expect(nodeCounts.size).toBe(1);
  });

  test('no frame is requested after the effects end', async () => {
    const { keyboard } = await renderKeyboard({
      ...EVERYTHING,
      led: createLed('ripple'),
    });

    await keyboard.tapKey(0);
    await advanceTime(LONGEST_EFFECT_MS);

    expect(await countFrameRequests()).toBe(0);
  });

  test('a looping LED requests frames', async () => {
    await renderKeyboard({ led: createLed('wave') });

    expect(await countFrameRequests()).toBeGreaterThan(0);
  });

  test('no frame is requested in the background', async () => {
    const { keyboard, setForeground } = await renderKeyboard(EVERYTHING);
    await keyboard.tapKey(0);
    await advanceTime(400);

    await setForeground(false);
    await advanceTime(100);

    expect(await countFrameRequests()).toBe(0);
  });
});

async function countFrameRequests() {
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  await advanceTime(200);
  const requestCount = requestFrame.mock.calls.length;
  requestFrame.mockRestore();
  return requestCount;
}
