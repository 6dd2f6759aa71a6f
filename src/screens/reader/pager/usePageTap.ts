import { useTapGesture } from 'react-native-gesture-handler';
import { useAppSelector } from '../../../hooks/storeHooks';
import { findHighlightAt } from '../../../lib/reader/highlights';
import { getSlidePage } from '../../../lib/reader/slides';
import { getTapZone } from '../../../lib/reader/tapZones';
import type { Highlight } from '../../../lib/reading/types';
import { findCharacterAt, findTapTarget } from '../../../lib/typesetting/hitTesting';
import type { Page, Point } from '../../../lib/typesetting/types';
import type { ReaderSheet } from '../createReader';
import { useReader } from '../ReaderContext';
import { useHighlights } from '../WorkData';

const MAX_TAP_DISTANCE = 12;

interface PageTap {
  page: Page;
  point: Point;
  isInCentre: boolean;
  highlights: Highlight[];
}

/** A figure or a highlight can fill the page, so the side zones still turn it over those. */
function findTappedSheet({ page, point, isInCentre, highlights }: PageTap): ReaderSheet | null {
  const target = findTapTarget(page, point);
  if (target) {
    const { annotation, rect } = target;
    const isWide = rect.width > page.geometry.width / 3;
    return isInCentre || !isWide ? { name: 'annotation', annotation } : null;
  }
  const character = findCharacterAt(page, point);
  const highlight = character && findHighlightAt(highlights, character.start);
  if (!highlight) {
    return null;
  }
  const isLong = highlight.end - highlight.start > (page.end - page.start) / 2;
  return isInCentre || !isLong ? { name: 'highlight', highlight } : null;
}

export function usePageTap(width: number, isEnabled: boolean) {
  const reader = useReader();
  const highlights = useHighlights();
  const isFlipped = useAppSelector(state => state.preferences.tapFlip);

  function handleTap(point: Point) {
    const { selection, isToolbarVisible } = reader.view.getState();
    const zone = getTapZone(point.x, width, isFlipped);
    const page = isToolbarVisible ? null : getSlidePage(reader.navigator.getState().current);
    const sheet =
      page && findTappedSheet({ page, point, isInCentre: zone === 'centre', highlights });
    if (selection) {
      reader.clearSelection();
    } else if (sheet) {
      reader.openSheet(sheet);
    } else if (zone === 'centre') {
      reader.toggleToolbar();
    } else {
      reader.turnPage(zone);
    }
  }

  return useTapGesture({
    runOnJS: true,
    enabled: isEnabled,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: handleTap,
  });
}
