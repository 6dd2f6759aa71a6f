import { View } from 'react-native';
import { RowPressable } from '../../../components/RowPressable';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { readerStrings } from '../../../i18n/reader';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../lib/reading/types';
import { highlightColors } from '../../../theme/tokens';

interface ColorPickerProps {
  /** Without it the swatches are buttons instead of radio buttons. */
  value?: HighlightColor;
  onChange(color: HighlightColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const colorNames = useStrings(commonStrings).highlightColors;
  const strings = useStrings(readerStrings).highlight;
  return (
    <View
      role={value ? 'radiogroup' : 'group'}
      aria-label={strings.color}
      className="flex-row gap-2"
    >
      {HIGHLIGHT_COLORS.map(color => (
        <RowPressable
          key={color}
          role={value ? 'radio' : 'button'}
          aria-label={colorNames[color]}
          aria-checked={value && color === value}
          onPress={() => onChange(color)}
          className={`h-touchTarget w-touchTarget items-center justify-center rounded-full border-2 ${color === value ? 'border-foregroundMuted' : 'border-transparent'}`}
        >
          <View
            className="h-8 w-8 rounded-full"
            style={{ backgroundColor: highlightColors[color].swatch }}
          />
        </RowPressable>
      ))}
    </View>
  );
}
