import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import { slicePassage } from '../../../lib/dictionary/analysisText';
import { segmentText } from '../../../lib/dictionary/segmentText';
import { shiftRange } from '../../../lib/document/ranges';
import { createPassage } from '../../../lib/words/passages';
import type { WordListRequest } from '../../reader/createReader';
import { useReader } from '../../reader/ReaderContext';
import { WordChoices } from './WordChoices';

/** The words of one screen-reader element, each of which opens the lookup sheet. */
export function PassageWordList({ request: { paragraph, range } }: { request: WordListRequest }) {
  const { requestLookup } = useReader();
  const { dictionary } = useServices();
  const strings = useStrings(lookupStrings);
  const {
    data: words,
    error,
    reload,
  } = useAsyncResult(
    useCallback(() => {
      const passage = slicePassage(createPassage([paragraph]), shiftRange(range, -paragraph.start));
      return segmentText(dictionary, passage);
    }, [dictionary, paragraph, range]),
  );

  if (error) {
    return <ErrorState message={strings.failed} onRetry={reload} />;
  }
  if (!words) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <ScrollView>
      {words.length === 0 && <EmptyState icon="words" message={strings.wordList.empty} />}
      <WordChoices
        words={words}
        onSelect={word => requestLookup({ paragraph, offset: range.start + word.start })}
      />
    </ScrollView>
  );
}
