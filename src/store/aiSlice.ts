import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getDailyUsage,
  isPageAssisted,
  type AssistedPage,
  type DailyUsage,
} from '../lib/ai/aiUsage';
import {
  FREE_ASSIST_PAGES_PER_DAY,
  FREE_EXPLANATIONS_PER_DAY,
  getRemainingCount,
} from '../lib/plan/planRules';
import {
  isBoolean,
  isString,
  parseStoredRecord,
  type Validator,
} from '../lib/preferences/storedRecord';
import type { LocalDate } from '../lib/time/localDate';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { AppThunk, RootState } from './createStore';
import { selectEntitlement, selectIsPro } from './planSlice';
import { attemptSave } from './saveFailureSlice';

interface AiState {
  days: DailyUsage[];
  /** The explanations that the user has received, which are free from then on; the newest is last. */
  explanationKeys: string[];
  isAssistOn: boolean;
}

const STORAGE_KEY = 'aiUsage';
const INITIAL_STATE: AiState = { days: [], explanationKeys: [], isAssistOn: false };

export const aiSlice = createSlice({
  name: 'ai',
  initialState: INITIAL_STATE,
  reducers: {
    mergeAiState: (state, action: PayloadAction<Partial<AiState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

function acceptArray(isValidItem: Validator): Validator {
  return value => Array.isArray(value) && value.every(isValidItem);
}

const isDailyUsage: Validator = value => {
  const { date, usedCount, assistedPages }: Partial<DailyUsage> = Object(value);
  return isString(date) && Number.isInteger(usedCount) && acceptArray(Boolean)(assistedPages);
};

export function readStoredAiState(keyValueStore: KeyValueStore): AiState {
  return parseStoredRecord(keyValueStore.getString(STORAGE_KEY), INITIAL_STATE, {
    days: acceptArray(isDailyUsage),
    explanationKeys: acceptArray(isString),
    isAssistOn: isBoolean,
  });
}

/** One write holds a charge and what it paid for, so that a kill cannot separate them. */
export function updateAiState(changes: Partial<AiState>): AppThunk {
  return (dispatch, getState, { keyValueStore }) => {
    dispatch(aiSlice.actions.mergeAiState(changes));
    const json = JSON.stringify(getState().ai);
    void dispatch(attemptSave(() => keyValueStore.setString(STORAGE_KEY, json)));
  };
}

/** Null means unlimited. */
export function selectRemainingExplanationCount(state: RootState, date: LocalDate): number | null {
  return getRemainingCount(selectEntitlement(state), {
    dailyLimit: FREE_EXPLANATIONS_PER_DAY,
    usedCount: getDailyUsage(state.ai.days, date).usedCount,
  });
}

/** Null means unlimited. */
export function selectRemainingPageCount(state: RootState, date: LocalDate): number | null {
  return getRemainingCount(selectEntitlement(state), {
    dailyLimit: FREE_ASSIST_PAGES_PER_DAY,
    usedCount: getDailyUsage(state.ai.days, date).assistedPages.length,
  });
}

export function selectIsExplanationFree(state: RootState, explanationKey: string): boolean {
  return selectIsPro(state) || state.ai.explanationKeys.includes(explanationKey);
}

export function selectIsPageFree(state: RootState, page: AssistedPage, date: LocalDate): boolean {
  return selectIsPro(state) || isPageAssisted(getDailyUsage(state.ai.days, date), page);
}
