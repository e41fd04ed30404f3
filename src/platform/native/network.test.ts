import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitConnection(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

test('disables the reachability probe', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('treats an unknown connection as online', () => {
  const network = createNetworkMonitor();

  emitConnection(null);

  expect(network.isOnline()).toBe(true);
});

test('reports only changes of connectivity', () => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
