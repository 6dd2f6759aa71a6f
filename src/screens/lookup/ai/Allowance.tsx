import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { aiStrings } from '../../../i18n/ai';
import { selectRemainingExplanationCount } from '../../../store/aiSlice';

export function Allowance() {
  const { onDevice, formatRemainingExplanations } = useStrings(aiStrings);
  const today = useToday();
  const count = useAppSelector(state => selectRemainingExplanationCount(state, today));
  return (
    <View className="flex-row items-center gap-1.5 border-t border-divider px-gutter pt-2">
      <LineIcon name="phone" size="small" color="foregroundSubtle" />
      <Typography aria-live="polite" variant="caption" color="foregroundSubtle" className="flex-1">
        {count === null ? onDevice : `${onDevice} · ${formatRemainingExplanations(count)}`}
      </Typography>
    </View>
  );
}
