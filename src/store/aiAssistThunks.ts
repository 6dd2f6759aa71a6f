import { getDailyUsage, replaceDailyUsage, type AssistedPage } from '../lib/ai/aiUsage';
import type { GlossLanguage } from '../lib/dictionary/rubyGlosses';
import { hasOverlap, shiftRange } from '../lib/document/ranges';
import { getLocalDate } from '../lib/time/localDate';
import type { OverlayText, Page } from '../lib/typesetting/types';
import { createPagePassage } from '../lib/words/passages';
import { selectIsPageFree, selectRemainingPageCount, updateAiState } from './aiSlice';
import type { AppThunk } from './createStore';

/** Offsets are absolute. */
export interface PageAssistance {
  readings: OverlayText[];
  glosses: OverlayText[];
}

export interface AssistQuery {
  workId: string;
  page: Page;
  glossLanguage: GlossLanguage | null;
}

export type AssistOutcome = 'started' | 'limitReached' | 'nothingToAdd';

const loadedPages = new WeakMap<
  Page,
  { glossLanguage: GlossLanguage | null; assistance: PageAssistance }
>();

export function getAssistedPage(workId: string, { start, end }: Page): AssistedPage {
  return { workId, start, end };
}

/** Charges nothing. While furigana is off, the author's readings are added like the others. */
export function loadPageAssistance({
  page,
  glossLanguage,
}: AssistQuery): AppThunk<Promise<PageAssistance>> {
  return async (_dispatch, _getState, { aiEngine }) => {
    const loadedPage = loadedPages.get(page);
    if (loadedPage?.glossLanguage === glossLanguage) {
      return loadedPage.assistance;
    }
    const { passage, start } = createPagePassage(page);
    const { readings, glosses } = await aiEngine.assistReading({ passage, glossLanguage });
    const hiddenRubies = page.geometry.hasRuby ? [] : (passage.rubies ?? []);
    const locateOverlays = (overlays: OverlayText[]) =>
      overlays
        .map(overlay => shiftRange(overlay, start))
        .filter(overlay => hasOverlap(overlay, page));
    const assistance = {
      readings: locateOverlays(
        [...readings, ...hiddenRubies]
          .sort((left, right) => left.start - right.start)
          .map(({ reading, ...range }) => ({ ...range, text: reading })),
      ),
      glosses: locateOverlays(glosses),
    };
    loadedPages.set(page, { glossLanguage, assistance });
    return assistance;
  };
}

/** Turns reading assist on. A free user pays one page, unless it fails or has nothing to add. */
export function startReadingAssist(query: AssistQuery): AppThunk<Promise<AssistOutcome>> {
  const page = getAssistedPage(query.workId, query.page);
  return async (dispatch, getState, { clock }) => {
    const { readings, glosses } = await dispatch(loadPageAssistance(query));
    const date = getLocalDate(clock.getTime());
    if (selectIsPageFree(getState(), page, date)) {
      dispatch(updateAiState({ isAssistOn: true }));
      return 'started';
    }
    if (selectRemainingPageCount(getState(), date) === 0) {
      return 'limitReached';
    }
    if (readings.length + glosses.length === 0) {
      return 'nothingToAdd';
    }
    const { days } = getState().ai;
    const usage = getDailyUsage(days, date);
    const assistedPages = [...usage.assistedPages, page];
    dispatch(
      updateAiState({
        isAssistOn: true,
        days: replaceDailyUsage(days, { ...usage, assistedPages }),
      }),
    );
    return 'started';
  };
}
