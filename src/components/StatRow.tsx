import { View } from 'react-native';
import { Typography } from './Typography';

export function StatRow({ stats }: { stats: { value: string; label: string }[] }) {
  return (
    <View className="mx-gutter flex-row">
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center border-divider px-1 ${index > 0 ? 'border-l' : ''}`}
        >
          <Typography variant="title" className="text-center">
            {value}
          </Typography>
          <Typography variant="caption" color="foregroundSubtle" className="text-center">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
