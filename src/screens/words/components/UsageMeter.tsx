import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { wordsStrings } from '../../../i18n/words';
import type { WordQuota } from '../../../lib/words/wordQuota';
import { selectEntitlement } from '../../../store/planSlice';

export function UsageMeter({ quota: { wordCount, wordLimit } }: { quota: WordQuota }) {
  const navigation = useNavigation();
  const strings = useStrings(wordsStrings).usage;
  const isExpired = useAppSelector(selectEntitlement).status === 'expired';

  if (wordLimit === null) {
    return (
      <Typography variant="caption" color="foregroundSubtle" className="px-gutter pb-1">
        {strings.formatTotal(wordCount)}
      </Typography>
    );
  }
  const isOverLimit = wordCount > wordLimit;
  const countLabel =
    wordCount === wordLimit ? strings.limitReached : strings.formatLimitedTotal(wordCount);
  const label = isOverLimit ? strings.formatTotal(wordCount) : countLabel;
  return (
    <View className="px-gutter pb-2">
      <View className="flex-row items-center gap-3">
        <Typography variant="caption" color="foregroundSubtle" className="flex-1">
          {label}
        </Typography>
        <TextButton
          label={isExpired ? strings.renew : strings.upgrade}
          color="accent"
          onPress={() =>
            navigation.navigate('Pro', wordCount >= wordLimit ? { feature: 'words' } : undefined)
          }
        />
      </View>
      <ProgressTrack fraction={wordCount / wordLimit} label={label} />
      {wordCount >= wordLimit && (
        <Typography variant="caption" color="foregroundSubtle" className="mt-2.5">
          {isOverLimit && isExpired ? strings.expiredHint : strings.limitHint}
        </Typography>
      )}
    </View>
  );
}
