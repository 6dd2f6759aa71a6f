import { useMemo } from 'react';
import { View } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { LineIcon } from '../../../components/LineIcon';
import { MenuRow } from '../../../components/MenuRow';
import { RowPressable } from '../../../components/RowPressable';
import { StatRow } from '../../../components/StatRow';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { formatCount } from '../../../i18n/formats';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Work } from '../../../lib/catalogue/types';
import { useWorkFacts } from '../useWorkFacts';

const MAX_LARGE_TITLE_LENGTH = 12;
/** A longer title and subtitle go below the cover. */
const MAX_SIDE_TEXT_LENGTH = 24;

/** One link for the author, each co-author and the translator. */
function ContributorLinks({ work }: { work: Work }) {
  const catalogue = useCatalogue();
  const strings = useStrings(discoverStrings);
  const { openAuthor } = usePushScreen();
  const contributors = useMemo(() => {
    const getOrder = (id: string) => Number(id !== work.authorId);
    return catalogue
      .getContributors(work.id)
      .sort((left, right) => getOrder(left.id) - getOrder(right.id));
  }, [catalogue, work]);
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {contributors.map(({ id, name }) => (
        <RowPressable
          key={id}
          role="link"
          onPress={() => openAuthor(id)}
          className="min-h-touchTarget shrink flex-row items-center gap-0.5"
        >
          <Typography className="shrink">
            {id !== work.authorId && work.translator.includes(name)
              ? strings.formatTranslator(name)
              : name}
          </Typography>
          <View>
            <LineIcon name="chevronRight" size="small" color="foregroundSubtle" />
          </View>
        </RowPressable>
      ))}
    </View>
  );
}

function WorkStats({ work }: { work: Work }) {
  const { stats: labels, unknown } = useStrings(discoverStrings);
  const { charCount, durationText } = useWorkFacts(work);
  const isNarrow = useIsNarrow();
  const stats = [
    { label: labels.year, value: String(work.year ?? unknown) },
    { label: labels.charCount, value: charCount === null ? unknown : formatCount(charCount) },
    { label: labels.duration, value: durationText ?? unknown },
  ];
  return isNarrow ? (
    <View>
      {stats.map(stat => (
        <MenuRow key={stat.label} {...stat} />
      ))}
    </View>
  ) : (
    <StatRow stats={stats} />
  );
}

export function WorkHeader({ work }: { work: Work }) {
  const strings = useStrings(discoverStrings);
  const isStacked =
    useIsNarrow() || work.title.length + work.subtitle.length > MAX_SIDE_TEXT_LENGTH;
  const layout = isStacked ? 'flex-col' : 'flex-row items-end';
  const titleVariant = work.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'screenTitle';
  return (
    <View className="gap-5">
      <View className={`gap-5 px-gutter ${layout}`}>
        <View className="self-start">
          <BookCover work={work} size="detail" />
        </View>
        <View className="shrink grow">
          {work.titleKana !== work.title && (
            <Typography variant="caption" color="foregroundSubtle" numberOfLines={2}>
              {work.titleKana}
            </Typography>
          )}
          <Typography role="heading" variant={titleVariant} font="minchoBold" selectable>
            {work.title}
          </Typography>
          {work.subtitle !== '' && (
            <Typography variant="quotation" color="foregroundMuted">
              {work.subtitle}
            </Typography>
          )}
          <ContributorLinks work={work} />
          <Typography variant="caption" color="foregroundSubtle">
            {joinFacts([strings.filterValues[work.category], strings.formatSpelling(work)])}
          </Typography>
        </View>
      </View>
      <WorkStats work={work} />
    </View>
  );
}
