import { createKeyValueStore } from '../../src/native/keyValueStore';

// Under jest the library substitutes its own in-memory instance for the Nitro object.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));

test('a stored value is read back', () => {
  const store = createKeyValueStore();
  store.setString('preferences', '{"theme":"セピア"}');

  expect(store.getString('preferences')).toBe('{"theme":"セピア"}');
});

test('a removed key reads as undefined', () => {
  const store = createKeyValueStore();
  store.setString('preferences', '{}');
  store.removeKey('preferences');

  expect(store.getString('preferences')).toBeUndefined();
});
