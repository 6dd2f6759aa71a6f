import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { BottomSpacer, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackTitleBar } from '../../components/TitleBar';
import { findWordById, listOccurrences } from '../../db/wordRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useStrings } from '../../hooks/useStrings';
import { wordsStrings } from '../../i18n/words';
import type { Occurrence, SavedWord } from '../../lib/words/types';
import { isReadOnlyWord } from '../../lib/words/wordQuota';
import type { ScreenProps } from '../../navigation/routes';
import type { Database } from '../../services/Database';
import { OccurrenceRow } from './components/OccurrenceRow';
import { QuoteCardButton } from './components/QuoteCardButton';
import { WordOverview } from './components/WordOverview';
import { useDeleteWord } from './useDeleteWord';
import { useWordQuota } from './useWordQuota';

export function WordDetailScreen({ navigation, route }: ScreenProps<'WordDetail'>) {
  const { wordId } = route.params;
  const strings = useStrings(wordsStrings);
  const deleteWord = useDeleteWord();
  const { data: quota } = useWordQuota();
  const { data, error, reload } = useDatabaseQuery(
    'words',
    useCallback(
      (database: Database) =>
        Promise.all([findWordById(database, wordId), listOccurrences(database, wordId)]),
      [wordId],
    ),
  );
  const [word, occurrences] = data ?? [];
  const isReadOnly = quota !== undefined && isReadOnlyWord(quota, wordId);

  async function deleteAndLeave(savedWord: SavedWord) {
    if (await deleteWord(savedWord)) {
      navigation.goBack();
    }
  }

  function renderOccurrence(occurrence: Occurrence) {
    const { workId, position: offset, snippet, length, passage: text } = occurrence;
    const openPassage = () =>
      navigation.navigate('Reader', { workId, passage: { offset, snippet, length } });
    return (
      <OccurrenceRow occurrence={occurrence} onPress={openPassage}>
        <QuoteCardButton workId={workId} text={text} />
      </OccurrenceRow>
    );
  }

  return (
    <Screen>
      <StackTitleBar>
        {word && quota && !isReadOnly && (
          <IconButton
            icon="trash"
            label={strings.deleteWord}
            onPress={() => deleteAndLeave(word)}
          />
        )}
      </StackTitleBar>
      {word && (
        <FlashList
          data={occurrences}
          keyExtractor={occurrence => occurrence.id}
          renderItem={({ item }) => renderOccurrence(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<WordOverview word={word} isReadOnly={isReadOnly} />}
          ListFooterComponent={BottomSpacer}
        />
      )}
      {word === null && <EmptyState icon="words" message={strings.detail.missing} />}
      {error && <ErrorState onRetry={reload} />}
      {!data && !error && <SkeletonRows />}
    </Screen>
  );
}
