import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { Slider } from './Slider';
import { Typography } from './Typography';

/** A slider between its label and its value, or below its label when text is large. */
export function SliderRow(props: ComponentProps<typeof Slider>) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row flex-wrap items-center px-gutter">
      <Typography aria-hidden className={isNarrow ? 'w-full' : 'w-[35%]'}>
        {props.label}
      </Typography>
      <View className="min-w-[30%] flex-1">
        <Slider {...props} />
      </View>
      <Typography aria-hidden color="foregroundMuted" className="min-w-14 text-right">
        {props.valueText}
      </Typography>
    </View>
  );
}
