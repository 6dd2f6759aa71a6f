import { View } from 'react-native';
import { Typography } from './Typography';

/** A quiet label. isPremium makes it yellow, which means Pro and nothing else. */
export function Badge({ label, isPremium }: { label: string; isPremium?: boolean }) {
  return (
    <View className={`rounded-chip px-2 py-0.5 ${isPremium ? 'bg-premium' : 'bg-mutedBackground'}`}>
      <Typography
        variant="caption"
        font="semibold"
        color={isPremium ? 'onPremium' : 'foregroundMuted'}
      >
        {label}
      </Typography>
    </View>
  );
}
