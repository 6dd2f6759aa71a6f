import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services/KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  // The default strategy discards every key after one checksum error.
  const storage = createMMKV({ id: 'fumikura', recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: key => storage.remove(key),
  };
}
