import { getPhoneGeometry } from '../../../scripts/shared/phoneGeometry';
import type { StoredWork } from '../../../src/lib/document/types';
import { PageNavigator } from '../../../src/lib/reader/PageNavigator';
import { getSlidePage } from '../../../src/lib/reader/slides';
import { Paginator } from '../../../src/lib/typesetting/Paginator';
import type { Page } from '../../../src/lib/typesetting/types';

/** Paragraphs of two sentences, about 40 characters each. */
export function createProse(paragraphCount: number): string {
  return Array.from(
    { length: paragraphCount },
    (_, index) =>
      `　${index}日目の朝は、川の音で目が覚めた。窓を開けると、山にはまだ雪が残っていた。`,
  ).join('\n');
}

export function createPaginator(work: StoredWork, anchorOffset = 0, size = 18): Paginator {
  return new Paginator({ work, geometry: getPhoneGeometry({ size }), anchorOffset });
}

export async function openNavigator(
  work: StoredWork,
  offset = 0,
  returnOffset: number | null = null,
): Promise<PageNavigator> {
  const navigator = new PageNavigator({ textEnd: work.index.textEnd, offset, returnOffset });
  await navigator.paginate(anchorOffset => createPaginator(work, anchorOffset));
  return navigator;
}

export function getCurrentPage(navigator: PageNavigator): Page {
  const page = getSlidePage(navigator.getState().current);
  if (!page) {
    throw new Error('The current slide is not a text page');
  }
  return page;
}
