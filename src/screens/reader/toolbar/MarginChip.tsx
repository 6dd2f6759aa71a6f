import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A row of controls drawn lower than their touch targets, so that it fits in the page's margin. */
export function MarginChip({ children }: PropsWithChildren) {
  return (
    <View className="h-touchTarget flex-row items-center self-center">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-chip border border-divider bg-elevatedBackground" />
      {children}
    </View>
  );
}
