import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/IconButton';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { wordsStrings } from '../../../i18n/words';
import type { StackParams } from '../../../navigation/routes';
import { selectIsPro } from '../../../store/planSlice';

/** Without Pro it leads to the Pro screen. */
export function QuoteCardButton({ workId, text }: StackParams['QuoteCard']) {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const openQuoteCard = () =>
    isPro
      ? navigation.navigate('QuoteCard', { workId, text })
      : navigation.navigate('Pro', { feature: 'export' });
  return (
    <IconButton
      icon="share"
      size="medium"
      color="foregroundSubtle"
      label={useStrings(wordsStrings).export.quoteCard}
      onPress={openQuoteCard}
    />
  );
}
