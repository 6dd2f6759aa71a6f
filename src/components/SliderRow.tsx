import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Slider } from './Slider';
import { Typography } from './Typography';

/** A slider between its label and its value. */
export function SliderRow(props: ComponentProps<typeof Slider>) {
  return (
    <View className="flex-row items-center px-gutter">
      <Typography aria-hidden className="w-[35%]">
        {props.label}
      </Typography>
      <View className="flex-1">
        <Slider {...props} />
      </View>
      <Typography aria-hidden color="foregroundMuted" className="min-w-14 text-right">
        {props.valueText}
      </Typography>
    </View>
  );
}
