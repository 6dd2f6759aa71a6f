import { hashFeature } from '../lib/ai/model/hashFeature';
import type { Answer } from '../lib/ai/types';
import { isString, parseStoredRecord } from '../lib/preferences/storedRecord';
import type { KeyValueStore } from '../services/KeyValueStore';

interface CacheEntry {
  key: string;
  answer: Answer | null;
}

/** The cache is direct-mapped, which bounds it without an index. An evicted answer is recomputed free. */
const SLOT_COUNT = 256;
const HASH_NAMESPACE = 0;
const EMPTY_ENTRY: CacheEntry = { key: '', answer: null };

/** inputs holds everything else on which the answer depends. */
export function createCacheKey(explanationKey: string, inputs: unknown[]): string {
  return `${explanationKey} ${hashFeature(HASH_NAMESPACE, JSON.stringify(inputs))}`;
}

function getStorageKey(key: string): string {
  return `aiAnswer.${hashFeature(HASH_NAMESPACE, key) % SLOT_COUNT}`;
}

export function readCachedAnswer(keyValueStore: KeyValueStore, key: string): Answer | null {
  const entry = parseStoredRecord(keyValueStore.getString(getStorageKey(key)), EMPTY_ENTRY, {
    key: isString,
    answer: value => Array.isArray(Object(value).sections),
  });
  return entry.key === key ? entry.answer : null;
}

export function writeCachedAnswer(keyValueStore: KeyValueStore, key: string, answer: Answer): void {
  keyValueStore.setString(getStorageKey(key), JSON.stringify({ key, answer }));
}
