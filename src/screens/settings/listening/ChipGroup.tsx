import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { SelectionProps } from '../../../components/options';

/** Wraps instead of scrolling, so that every option shows. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-1.5 px-gutter">
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
