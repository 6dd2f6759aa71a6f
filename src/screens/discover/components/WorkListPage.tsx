import { Screen } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { useWorkSearch } from '../useWorkSearch';
import { SearchControls } from './SearchControls';
import { SearchResults } from './SearchResults';

const MIN_SEARCHABLE_WORK_COUNT = 10;

interface WorkListPageProps {
  title: string;
  description?: string;
  workIds: string[];
}

export function WorkListPage({ title, description, workIds }: WorkListPageProps) {
  const strings = useStrings(discoverStrings);
  const { query, setQuery, search } = useWorkSearch(workIds);
  return (
    <Screen>
      <StackTitleBar title={title} />
      {workIds.length >= MIN_SEARCHABLE_WORK_COUNT && (
        <SearchControls
          search={search}
          query={query}
          onQueryChange={setQuery}
          placeholder={strings.searchWithinPlaceholder}
        />
      )}
      <SearchResults search={search} description={description} />
    </Screen>
  );
}
