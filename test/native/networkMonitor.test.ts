import './support/nativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createNetworkMonitor } from '../../src/native/networkMonitor';

const emitState = (state: object) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

test('the current state is reported without a reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request.'));
  const { listener } = await subscribeListener();

  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { type: 'none', isConnected: false, details: null }],
  ['Android', { type: 'none', isConnected: false, isInternetReachable: false, details: {} }],
])('a lost connection on %s is reported', async (_, state) => {
  const { listener } = await subscribeListener();
  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('nothing is reported after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeListener();
  unsubscribe();
  emitState({ type: 'none', isConnected: false, details: null });

  expect(listener).not.toHaveBeenCalledWith(false);
});
