import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

/** children are the section's trailing action. */
export function SectionTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="mt-4 min-h-touchTarget flex-row items-center gap-3 px-gutter">
      <Typography role="heading" variant="heading" font="bold" className="flex-1">
        {title}
      </Typography>
      {children}
    </View>
  );
}
