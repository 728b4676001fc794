import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { Text } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { advanceTime } from '../../../testing/fakeTime';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { findCatalogDesign } from '../../data/catalog';
import { Keyboard } from './Keyboard';

const DESIGN = {
  ...findCatalogDesign('night_drive'),
  heightMm: 10,
  effects: [],
  burst: null,
  led: { on: false, mode: 0, color: 0, brightness: 0 },
};
const HIDDEN = { includeHiddenElements: true };

async function renderKeyboard(props = {}) {
  const { services, switches } = createTestServices();
  const handle = createRef();
  const transitions = [];
  const onRender = jest.fn();
  const createElement = overrides => (
    <Profiler id="keyboard" onRender={onRender}>
      <Keyboard
        ref={handle}
        design={DESIGN}
        testArea="test"
        onKeyPress={keyIndex => transitions.push(`press ${keyIndex}`)}
        onKeyRelease={keyIndex => transitions.push(`release ${keyIndex}`)}
        {...props}
        {...overrides}
      />
    </Profiler>
  );
  await renderComponent(createElement(), services);
  const keyboard = await createKeyboardDriver('test');
  await advanceTime(50);
  const updateProps = overrides => screen.rerender(createElement(overrides));
  return { keyboard, handle, transitions, onRender, switches, updateProps };
}

function getCap(keyIndex) {
  const cell = screen.getByTestId(`test-key-${keyIndex}`, HIDDEN);
  return cell.queryAll(node => node.props.testID === 'keyboard-cap-view')[0];
}

function getTravel(keyIndex) {
  return getAnimatedStyle(getCap(keyIndex)).transform[0].translateY;
}

