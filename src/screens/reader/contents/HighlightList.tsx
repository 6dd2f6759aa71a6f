import { FlashList } from '@shopify/flash-list';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { highlightColors } from '../../../theme/tokens';
import { useReader } from '../ReaderContext';
import { useHighlights } from '../WorkData';
import { PassageRow } from './PassageRow';

export function HighlightList() {
  const { visitPassage, openSheet, closeSheet } = useReader();
  const strings = useStrings(readerStrings).contents;
  const highlights = useHighlights();
  if (highlights.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon="highlighter" message={strings.noHighlights} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={highlights}
      keyExtractor={({ id }) => id}
      renderItem={({ item: highlight }) => (
        <PassageRow
          offset={highlight.start}
          action={{
            icon: 'edit',
            label: strings.editHighlight,
            onPress: () => openSheet({ name: 'highlight', highlight }),
          }}
          onPress={() => {
            closeSheet();
            visitPassage(highlight);
          }}
        >
          <View
            className="border-l-4 pl-3"
            style={{ borderLeftColor: highlightColors[highlight.color].swatch }}
          >
            <Typography variant="quotation" numberOfLines={2}>
              {highlight.text}
            </Typography>
            {highlight.note !== null && (
              <Typography color="foregroundMuted" numberOfLines={2}>
                {highlight.note}
              </Typography>
            )}
          </View>
        </PassageRow>
      )}
    />
  );
}
