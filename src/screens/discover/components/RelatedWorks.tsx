import { memo } from 'react';
import { SectionTitle } from '../../../components/SectionTitle';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import {
  getLaterVolumes,
  getOtherEditions,
  hasSameTitle,
  pickDistinctWorks,
} from '../../../lib/catalogue/editions';
import type { Work } from '../../../lib/catalogue/types';
import { COVER_ROW_WORK_COUNT, CoverRow } from './CoverRow';
import { SeeAllTitle } from './SeeAllTitle';
import { WorkRow } from './WorkRow';

const MAX_VOLUME_COUNT = 2;

function WorkSection({ title, works }: { title: string; works: Work[] }) {
  if (works.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {works.map(work => (
        <WorkRow key={work.id} work={work} />
      ))}
    </>
  );
}

export const RelatedWorks = memo(function Related({ work }: { work: Work }) {
  const catalogue = useCatalogue();
  const strings = useStrings(discoverStrings);
  const { openAuthor } = usePushScreen();
  const authorWorks = pickDistinctWorks({
    catalogue,
    workIds: catalogue.getAuthorWorkIds(work.authorId),
    maxCount: COVER_ROW_WORK_COUNT,
    isExcluded: other => hasSameTitle(work, other),
  });
  return (
    <>
      <WorkSection title={strings.otherEditions} works={getOtherEditions(catalogue, work)} />
      <WorkSection
        title={strings.laterVolumes}
        works={getLaterVolumes(catalogue, work).slice(0, MAX_VOLUME_COUNT)}
      />
      {authorWorks.length > 0 && (
        <>
          <SeeAllTitle title={strings.moreByAuthor} onSeeAll={() => openAuthor(work.authorId)} />
          <CoverRow works={authorWorks} />
        </>
      )}
    </>
  );
});
