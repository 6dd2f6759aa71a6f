import { LruCache } from '../../../src/lib/collections/LruCache';

function createFullCache(): LruCache<string, number> {
  const cache = new LruCache<string, number>(2);
  cache.set('a', 1);
  cache.set('b', 2);
  return cache;
}

test('a new entry in a full cache drops the oldest', () => {
  const cache = createFullCache();
  cache.set('c', 3);
  expect(['a', 'b', 'c'].map(key => cache.get(key))).toEqual([undefined, 2, 3]);
});

test('reading an entry keeps it', () => {
  const cache = createFullCache();
  cache.get('a');
  cache.set('c', 3);
  expect(['a', 'b', 'c'].map(key => cache.get(key))).toEqual([1, undefined, 3]);
});
