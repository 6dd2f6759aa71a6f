import { useMemo } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionTitle } from '../../../components/SectionTitle';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { pickDistinctWorks } from '../../../lib/catalogue/editions';
import type { CollectionId } from '../../../lib/catalogue/types';
import { COVER_ROW_WORK_COUNT, CoverRow } from './CoverRow';
import { SeeAllTitle } from './SeeAllTitle';
import { WorkRow } from './WorkRow';

const LISTED_WORK_COUNT = 3;
const LISTED_AUTHOR_COUNT = 12;

interface CollectionSectionProps {
  collectionId: CollectionId;
  layout: 'rows' | 'covers';
}

export function CollectionSection({ collectionId, layout }: CollectionSectionProps) {
  const catalogue = useCatalogue();
  const strings = useStrings(discoverStrings);
  const { openCollection } = usePushScreen();
  const maxCount = layout === 'rows' ? LISTED_WORK_COUNT : COVER_ROW_WORK_COUNT;
  const works = useMemo(() => {
    const workIds = catalogue.getCollectionWorkIds(collectionId);
    return pickDistinctWorks({ catalogue, workIds, maxCount });
  }, [catalogue, collectionId, maxCount]);
  return (
    <>
      <SeeAllTitle
        title={strings.collections[collectionId]}
        onSeeAll={() => openCollection(collectionId)}
      />
      {layout === 'covers' ? (
        <CoverRow works={works} />
      ) : (
        works.map(work => <WorkRow key={work.id} work={work} isBrief />)
      )}
    </>
  );
}

export function AuthorsSection() {
  const authors = useCatalogue().getPopularAuthors(LISTED_AUTHOR_COUNT);
  const strings = useStrings(discoverStrings);
  const { openAuthor } = usePushScreen();
  return (
    <>
      <SectionTitle title={strings.authors} />
      <View className="flex-row flex-wrap gap-x-2 px-gutter">
        {authors.map(author => (
          <Chip key={author.id} label={author.name} onPress={() => openAuthor(author.id)} />
        ))}
      </View>
    </>
  );
}
