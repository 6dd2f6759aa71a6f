import {
  findWordByKey,
  findWordByOccurrence,
  readWordQuota,
  removeOccurrence,
  writeWord,
} from '../db/wordRepository';
import { lookupRange, lookupWord } from '../lib/dictionary/lookupWord';
import type { Passage, Word, WordCandidate } from '../lib/dictionary/types';
import type { TextRange } from '../lib/document/types';
import { getWordLimit } from '../lib/plan/planRules';
import { createId } from '../lib/random/createId';
import { createOccurrence, type WordLocation } from '../lib/words/occurrences';
import type { Occurrence, SaveOutcome, WordSummary } from '../lib/words/types';
import { isReadOnlyWord } from '../lib/words/wordQuota';
import { summarizeWord } from '../lib/words/wordSummary';
import type { Database } from '../services/Database';
import type { AppThunk } from './createStore';
import { selectIsAiSupported } from './deviceSlice';
import { selectEntitlement } from './planSlice';
import { attemptUpdate } from './saveFailureSlice';

/** The word at offset, or exactly range with the user's reading. Offsets index the passage. */
export type LookupQuery = { offset: number } | { range: TextRange; reading?: string };

export interface LookupRecord extends WordLocation {
  word: Word;
  /** One per opened sheet, so that a corrected match replaces the earlier one. */
  occurrenceId: string;
}

interface PendingOccurrence {
  summary: WordSummary;
  occurrence: Omit<Occurrence, 'wordId'>;
}

export function findCandidates(
  passage: Passage,
  query: LookupQuery,
): AppThunk<Promise<WordCandidate[]>> {
  return (_dispatch, getState, { aiEngine, dictionary }) => {
    const reorderCandidates = selectIsAiSupported(getState())
      ? aiEngine.reorderCandidates
      : undefined;
    return 'range' in query
      ? lookupRange(dictionary, { passage, ...query })
      : lookupWord(dictionary, { passage, reorderCandidates, ...query });
  };
}

async function removeRecordedOccurrence(database: Database, occurrenceId: string): Promise<void> {
  const word = await findWordByOccurrence(database, occurrenceId);
  if (word) {
    await removeOccurrence(database, { id: occurrenceId, wordId: word.id });
  }
}

/** Returns why the plan does not allow the occurrence, or null if it does. */
async function findRefusal(
  database: Database,
  { summary, occurrence }: PendingOccurrence,
  wordLimit: number,
): Promise<SaveOutcome | null> {
  const quota = await readWordQuota(database, wordLimit);
  const word = await findWordByKey(database, summary);
  if (word) {
    return isReadOnlyWord(quota, word.id) ? { status: 'readOnly', word } : null;
  }
  const previousWord = await findWordByOccurrence(database, occurrence.id);
  const releasedCount = previousWord?.occurrenceCount === 1 ? 1 : 0;
  return quota.wordCount - releasedCount < wordLimit ? null : { status: 'limitReached' };
}

async function saveOccurrence(
  database: Database,
  pending: PendingOccurrence,
  wordLimit: number | null,
): Promise<SaveOutcome> {
  const { summary, occurrence } = pending;
  const refusal = wordLimit === null ? null : await findRefusal(database, pending, wordLimit);
  if (refusal) {
    await removeRecordedOccurrence(database, occurrence.id);
    return refusal;
  }
  const id = (await findWordByKey(database, summary))?.id ?? createId();
  const previousWordId = (await findWordByOccurrence(database, occurrence.id))?.id;
  await writeWord(database, {
    word: { ...summary, id },
    occurrences: [occurrence],
    previousWordId,
  });
  const word = await findWordByKey(database, summary);
  return word ? { status: 'saved', word } : { status: 'failed' };
}

/** Runs write after every earlier one, so that quick corrections take effect in their order. */
function attemptLookupWrite(write: () => Promise<SaveOutcome>): AppThunk<Promise<SaveOutcome>> {
  return async dispatch => (await dispatch(attemptUpdate(write))) ?? { status: 'failed' };
}

export function recordLookup(record: LookupRecord): AppThunk<Promise<SaveOutcome>> {
  return (dispatch, getState, { clock, userDatabase }) =>
    dispatch(
      attemptLookupWrite(async () => {
        const metAt = clock.getTime();
        const occurrence = await createOccurrence(record, { id: record.occurrenceId, metAt });
        const pending = { summary: summarizeWord(record.word), occurrence };
        return saveOccurrence(userDatabase, pending, getWordLimit(selectEntitlement(getState())));
      }),
    );
}

export function undoLookup(occurrenceId: string): AppThunk<Promise<SaveOutcome>> {
  return (dispatch, _getState, { userDatabase }) =>
    dispatch(
      attemptLookupWrite(async () => {
        await removeRecordedOccurrence(userDatabase, occurrenceId);
        return { status: 'removed' };
      }),
    );
}
