import { memo } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { WorkSummary } from '../../../components/WorkSummary';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Work } from '../../../lib/catalogue/types';
import { getEra, getLengthBand } from '../../../lib/catalogue/workFacts';
import { useWorkFacts } from '../useWorkFacts';

interface WorkRowProps {
  work: Work;
  /** Omits the source edition, in a list that has one edition of each work. */
  isBrief?: boolean;
}

export const WorkRow = memo(function Row({ work, isBrief }: WorkRowProps) {
  const strings = useStrings(discoverStrings);
  const { openWorkDetail } = usePushScreen();
  const { charCount, durationText, isDownloaded } = useWorkFacts(work);
  const isTitleShared = useCatalogue().isTitleShared(work.id);
  const era = getEra(work.year);
  const lengthBand = getLengthBand(charCount);
  const caption = joinFacts([
    era && strings.filterValues[era],
    lengthBand ? strings.filterValues[lengthBand] : strings.lengthUnknown,
    durationText,
    (work.orthography === 'historical' || work.hasOldKanji) && strings.formatSpelling(work),
  ]);
  const downloadedMark = (
    <View collapsable={false} role="img" aria-label={strings.download.ready}>
      <LineIcon name="checkCircle" size="medium" color="foregroundSubtle" />
    </View>
  );
  return (
    <>
      <RowPressable onPress={() => openWorkDetail(work.id)}>
        <WorkSummary work={work} caption={caption} accessory={isDownloaded && downloadedMark}>
          {isTitleShared && !isBrief && (
            <Typography variant="caption" color="foregroundSubtle" numberOfLines={1}>
              {joinFacts([
                work.translator && strings.formatTranslator(work.translator),
                work.sourceEdition,
              ])}
            </Typography>
          )}
        </WorkSummary>
      </RowPressable>
      <Hairline />
    </>
  );
});
