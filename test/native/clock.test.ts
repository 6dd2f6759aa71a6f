import { nativeBackgroundTimer } from './support/nativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createClock } from '../../src/native/clock';

function fireNativeTimer(index: number): void {
  DeviceEventEmitter.emit(
    'backgroundTimer.timeout',
    nativeBackgroundTimer.setTimeout.mock.calls[index][0],
  );
}

beforeEach(() => jest.clearAllMocks());

test('a timer fires on the native event and releases the CPU lock', () => {
  const callback = jest.fn();
  createClock().startTimer(callback, 900_000);
  expect(nativeBackgroundTimer.setTimeout).toHaveBeenCalledWith(expect.any(Number), 900_000);
  expect(nativeBackgroundTimer.start).toHaveBeenCalledTimes(1);

  fireNativeTimer(0);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(nativeBackgroundTimer.stop).toHaveBeenCalledTimes(1);
});

test('a cancelled timer ignores the native event, which cannot be cancelled', () => {
  const callback = jest.fn();
  const cancelTimer = createClock().startTimer(callback, 1000);
  cancelTimer();
  fireNativeTimer(0);

  expect(callback).not.toHaveBeenCalled();
  expect(nativeBackgroundTimer.stop).toHaveBeenCalledTimes(1);
});

test('the CPU lock is held while any timer is pending', () => {
  const clock = createClock();
  const cancelFirstTimer = clock.startTimer(jest.fn(), 1000);
  clock.startTimer(jest.fn(), 2000);
  fireNativeTimer(0);
  cancelFirstTimer();

  expect(nativeBackgroundTimer.stop).not.toHaveBeenCalled();
});
