import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../services/WakeLock';
import { createReferenceCounter } from './referenceCounter';

export function createWakeLock(): WakeLock {
  return { acquireLock: createReferenceCounter(activateKeepAwake, deactivateKeepAwake) };
}
