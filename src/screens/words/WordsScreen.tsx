import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../components/EmptyState';
import { FindBookState } from '../../components/FindBookState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/SkeletonRows';
import { TabTitleBar } from '../../components/TitleBar';
import { useBackButton } from '../../hooks/useBackButton';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { wordsStrings } from '../../i18n/words';
import { ExportButton } from './components/ExportButton';
import { WordList } from './components/WordList';
import { useWordQuota } from './useWordQuota';

export function WordsScreen() {
  const strings = useStrings(wordsStrings);
  const { tabs } = useStrings(commonStrings);
  const { data: quota, error, reload } = useWordQuota();
  const [query, setQuery] = useState<string | null>(null);
  const hasWords = quota !== undefined && quota.wordCount > 0;
  const isSearching = query !== null;
  const closeSearch = useCallback(() => setQuery(null), []);
  useBackButton(isSearching, closeSearch);

  return (
    <Screen>
      <TabTitleBar title={tabs.Words}>
        {hasWords && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? strings.closeSearch : strings.search}
              onPress={() => setQuery(isSearching ? null : '')}
            />
            <ExportButton />
          </>
        )}
      </TabTitleBar>
      {hasWords && isSearching && (
        <View className="pb-2">
          <SearchField
            placeholder={strings.searchPlaceholder}
            query={query}
            onChange={setQuery}
            autoFocus
          />
        </View>
      )}
      {hasWords && <WordList quota={quota} query={query} onClearQuery={() => setQuery('')} />}
      {quota?.wordCount === 0 && (
        <ScreenScrollView>
          <FindBookState icon="words" message={strings.empty} />
        </ScreenScrollView>
      )}
      {error && <ErrorState onRetry={reload} />}
      {!quota && !error && <SkeletonRows />}
    </Screen>
  );
}
