import { getTotalMemory, getVersion } from 'react-native-device-info';

import type { DeviceCapabilities } from '../services/DeviceCapabilities';

export function createDeviceCapabilities(): DeviceCapabilities {
  return {
    getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
    getAppVersion: getVersion,
    getTotalMemoryBytes: getTotalMemory,
  };
}
