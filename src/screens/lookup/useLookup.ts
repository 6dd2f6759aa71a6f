import { useCallback, useMemo, useState } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { Passage, Word, WordCandidate } from '../../lib/dictionary/types';
import { shiftRange } from '../../lib/document/ranges';
import type { Paragraph, TextRange } from '../../lib/document/types';
import { trimSelection } from '../../lib/words/matchRange';
import { createPassage } from '../../lib/words/passages';
import { findCandidates, type LookupQuery } from '../../store/wordLookupThunks';
import type { LookupRequest } from '../reader/createReader';

export interface Lookup {
  paragraph: Paragraph;
  /** The paragraph's text and ruby, which the offsets of word and candidates index. */
  passage: Passage;
  word: Word;
  /** The range of word in the work. */
  range: TextRange;
  candidates: WordCandidate[];
  selectWord(word: Word): void;
  /** Looks up exactly that range of passage. */
  selectRange(range: TextRange, reading?: string): void;
}

export interface LookupPanelProps {
  lookup: Lookup;
  selectTab(tabId: string): void;
}

/** A selection too long for a word is looked up at its start. */
function createQuery({ paragraph, offset, range }: LookupRequest): LookupQuery {
  const wordRange = range && trimSelection(paragraph.text, shiftRange(range, -paragraph.start));
  return wordRange ? { range: wordRange } : { offset: offset - paragraph.start };
}

/** lookup is null until the first result arrives, after an error, and where there is no word. */
export function useLookup(request: LookupRequest) {
  const dispatch = useAppDispatch();
  const { paragraph } = request;
  const passage = useMemo(() => createPassage([paragraph]), [paragraph]);
  const [query, setQuery] = useState(() => createQuery(request));
  const [selection, setSelection] = useState<{ candidates: WordCandidate[]; word: Word }>();
  const {
    data: candidates,
    error,
    reload,
  } = useAsyncResult(
    useCallback(() => dispatch(findCandidates(passage, query)), [dispatch, passage, query]),
  );

  const lookup = useMemo((): Lookup | null => {
    if (!candidates?.length) {
      return null;
    }
    const word = selection?.candidates === candidates ? selection.word : candidates[0];
    return {
      paragraph,
      passage,
      word,
      range: shiftRange({ start: word.start, end: word.end }, paragraph.start),
      candidates,
      selectWord: selectedWord => setSelection({ candidates, word: selectedWord }),
      selectRange: ({ start, end }, reading) => setQuery({ range: { start, end }, reading }),
    };
  }, [candidates, paragraph, passage, selection]);

  return { lookup, hasNoWord: candidates?.length === 0, error, reload };
}
