import { useMemo } from 'react';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useStrings } from '../../hooks/useStrings';
import { discoverStrings } from '../../i18n/discover';
import type { ScreenProps } from '../../navigation/routes';
import { WorkListPage } from './components/WorkListPage';

export function CollectionScreen({ route }: ScreenProps<'Collection'>) {
  const { collectionId } = route.params;
  const catalogue = useCatalogue();
  const strings = useStrings(discoverStrings);
  const workIds = useMemo(
    () => catalogue.getCollectionWorkIds(collectionId),
    [catalogue, collectionId],
  );
  return <WorkListPage title={strings.collections[collectionId]} workIds={workIds} />;
}