/** Lists what `worklet` and its callees capture that is undefined or a plain function. */
function listNonWorkletCaptures(worklet) {
  return Object.values(worklet.__closure ?? []).flatMap(value => {
    if (isWorkletFunction(value)) {
      return listNonWorkletCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [value] : [];
  });
}

describe('touch', () => {
  test('every gesture callback is a worklet', async () => {
    await renderKeyboard();

    const { config } = getByGestureTestId('test-keyboard-gesture');
    const callbacks = Object.entries(config).filter(([name]) =>
      name.startsWith('on'),
    );
    expect(callbacks).toHaveLength(5);
    expect(callbacks.filter(([, value]) => !isWorkletFunction(value))).toEqual(
      [],
    );
  });

  // A browser and Jest call any function from a worklet; a phone throws.
  test('the worklets capture no JS-thread function but the scheduled callback', async () => {
    await renderKeyboard();
    const { config } = getByGestureTestId('test-keyboard-gesture');

    const captures = listNonWorkletCaptures(config.onTouchesMove);

    expect(captures).toEqual([scheduleOnRN, expect.any(Function)]);
  });

  test('reports a press on touch and a release on lift', async () => {
    const { keyboard, transitions } = await renderKeyboard();

    await keyboard.tapKey(6);

    expect(transitions).toEqual(['press 6', 'release 6']);
  });

  test('calls the latest callback', async () => {
    const { keyboard, updateProps } = await renderKeyboard();
    const onKeyPress = jest.fn();

    await updateProps({ onKeyPress });
    await keyboard.touchKey(2);

    expect(onKeyPress).toHaveBeenCalledWith(2);
  });

  test('a press does not render', async () => {
    const { keyboard, onRender } = await renderKeyboard();
    onRender.mockClear();

    await keyboard.touchKey(0);
    await keyboard.slideToKey(3);
    await keyboard.liftFinger();
    await advanceTime(500);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a held key stays down when the design is edited', async () => {
    const { keyboard, transitions, updateProps } = await renderKeyboard();
    await keyboard.touchKey(0);

    await updateProps({ design: { ...DESIGN, material: 'metal' } });
    await advanceTime(50);

    expect(transitions).toEqual(['press 0']);
  });

  test.each([
    [
      'the system cancels the touch',
      ({ keyboard }) => keyboard.cancelTouches(),
    ],
    ['the window rotates', ({ keyboard }) => keyboard.resizeKeyboard(700, 300)],
    [
      'the app enters the background',
      ({ switches }) =>
        act(() => switches.setState({ appState: 'background' })),
    ],
  ])('releases every key when %s', async (_, interruptTouches) => {
    const fixture = await renderKeyboard();
    await fixture.keyboard.touchKey(0, 0);
    await fixture.keyboard.touchKey(5, 1);

    await interruptTouches(fixture);
    await advanceTime(50);

    expect(fixture.transitions.slice(2)).toEqual(['release 0', 'release 5']);
  });
});

describe('animation', () => {
  test('a held key travels 0.4 dp per millimetre of height', async () => {
    const { keyboard } = await renderKeyboard();

    await keyboard.touchKey(0);
    await advanceTime(60);

    expect(getTravel(0)).toBe(4);
  });

  test('a released key overshoots and comes to rest', async () => {
    const { keyboard } = await renderKeyboard();
    await keyboard.touchKey(0);
    await advanceTime(60);

    await keyboard.liftFinger();
    const travels = [];
    for (let frame = 0; frame < 40; frame++) {
      await advanceTime(16);
      travels.push(getTravel(0));
    }

    expect(Math.min(...travels)).toBeLessThan(-0.2);
    expect(travels.at(-1)).toBe(0);
  });

  test('a key that a swipe crosses within one event still moves', async () => {
    const { keyboard } = await renderKeyboard();

    await keyboard.touchKey(0);
    await keyboard.slideToKey(2);
    await advanceTime(40);

    expect(getTravel(1)).toBeGreaterThan(2);
  });
});

describe('handle', () => {
  test('moves a key without a callback or a render', async () => {
    const { handle, transitions, onRender } = await renderKeyboard();
    onRender.mockClear();

    handle.current.pressKey(3);
    await advanceTime(100);

    expect(getTravel(3)).toBe(4);
    expect(transitions).toEqual([]);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('releaseAllKeys leaves down only the key that a finger holds', async () => {
    const { keyboard, handle } = await renderKeyboard();
    await keyboard.touchKey(0);
    handle.current.pressKey(1);
    await advanceTime(100);

    handle.current.releaseAllKeys();
    await advanceTime(1000);

    expect([getTravel(0), getTravel(1)]).toEqual([4, 0]);
  });

  test('releasing a key that is up does not move it', async () => {
    const { handle } = await renderKeyboard();

    handle.current.releaseKey(1);
    await advanceTime(50);

    expect(getTravel(1)).toBe(0);
  });
});

describe('screen readers', () => {
  test('a label names the key and its legend', async () => {
    const legends = DESIGN.legends.with(1, {
      type: 'icon',
      value: 'pine-tree',
    });

    await renderKeyboard({ design: { ...DESIGN, legends } });

    expect(
      screen.getByRole('button', { name: 'Key 2, pine tree' }),
    ).toBeOnTheScreen();
  });

  test.each(['accessibilityAction', 'accessibilityTap'])(
    '%s presses and then releases the key',
    async eventName => {
      const { transitions } = await renderKeyboard();

      await fireEvent(screen.getByTestId('test-key-7'), eventName);
      await advanceTime(200);

      expect(transitions).toEqual(['press 7', 'release 7']);
    },
  );

  test('a non-interactive keyboard has no buttons', async () => {
    await renderKeyboard({ isInteractive: false });

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('a keyboard that is not interactive disables its gesture', async () => {
    await renderKeyboard({ isInteractive: false });

    const { config } = getByGestureTestId('test-keyboard-gesture');
    expect(config.enabled).toBe(false);
  });
});

test('an overlay is drawn on its key', async () => {
  await renderKeyboard({
    renderKeyOverlay: keyIndex => (keyIndex === 4 ? <Text>Lit</Text> : null),
  });

  expect(screen.getByTestId('test-key-4')).toContainElement(
    screen.getByText('Lit'),
  );
});

test.each([
  ['colour', { capColors: DESIGN.capColors.with(5, '#123456') }],
  [
    'legend',
    { legends: DESIGN.legends.with(5, { type: 'word', value: 'hi' }) },
  ],
])("editing one key's %s renders only that key", async (_, changes) => {
  const { updateProps } = await renderKeyboard();
  // A host element receives a new props object whenever its component renders.
  const listCapProps = () =>
    DESIGN.capColors.map((__, index) => getCap(index).props);
  const previousProps = listCapProps();

  await updateProps({ design: { ...DESIGN, ...changes } });

  const renderedIndices = listCapProps().flatMap((props, index) =>
    props === previousProps[index] ? [] : [index],
  );
  expect(renderedIndices).toEqual([5]);
});
