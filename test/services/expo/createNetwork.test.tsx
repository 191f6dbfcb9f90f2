import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import { createNetwork } from '@/services/expo/createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function startNetwork() {
  jest.clearAllMocks();
  const appState = createStore(() => 'active');
  const network = createNetwork(appState);
  const [emitNetworkEvent] = NetInfo.addEventListener.mock.lastCall;
  return { appState, network, emitNetworkEvent };
}

test('turns off the reachability requests to a third party', () => {
  startNetwork();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('configures NetInfo before it subscribes', () => {
  startNetwork();
  const [subscriptionOrder] = NetInfo.addEventListener.mock.invocationCallOrder;
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(subscriptionOrder);
});

test.each([
  [{ isConnected: false }, 'offline'],
  [{ isConnected: null }, 'online'],
  [{ isConnected: true, isInternetReachable: false }, 'online'],
])('maps %j to %s', (event, expectedState) => {
  const { network, emitNetworkEvent } = startNetwork();
  emitNetworkEvent(event);
  expect(network.getState()).toBe(expectedState);
});

test('refreshes once on a return to the foreground', () => {
  const { appState } = startNetwork();
  appState.setState('background');
  appState.setState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
