import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useStrings } from '../../../hooks/useStrings';
import { wordsStrings } from '../../../i18n/words';
import type { SavedWord } from '../../../lib/words/types';
import { isReadOnlyWord, type WordQuota } from '../../../lib/words/wordQuota';
import { useWordList } from '../useWordList';
import { UsageMeter } from './UsageMeter';
import { WordRow } from './WordRow';

interface WordListProps {
  quota: WordQuota;
  /** Null while the search field is closed. */
  query: string | null;
  onClearQuery(): void;
}

export function WordList({ quota, query, onClearQuery }: WordListProps) {
  const strings = useStrings(wordsStrings);
  const { words, error, loadMore, reload } = useWordList(query);
  const list = useRef<FlashListRef<SavedWord>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (error) {
    return <ErrorState onRetry={reload} />;
  }
  if (!words) {
    return <SkeletonRows />;
  }
  const noResults = query ? (
    <EmptyState
      icon="search"
      message={strings.formatNoResults(query)}
      action={{ label: strings.clearSearch, onPress: onClearQuery }}
    />
  ) : null;
  return (
    <FlashList
      ref={list}
      data={words}
      extraData={quota}
      keyExtractor={word => word.id}
      renderItem={({ item }) => <WordRow word={item} isReadOnly={isReadOnlyWord(quota, item.id)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      ListHeaderComponent={query === null ? <UsageMeter quota={quota} /> : null}
      ListEmptyComponent={noResults}
    />
  );
}
