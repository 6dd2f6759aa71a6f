import {
  findWordByKey,
  listOccurrences,
  listWords,
  removeWord,
  writeWord,
} from '../db/wordRepository';
import type { DeletedWord, SavedWord } from '../lib/words/types';
import { formatWordsCsv } from '../lib/words/wordsCsv';
import type { AppThunk } from './createStore';
import { attemptSave, attemptUpdate } from './saveFailureSlice';

const CSV_PATH = 'exports/fumikura-words.csv';

/** Resolves with what restoreWord needs, or null on failure. */
export function deleteWord(word: SavedWord): AppThunk<Promise<DeletedWord | null>> {
  return (dispatch, _getState, { userDatabase }) => {
    async function removeWithOccurrences() {
      const occurrences = await listOccurrences(userDatabase, word.id);
      await removeWord(userDatabase, word.id);
      return { word, occurrences };
    }
    return dispatch(attemptUpdate(removeWithOccurrences));
  };
}

/** Undoes deleteWord. If the word has been looked up again meanwhile, the two are merged. */
export function restoreWord({ word, occurrences }: DeletedWord): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { userDatabase }) => {
    async function writeOccurrences() {
      const currentWord = (await findWordByKey(userDatabase, word)) ?? word;
      await writeWord(userDatabase, { word: currentWord, occurrences: [...occurrences].reverse() });
    }
    return dispatch(attemptSave(() => userDatabase.runExclusive(writeOccurrences)));
  };
}

/** Writes every word to a file and opens the share sheet. Rejects if either fails. */
export function shareWordsCsv(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { fileStore, shareService, userDatabase }) => {
    await fileStore.writeText(CSV_PATH, formatWordsCsv(await listWords(userDatabase)));
    await shareService.shareFile({
      uri: await fileStore.getFileUri(CSV_PATH),
      mimeType: 'text/csv',
    });
  };
}
