import { View } from 'react-native';
import { clamp } from '../lib/math/clamp';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isAccented?: boolean;
}

export function ProgressTrack({ fraction, label, isAccented }: ProgressTrackProps) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-divider"
    >
      <View
        className={`h-1 rounded-full ${isAccented ? 'bg-accent' : 'bg-foregroundMuted'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
