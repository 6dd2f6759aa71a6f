import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { ShrinkingPressable } from './ShrinkingPressable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  onPress(): void;
}

/** children lead the label. */
export function Chip({
  label,
  isSelected,
  trailingIcon,
  onPress,
  children,
}: PropsWithChildren<ChipProps>) {
  const color = isSelected ? 'accent' : 'foregroundMuted';
  const surface = isSelected ? 'border-accent bg-accentSoft' : 'border-divider';
  return (
    <ShrinkingPressable
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-touchTarget justify-center"
    >
      <View
        className={`min-h-9 min-w-touchTarget flex-row items-center justify-center rounded-chip border px-1.5 ${surface}`}
      >
        {children}
        <Typography
          variant="label"
          font={isSelected ? 'semibold' : 'regular'}
          color={color}
          className="px-0.5"
        >
          {label}
        </Typography>
        {trailingIcon && <LineIcon name={trailingIcon} size="small" color={color} />}
      </View>
    </ShrinkingPressable>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
