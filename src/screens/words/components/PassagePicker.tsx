import { FlashList } from '@shopify/flash-list';
import { ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { listRecentPassages } from '../../../db/wordRepository';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { Occurrence } from '../../../lib/words/types';
import { OccurrenceRow } from './OccurrenceRow';

export function PassagePicker({ onSelect }: { onSelect(occurrence: Occurrence): void }) {
  const { data, error, loadMore, reload } = usePagedQuery('occurrences', listRecentPassages);
  if (error) {
    return <ErrorState onRetry={reload} />;
  }
  if (!data) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <FlashList
      data={data}
      keyExtractor={occurrence => occurrence.id}
      renderItem={({ item }) => <OccurrenceRow occurrence={item} onPress={() => onSelect(item)} />}
      onEndReached={loadMore}
    />
  );
}
