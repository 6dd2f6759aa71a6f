import { ScrollView, View } from 'react-native';
import type { SelectionProps } from './options';
import { RowPressable } from './RowPressable';
import { Typography } from './Typography';

/** Underlined tabs. They scroll when they do not fit. */
export function TabStrip<Value>({ options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="tablist" className="border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <RowPressable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="min-w-touchTarget items-center px-2"
            >
              <View
                className={`min-h-touchTarget justify-center border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
              >
                <Typography font="semibold" color={isSelected ? 'foreground' : 'foregroundSubtle'}>
                  {option.label}
                </Typography>
              </View>
            </RowPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
