import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { BottomSpacer, ScreenScrollView } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { joinFacts } from '../../../i18n/joinFacts';
import { getWorks } from '../../../lib/catalogue/editions';
import type { Work } from '../../../lib/catalogue/types';
import type { WorkSearch } from '../useWorkSearch';
import { AuthorRow } from './AuthorRow';
import { WorkRow } from './WorkRow';

/** FlashList lays out every item of its data, so a long result is handed over a page at a time. */
const PAGE_SIZE = 50;

const renderWork = ({ item }: { item: Work }) => <WorkRow work={item} />;

interface SearchResultsProps {
  search: WorkSearch;
  description?: string;
}

function ResultsHeader({ search, description = '' }: SearchResultsProps) {
  const strings = useStrings(discoverStrings);
  const { authors, workIds, isApproximate } = search.result;
  const formatCount = isApproximate ? strings.formatSimilarCount : strings.formatWorkCount;
  return (
    <>
      {authors.map(author => (
        <AuthorRow key={author.id} author={author} />
      ))}
      <View className="flex-row items-center gap-3 px-gutter">
        <Typography
          aria-live="polite"
          variant="caption"
          color="foregroundSubtle"
          className="flex-1 py-2"
        >
          {joinFacts([description, formatCount(workIds.length)])}
        </Typography>
        {search.hasFilters && (
          <TextButton label={strings.clearFilters} onPress={search.clearFilters} />
        )}
      </View>
    </>
  );
}

function NoResults({ search }: { search: WorkSearch }) {
  const strings = useStrings(discoverStrings);
  const { hasFilters, clearFilters, clearQuery } = search;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="search"
        message={hasFilters ? strings.noFilteredResults : strings.noResults}
        action={
          hasFilters
            ? { label: strings.clearFilters, onPress: clearFilters }
            : { label: strings.clearSearch, onPress: clearQuery }
        }
      />
    </ScreenScrollView>
  );
}

export const SearchResults = memo(function Results({ search, description }: SearchResultsProps) {
  const catalogue = useCatalogue();
  const listRef = useRef<FlashListRef<Work>>(null);
  const { workIds } = search.result;
  const [page, setPage] = useState({ workIds, rowCount: PAGE_SIZE });
  const rowCount = page.workIds === workIds ? page.rowCount : PAGE_SIZE;
  const works = useMemo(
    () => getWorks(catalogue, workIds.slice(0, rowCount)),
    [catalogue, rowCount, workIds],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [workIds]);

  function showNextPage() {
    if (rowCount < workIds.length) {
      setPage({ workIds, rowCount: rowCount + PAGE_SIZE });
    }
  }

  if (workIds.length === 0) {
    return <NoResults search={search} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={works}
      renderItem={renderWork}
      onEndReached={showNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<ResultsHeader search={search} description={description} />}
      ListFooterComponent={BottomSpacer}
    />
  );
});
