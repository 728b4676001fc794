import { AppState } from 'react-native';
import { deviceLifecycle } from './lifecycle';

test.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('the app state %s gives isActive %s', (state, expectedIsActive) => {
  AppState.currentState = state;

  expect(deviceLifecycle.isActive()).toBe(expectedIsActive);
});

test('a state change reaches the listener', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
