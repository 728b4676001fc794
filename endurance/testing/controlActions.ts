import { act, fireEvent } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { drawIndex, drawItem } from '../../src/domain/random';
import { getToastMessage, listReachableElements } from './elements';
import type { Action, Walk } from './walk';

const TEXTS = [
  '',
  '   ',
  'a',
  'Quiet Otter 7',
  '#1af',
  '#12AB9F',
  'e\u0301',
  '👩‍👩‍👧‍👦',
  'שלום',
  '"; DROP TABLE players; --',
  '../%00?x=<b>',
  'line\nbreak',
  'x'.repeat(500),
];

function getName({ props, type }: TestInstance): string {
  return props.testID ?? props.accessibilityLabel ?? type;
}

/** `studio-icon-option-star` and `studio-icon-option-moon` share a group, as do all elements without a test id. */
function getGroupName({ props }: TestInstance): string {
  return (props.testID ?? '').replace(
    /-(option|card|star|chip|bar|row|size|material)-(?!tab).*/,
    '-$1',
  );
}

/** Unlike `fireEvent`, this does not await the handler, which can wait for a stalled service. */
function callHandler({ props }: TestInstance, handlerName: string) {
  return act(async () => {
    props[handlerName]?.({ nativeEvent: {} });
  });
}

function isEnabledButton({ props }: TestInstance) {
  return Boolean(props.onClick) && !props.accessibilityState?.disabled;
}

/**
 * Returns an action on one reachable element that matches `predicate`. It draws a group
 * first, so that a grid of a hundred options is no likelier than a single button.
 * A write that fails during the action must give a message.
 */
function createElementAction(
  verb: string,
  predicate: (element: TestInstance) => unknown,
  perform: (element: TestInstance, walk: Walk) => Promise<unknown>,
): Action {
  return async walk => {
    const elements = listReachableElements().filter(predicate);
    const groups = [...new Set(elements.map(getGroupName))];
    if (groups.length > 0) {
      const group = drawItem(walk.random, groups);
      const element = drawItem(
        walk.random,
        elements.filter(candidate => getGroupName(candidate) === group),
      );
      walk.logAction(`${verb} ${getName(element)}`);
      const initialFailureCount = walk.device.getWriteFailureCount();
      await perform(element, walk);
      if (walk.device.getWriteFailureCount() > initialFailureCount) {
        expect(getToastMessage()).toBeDefined();
      }
    }
  };
}

export const pressButton = createElementAction(
  'press',
  isEnabledButton,
  element => callHandler(element, 'onClick'),
);

export const longPressButton = createElementAction(
  'long-press',
  element => isEnabledButton(element) && /-card-/.test(getName(element)),
  element => fireEvent(element, 'longPress'),
);

export const enterText = createElementAction(
  'type into',
  ({ type }) => type === 'TextInput',
  async (element, { random }) => {
    await fireEvent.changeText(element, drawItem(random, TEXTS));
    const endHandlers = ['onSubmitEditing', 'onBlur', 'onEndEditing'];
    await callHandler(element, drawItem(random, endHandlers));
  },
);

export const moveSlider = createElementAction(
  'move',
  ({ type }) => type === 'RNCSlider',
  async (element, { random }) => {
    const { minimumValue, maximumValue, step } = element.props;
    const stepCount = (maximumValue - minimumValue) / step;
    const value = minimumValue + step * drawIndex(random, stepCount + 1);
    await fireEvent(element, 'valueChange', value);
    if (element.props.onRNCSliderSlidingComplete) {
      await fireEvent(element, 'slidingComplete', value);
    }
  },
);

export const dismissDialog = createElementAction(
  'dismiss',
  ({ type }) => type === 'Modal',
  element => fireEvent(element, 'requestClose'),
);
