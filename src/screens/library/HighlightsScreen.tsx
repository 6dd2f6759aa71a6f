import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { FindBookState } from '../../components/FindBookState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackTitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { listShelfHighlights } from '../../db/highlightShelfRepository';
import { useCatalogue } from '../../hooks/useCatalogue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { libraryStrings } from '../../i18n/library';
import { HIGHLIGHT_COLORS, type Highlight, type HighlightColor } from '../../lib/reading/types';
import { highlightColors } from '../../theme/tokens';
import { GroupedList } from './components/GroupedList';
import { HighlightRow } from './components/HighlightRow';

const getWorkId = (highlight: Highlight) => highlight.workId;

interface ColorFilterProps {
  /** Null shows every colour. */
  color: HighlightColor | null;
  onChange(color: HighlightColor | null): void;
}

function ColorFilter({ color, onChange }: ColorFilterProps) {
  const colorNames = useStrings(commonStrings).highlightColors;
  const { allColors } = useStrings(libraryStrings).highlights;
  return (
    <ChipRow>
      <Chip label={allColors} isSelected={color === null} onPress={() => onChange(null)} />
      {HIGHLIGHT_COLORS.map(option => (
        <Chip
          key={option}
          label={colorNames[option]}
          isSelected={color === option}
          onPress={() => onChange(option)}
        >
          <View
            className="mx-0.5 h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: highlightColors[option].swatch }}
          />
        </Chip>
      ))}
    </ChipRow>
  );
}

function WorkTitle({ workId }: { workId: string }) {
  const work = useCatalogue().getWork(workId);
  return (
    <SectionTitle title={work?.title ?? ''}>
      <Typography
        variant="caption"
        color="foregroundSubtle"
        numberOfLines={1}
        className="max-w-[40%]"
      >
        {work?.authorName}
      </Typography>
    </SectionTitle>
  );
}

function HighlightList({ color, onChange }: ColorFilterProps) {
  const strings = useStrings(libraryStrings).highlights;
  const { data, error, reload, loadMore } = usePagedQuery(
    'highlights',
    useCallback((database, limit) => listShelfHighlights(database, color, limit), [color]),
  );
  if (error) {
    return <ErrorState onRetry={reload} />;
  }
  if (!data) {
    return <SkeletonRows />;
  }
  if (data.length === 0) {
    const showAll = { label: strings.showAll, onPress: () => onChange(null) };
    return color === null ? (
      <FindBookState icon="highlighter" message={strings.empty} />
    ) : (
      <EmptyState icon="highlighter" message={strings.emptyColor} action={showAll} />
    );
  }
  return (
    <GroupedList
      items={data}
      getGroupKey={getWorkId}
      renderGroupHeader={workId => <WorkTitle workId={workId} />}
      renderItem={highlight => <HighlightRow highlight={highlight} />}
      onEndReached={loadMore}
    />
  );
}

export function HighlightsScreen() {
  const [color, setColor] = useState<HighlightColor | null>(null);
  return (
    <Screen>
      <StackTitleBar title={useStrings(libraryStrings).highlights.title} />
      <ColorFilter color={color} onChange={setColor} />
      <HighlightList key={color} color={color} onChange={setColor} />
    </Screen>
  );
}
