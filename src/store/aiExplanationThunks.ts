import { getDailyUsage, getExplanationKey, replaceDailyUsage } from '../lib/ai/aiUsage';
import type { Answer, ExampleSource, ExplanationRequest } from '../lib/ai/types';
import { getWorks, isSameWork } from '../lib/catalogue/editions';
import type { Catalogue } from '../lib/catalogue/types';
import { getLocalDate } from '../lib/time/localDate';
import { createCacheKey, readCachedAnswer, writeCachedAnswer } from './aiAnswerCache';
import { selectIsExplanationFree, selectRemainingExplanationCount, updateAiState } from './aiSlice';
import type { AppThunk, RootState } from './createStore';
import { selectDownloads } from './downloadsSlice';
import { openStoredWork } from './downloadsThunks';
import { selectReadingState, selectReadingStates } from './librarySlice';
import { selectIsPro } from './planSlice';
import { attemptSave } from './saveFailureSlice';

export interface ExplanationQuery extends Omit<ExplanationRequest, 'library'> {
  /** The work that is open. */
  workId: string;
}

/** More than a year of the free allowance. */
const MAX_EXPLANATION_KEY_COUNT = 2000;

/** The open work comes first, then the most recently read, then those not yet started. */
function selectExampleSources(
  state: RootState,
  catalogue: Catalogue,
  openWorkId: string,
): ExampleSource[] {
  const downloads = selectDownloads(state);
  const knownIds = new Set([openWorkId, ...selectReadingStates(state).map(({ workId }) => workId)]);
  const isFinished = (workId: string) => selectReadingState(state, workId)?.shelf === 'finished';
  const worksInProgress = getWorks(
    catalogue,
    [...knownIds].filter(workId => !isFinished(workId)),
  );
  // Another edition of a work in progress would give its ending away too.
  const unstartedIds = getWorks(catalogue, Object.keys(downloads))
    .filter(
      work => !knownIds.has(work.id) && !worksInProgress.some(other => isSameWork(work, other)),
    )
    .map(work => work.id);
  const getEndOffset = (workId: string) =>
    knownIds.has(workId) && !isFinished(workId)
      ? (selectReadingState(state, workId)?.position ?? 0)
      : Number.MAX_SAFE_INTEGER;
  return [...knownIds, ...unstartedIds]
    .map(workId => ({ workId, endOffset: getEndOffset(workId) }))
    .filter(({ workId, endOffset }) => endOffset > 0 && downloads[workId]?.status === 'ready');
}

function loadAnswer(query: ExplanationQuery): AppThunk<Promise<Answer>> {
  return async (dispatch, getState, services) => {
    const { aiEngine, catalogueSource, deviceCapabilities, keyValueStore } = services;
    const { workId, passage, word, facet, language } = query;
    const sources =
      facet === 'examples'
        ? selectExampleSources(getState(), catalogueSource.getCatalogue(), workId)
        : [];
    // A new version of the app may have another model, dictionary or answer format.
    const inputs = [deviceCapabilities.getAppVersion(), language, passage, word, sources];
    const cacheKey = createCacheKey(getExplanationKey(word, facet), inputs);
    const cachedAnswer = readCachedAnswer(keyValueStore, cacheKey);
    if (cachedAnswer) {
      return cachedAnswer;
    }
    const library = { sources, openWork: (id: string) => dispatch(openStoredWork(id)) };
    const answer = await aiEngine.explainWord({ passage, word, facet, language, library });
    await dispatch(attemptSave(() => writeCachedAnswer(keyValueStore, cacheKey, answer)));
    return answer;
  };
}

function canAffordExplanation(explanationKey: string): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) =>
    selectIsExplanationFree(getState(), explanationKey) ||
    selectRemainingExplanationCount(getState(), getLocalDate(clock.getTime())) !== 0;
}

function chargeExplanation(explanationKey: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { days, explanationKeys } = getState().ai;
    if (explanationKeys.includes(explanationKey)) {
      return;
    }
    const usage = getDailyUsage(days, getLocalDate(clock.getTime()));
    const usedCount = usage.usedCount + (selectIsPro(getState()) ? 0 : 1);
    dispatch(
      updateAiState({
        days: replaceDailyUsage(days, { ...usage, usedCount }),
        explanationKeys: [...explanationKeys, explanationKey].slice(-MAX_EXPLANATION_KEY_COUNT),
      }),
    );
  };
}

/** Resolves with null at the daily limit. Only an informative answer is charged, and only once. */
export function requestExplanation(query: ExplanationQuery): AppThunk<Promise<Answer | null>> {
  const explanationKey = getExplanationKey(query.word, query.facet);
  return async dispatch => {
    if (!dispatch(canAffordExplanation(explanationKey))) {
      return null;
    }
    const answer = await dispatch(loadAnswer(query));
    // A concurrent request may have spent the last explanation meanwhile.
    if (!dispatch(canAffordExplanation(explanationKey))) {
      return null;
    }
    if (answer.isInformative) {
      dispatch(chargeExplanation(explanationKey));
    }
    return answer;
  };
}
