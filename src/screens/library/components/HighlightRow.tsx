import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { IconButton } from '../../../components/IconButton';
import { SwipeRow } from '../../../components/SwipeRow';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useDeleteHighlight } from '../../../hooks/useDeleteHighlight';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { formats } from '../../../i18n/formats';
import { libraryStrings } from '../../../i18n/library';
import type { Highlight } from '../../../lib/reading/types';
import { selectIsPro } from '../../../store/planSlice';
import { highlightColors } from '../../../theme/tokens';

export function HighlightRow({ highlight }: { highlight: Highlight }) {
  const { id, workId, start, end, snippet, text, color, note, createdAt } = highlight;
  const navigation = useNavigation();
  const { quoteCard } = useStrings(libraryStrings).highlights;
  const strings = useStrings(commonStrings);
  const { formatDate } = useStrings(formats);
  const isPro = useAppSelector(selectIsPro);
  const deleteHighlight = useDeleteHighlight();

  const openPassage = () =>
    navigation.navigate('Reader', {
      workId,
      passage: { offset: start, snippet, length: end - start },
    });
  const openQuoteCard = () =>
    isPro
      ? navigation.navigate('QuoteCard', { workId, text })
      : navigation.navigate('Pro', { feature: 'export' });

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
            <IconButton
              icon="share"
              size="medium"
              color="foregroundSubtle"
              label={quoteCard}
              onPress={openQuoteCard}
            />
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
              {`${strings.highlightColors[color]} · ${formatDate(createdAt)}`}
            </Typography>
          </View>
        </View>
      </SwipeRow>
      <Hairline />
    </>
  );
}
