import { createMemoryWork } from '../../src/lib/document/memoryWork';
import { Paginator } from '../../src/lib/typesetting/Paginator';
import { DEFAULT_TYPE_SETTINGS } from '../../src/lib/typesetting/settings';
import type { Page } from '../../src/lib/typesetting/types';
import { getPhoneGeometry } from '../shared/phoneGeometry';
import { readSource, type Source } from '../shared/readSource';

export async function handleRequest(request: Source & { fontSize?: number }) {
  const work = createMemoryWork(readSource(request));
  const geometry = getPhoneGeometry({ size: request.fontSize ?? DEFAULT_TYPE_SETTINGS.size });
  const paginator = new Paginator({ work, geometry, anchorOffset: 0 });
  const pages = [];
  let page: Page | null = await paginator.getPageAt(0);
  while (page && page.start <= work.index.bodyEnd) {
    pages.push({ lines: page.lines.map(({ start, end }) => ({ start, end })) });
    page = await paginator.getNextPage(page);
  }
  return { pages };
}
