import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';
import { useBackButton } from '../../hooks/useBackButton';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { discoverStrings } from '../../i18n/discover';
import { DiscoverSections } from './components/DiscoverSections';
import { SearchControls } from './components/SearchControls';
import { SearchResults } from './components/SearchResults';
import { useWorkSearch } from './useWorkSearch';

/** Below these window heights the title gives its room to the content. */
const MIN_HEIGHT_FOR_TITLE = 400;
const MIN_HEIGHT_FOR_TITLE_WITH_RESULTS = 640;

export function DiscoverScreen() {
  const strings = useStrings(discoverStrings);
  const { tabs } = useStrings(commonStrings);
  const { height, fontScale } = useWindowDimensions();
  const { query, setQuery, search } = useWorkSearch();
  const { isActive, clearQuery, clearFilters } = search;
  const minHeight = isActive ? MIN_HEIGHT_FOR_TITLE_WITH_RESULTS * fontScale : MIN_HEIGHT_FOR_TITLE;

  const endSearch = useCallback(() => {
    clearQuery();
    clearFilters();
  }, [clearFilters, clearQuery]);
  useBackButton(isActive, endSearch);

  return (
    <Screen>
      {height >= minHeight ? <TabTitleBar title={tabs.Discover} /> : <View className="h-2" />}
      <SearchControls
        search={search}
        query={query}
        onQueryChange={setQuery}
        placeholder={strings.searchPlaceholder}
      />
      <View className="flex-1">
        {/* Stays laid out beneath the results, which keeps its scroll position. */}
        <View aria-hidden={isActive} className="flex-1">
          <DiscoverSections />
        </View>
        {isActive && (
          <View className="absolute inset-0 bg-background">
            <SearchResults search={search} />
          </View>
        )}
      </View>
    </Screen>
  );
}
