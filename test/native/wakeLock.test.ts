import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { createWakeLock } from '../../src/native/wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until the last holder releases its lock', () => {
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();
  releaseFirstLock();
  releaseFirstLock();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecondLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
