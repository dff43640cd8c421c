import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../src/native/connectivity';

type StateListener = (state: { isConnected: boolean | null; isInternetReachable: false }) => void;

const mockListeners = new Set<StateListener>();

// configure drops all listeners.
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  addEventListener(listener: StateListener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

/** Emits the state of iOS, where isInternetReachable is false without the reachability poll. */
function emitState(isConnected: boolean | null) {
  mockListeners.forEach((listener) => listener({ isConnected, isInternetReachable: false }));
}

test('disables the reachability poll to a third party', () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState(isConnected);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('unsubscribing removes only that listener', () => {
  const connectivity = createConnectivity();
  const [keptListener, removedListener] = [jest.fn(), jest.fn()];
  connectivity.subscribe(keptListener);
  const unsubscribe = connectivity.subscribe(removedListener);

  unsubscribe();
  emitState(true);

  expect(keptListener).toHaveBeenCalledTimes(1);
  expect(removedListener).not.toHaveBeenCalled();
});
