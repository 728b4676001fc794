import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { TestInstance } from 'test-renderer';

function isHidden({ props }: TestInstance) {
  return (
    props['aria-hidden'] ||
    props.pointerEvents === 'none' ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

function listDescendants(parent: TestInstance, elements: TestInstance[] = []) {
  for (const child of parent.children) {
    // An SVG holds no controls, and most of a screen's elements.
    if (
      typeof child !== 'string' &&
      child.type !== 'RNSVGSvgView' &&
      !isHidden(child)
    ) {
      elements.push(child);
      listDescendants(child, elements);
    }
  }
  return elements;
}

/** Lists the elements of the top screen, its dialog and the toast. */
export function listVisibleElements() {
  return listDescendants(screen.container);
}

/** Lists the elements that a finger can reach. An open dialog covers all others. */
export function listReachableElements() {
  const elements = listVisibleElements();
  const dialog = elements.findLast(({ type }) => type === 'Modal');
  return dialog ? [dialog, ...listDescendants(dialog)] : elements;
}

export function filterByTestId(elements: TestInstance[], pattern: RegExp) {
  return elements.filter(({ props }) => pattern.test(props.testID ?? ''));
}

export function getToastMessage(): string | undefined {
  return filterByTestId(listVisibleElements(), /^toast-message$/)[0]?.props
    .children;
}

/** Counts the caps below their rest position, on covered screens too. */
export function countPressedKeys() {
  return screen.container
    .queryAll(({ props }) => props.testID === 'keyboard-cap-view')
    .filter(cap => getAnimatedStyle(cap).transform[0].translateY !== 0).length;
}

const windowsByElement = new WeakMap<TestInstance, object>();

/** Stands in for native layout: gives each new or resized element the window's width and half its height. */
export async function measureElements() {
  const window = Dimensions.get('window');
  const elements = listVisibleElements().filter(
    element =>
      element.props.onLayout && windowsByElement.get(element) !== window,
  );
  if (elements.length === 0) {
    return;
  }
  const layout = { x: 0, y: 0, width: window.width, height: window.height / 2 };
  await act(() => {
    for (const element of elements) {
      windowsByElement.set(element, window);
      element.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
  await measureElements();
}
