import { View } from 'react-native';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useReaderThemeName } from '../../../hooks/useAppTheme';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { READER_THEME_NAMES, type ReaderThemeName } from '../../../lib/preferences/preferences';
import { readerThemes } from '../../../theme/tokens';

export function ThemePicker({ onChange }: { onChange(theme: ReaderThemeName): void }) {
  const strings = useStrings(readerStrings).type;
  const selectedName = useReaderThemeName();
  return (
    <View role="radiogroup" aria-label={strings.theme} className="flex-row gap-0.5 px-4">
      {READER_THEME_NAMES.map(name => {
        const { background, foreground } = readerThemes[name].palette;
        return (
          <RowPressable
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            onPress={() => onChange(name)}
            className={`flex-auto rounded-card border-2 p-0.5 ${name === selectedName ? 'border-accent' : 'border-transparent'}`}
          >
            <View
              className="min-h-touchTarget items-center justify-center rounded-button border border-divider"
              style={{ backgroundColor: background }}
            >
              <Typography numberOfLines={1} style={{ color: foreground }}>
                {strings.themes[name]}
              </Typography>
            </View>
          </RowPressable>
        );
      })}
    </View>
  );
}
