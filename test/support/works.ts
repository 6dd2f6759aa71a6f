import { parseMarkup } from '../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../src/lib/document/memoryWork';
import type { StoredWork } from '../../src/lib/document/types';

export function createWork(markup: string): StoredWork {
  return createMemoryWork(parseMarkup(markup));
}
