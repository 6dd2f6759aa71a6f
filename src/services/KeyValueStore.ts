export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be stored. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}
