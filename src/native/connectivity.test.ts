import NetInfo from '@react-native-community/netinfo';
import { createDeviceConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

it("disables NetInfo's own reachability requests", () => {
  createDeviceConnectivity();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reports only changes of the connection state', () => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false, false, true, true].forEach(isConnected =>
    emitState({ isConnected }),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
