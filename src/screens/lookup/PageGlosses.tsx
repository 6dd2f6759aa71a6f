import type { OverlayText, Page } from '../../lib/typesetting/types';
import { usePalette } from '../../theme/ThemeScope';
import { usePageAssistance } from '../reader/assist/usePageAssistance';
import { PageOverlays } from '../reader/page/PageOverlays';
import { useRubyGlosses } from './useRubyGlosses';

const NO_READINGS: OverlayText[] = [];

export function PageGlosses({ page }: { page: Page }) {
  const palette = usePalette();
  const glosses = useRubyGlosses(page);
  const assistance = usePageAssistance(page);
  return (
    <PageOverlays
      page={page}
      glosses={assistance?.glosses ?? glosses}
      readings={assistance?.readings ?? NO_READINGS}
      glossColor={palette.foregroundSubtle}
      readingColor={palette.accent}
    />
  );
}
