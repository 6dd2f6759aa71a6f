import { useCallback } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { useLanguage, useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { joinFacts } from '../../../i18n/joinFacts';
import { wordsStrings } from '../../../i18n/words';
import { findEntries } from '../../../lib/dictionary/findEntries';
import type { SavedWord } from '../../../lib/words/types';
import { formatMeaning, summarizeEntry } from '../../../lib/words/wordSummary';
import { SenseList } from '../../lookup/components/SenseList';
import { WordHeading } from '../../lookup/components/WordHeading';

/** The dictionary's senses, or the meaning saved with the word if it has no such entry. */
function WordMeaning({ word }: { word: SavedWord }) {
  const { headword, reading } = word;
  const { dictionary } = useServices();
  const meaning = formatMeaning(word, useLanguage());
  const { data: entries = [] } = useAsyncResult(
    useCallback(
      () => findEntries(dictionary, { headword, reading }),
      [dictionary, headword, reading],
    ),
  );
  // A word and a name can share their spelling and reading.
  const entry = entries.find(found => summarizeEntry(found).meaning === word.meaning) ?? entries[0];
  if (entry) {
    return <SenseList senses={entry.senses} />;
  }
  return meaning === '' ? null : (
    <Typography variant="heading" font="regular">
      {meaning}
    </Typography>
  );
}

export function WordOverview({ word, isReadOnly }: { word: SavedWord; isReadOnly: boolean }) {
  const strings = useStrings(wordsStrings);
  const { formatDate } = useStrings(formats);
  const facts = [
    strings.formatCounts(word),
    strings.detail.formatFirstMet(formatDate(word.firstMetAt)),
  ];
  return (
    <>
      <WordHeading word={word}>
        {word.reading !== word.headword && (
          <Typography variant="heading" font="regular" color="foregroundMuted" className="shrink">
            {word.reading}
          </Typography>
        )}
      </WordHeading>
      <View className="gap-3 px-gutter pt-1">
        <Typography variant="caption" color="foregroundSubtle">
          {joinFacts([...facts, isReadOnly && strings.readOnly])}
        </Typography>
        <WordMeaning word={word} />
      </View>
      <SectionTitle title={strings.detail.passages} />
    </>
  );
}
