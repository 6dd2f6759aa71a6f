import { View } from 'react-native';
import type { SelectionProps } from './options';
import { RowPressable } from './RowPressable';
import { Typography } from './Typography';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-mutedBackground"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <RowPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touchTarget min-w-touchTarget grow p-1"
          >
            <View
              className={`grow items-center justify-center rounded-chip px-1 ${isSelected ? 'bg-raisedBackground' : 'bg-transparent'}`}
            >
              <Typography
                font={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'foreground' : 'foregroundMuted'}
                className="text-center"
              >
                {option.label}
              </Typography>
            </View>
          </RowPressable>
        );
      })}
    </View>
  );
}
