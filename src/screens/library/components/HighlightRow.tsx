import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { SwipeRow } from '../../../components/SwipeRow';
import { Typography } from '../../../components/Typography';
import { useDeleteHighlight } from '../../../hooks/useDeleteHighlight';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { formats } from '../../../i18n/formats';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Highlight } from '../../../lib/reading/types';
import { highlightColors } from '../../../theme/tokens';
import { QuoteCardButton } from '../../words/components/QuoteCardButton';

export const HighlightRow = memo(function Row({ highlight }: { highlight: Highlight }) {
  const { id, workId, start, end, snippet, text, color, note, createdAt } = highlight;
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const { formatDate } = useStrings(formats);
  const deleteHighlight = useDeleteHighlight();

  const openPassage = () =>
    navigation.navigate('Reader', {
      workId,
      passage: { offset: start, snippet, length: end - start },
    });

  return (
    <>
      <SwipeRow
        itemId={id}
        onPress={openPassage}
        actions={[
          {
            label: strings.delete,
            icon: 'trash',
            isDestructive: true,
            onPress: () => deleteHighlight(highlight),
          },
        ]}
        accessory={
          <View className="pr-2">
            <QuoteCardButton workId={workId} text={text} />
          </View>
        }
      >
        <View className="flex-row gap-3 py-3 pl-gutter">
          <View
            className="w-1 rounded-full"
            style={{ backgroundColor: highlightColors[color].swatch }}
          />
          <View className="flex-1 gap-1">
            <Typography variant="quotation" numberOfLines={5}>
              {text.trim()}
            </Typography>
            {note !== null && (
              <Typography color="foregroundMuted" numberOfLines={8}>
                {note}
              </Typography>
            )}
            <Typography variant="caption" color="foregroundSubtle">
              {joinFacts([strings.highlightColors[color], formatDate(createdAt)])}
            </Typography>
          </View>
        </View>
      </SwipeRow>
      <Hairline />
    </>
  );
});
