/** A map that drops its least recently used entry when it holds more than maxSize. */
export class LruCache<Key, Value> {
  /** A Map iterates in insertion order, so its first key is the least recently used. */
  private readonly entries = new Map<Key, Value>();

  constructor(private readonly maxSize: number) {}

  get(key: Key): Value | undefined {
    const value = this.entries.get(key);
    if (value !== undefined) {
      this.set(key, value);
    }
    return value;
  }

  set(key: Key, value: Value): void {
    this.entries.delete(key);
    this.entries.set(key, value);
    if (this.entries.size > this.maxSize) {
      const [oldestKey] = this.entries.keys();
      this.entries.delete(oldestKey);
    }
  }

  delete(key: Key): void {
    this.entries.delete(key);
  }
}
