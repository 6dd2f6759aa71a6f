import { useCallback } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../hooks/useStrings';
import { findRubyGlosses } from '../../lib/dictionary/rubyGlosses';
import { shiftRange } from '../../lib/document/ranges';
import type { OverlayText, Page } from '../../lib/typesetting/types';
import { createPagePassage } from '../../lib/words/passages';

const NO_GLOSSES: OverlayText[] = [];

/** Empty while the setting is off and while loading. A dictionary error leaves the page without glosses. */
export function useRubyGlosses(page: Page): OverlayText[] {
  const { dictionary } = useServices();
  const language = useLanguage();
  const isEnabled = useAppSelector(state => state.preferences.rubyGloss);
  const { data: glosses, isLoading } = useAsyncResult(
    useCallback(async () => {
      if (!isEnabled) {
        return NO_GLOSSES;
      }
      const { passage, start } = createPagePassage(page);
      const passageGlosses = await findRubyGlosses(dictionary, { passage, language });
      return passageGlosses.map(gloss => shiftRange(gloss, start));
    }, [dictionary, isEnabled, language, page]),
  );
  return glosses && !isLoading ? glosses : NO_GLOSSES;
}
