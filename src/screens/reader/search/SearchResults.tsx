import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { readerStrings } from '../../../i18n/reader';
import { MAX_MATCH_COUNT, type SearchMatch } from '../../../lib/reader/searchWork';
import { PassageRow } from '../contents/PassageRow';
import { useTextSearch } from './useTextSearch';

interface SearchResultsProps {
  query: string;
  onSelect(match: SearchMatch, matches: SearchMatch[]): void;
}

export function SearchResults({ query, onSelect }: SearchResultsProps) {
  const strings = useStrings(readerStrings).search;
  const { loadFailed } = useStrings(commonStrings);
  const { status, matches } = useTextSearch(query);

  if (query === '' || (status !== 'searching' && matches.length === 0)) {
    const message = query === '' ? strings.prompt : strings.formatNoMatches(query);
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState icon="search" message={status === 'failed' ? loadFailed : message} />
      </ScrollView>
    );
  }
  const formatTotal =
    matches.length < MAX_MATCH_COUNT ? strings.formatMatchCount : strings.formatMatchLimit;
  return (
    <>
      <Typography
        role="status"
        variant="caption"
        color="foregroundSubtle"
        className="px-gutter pb-1 pt-3"
      >
        {status === 'searching' ? strings.searching : formatTotal(matches.length)}
      </Typography>
      <FlashList
        data={matches}
        keyExtractor={({ start }) => String(start)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: match }) => (
          <PassageRow offset={match.start} onPress={() => onSelect(match, matches)}>
            <Typography variant="quotation" color="foregroundMuted" numberOfLines={2}>
              {match.textBefore}
              <Typography variant="quotation" font="minchoBold">
                {match.text}
              </Typography>
              {match.textAfter}
            </Typography>
          </PassageRow>
        )}
      />
    </>
  );
}
