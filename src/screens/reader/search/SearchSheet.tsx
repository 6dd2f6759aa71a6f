import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { SearchField } from '../../../components/SearchField';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { TextRange } from '../../../lib/document/types';
import { useReader } from '../ReaderContext';
import { useSheet } from '../useSheet';
import { SearchResults } from './SearchResults';

const HEIGHT_FRACTION = 0.9;

interface SearchPanelProps {
  initialQuery: string;
  onQueryChange(query: string): void;
  onSelect(match: TextRange, matches: TextRange[]): void;
}

function SearchPanel({ initialQuery, onQueryChange, onSelect }: SearchPanelProps) {
  const strings = useStrings(readerStrings).toolbar;
  const [query, setQuery] = useState(initialQuery);
  return (
    <>
      <SearchField
        placeholder={strings.search}
        query={query}
        autoFocus={initialQuery === ''}
        onChange={text => {
          setQuery(text);
          onQueryChange(text);
        }}
      />
      <View className="flex-1">
        <SearchResults query={query.trim()} onSelect={onSelect} />
      </View>
    </>
  );
}

/** Reopens with the last query, so that the user can go through its matches. */
export function SearchSheet() {
  const { view, visitPassage } = useReader();
  const { isOpen, onClose } = useSheet('search');
  const [lastQuery, setLastQuery] = useState('');

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} heightFraction={HEIGHT_FRACTION}>
      <SearchPanel
        initialQuery={lastQuery}
        onQueryChange={setLastQuery}
        onSelect={(match, searchMatches) => {
          onClose();
          view.setState({ searchMatches });
          visitPassage(match);
        }}
      />
    </BottomSheet>
  );
}
