import { ScrollView } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { RadioRow } from './MenuRow';
import type { SelectionProps } from './options';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** Selects one option and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheet}>
      <ScrollView role="radiogroup">
        {options.map(option => (
          <RadioRow
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
