import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeScope';
import { MAX_FONT_SCALE } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input with no surface of its own. */
export function TextField({ label, className = '', ...inputProps }: TextFieldProps) {
  const { palette, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.foregroundMuted}
      cursorColor={palette.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-h-touchTarget min-w-0 font-regular text-input text-foreground ${className}`}
      {...inputProps}
    />
  );
}
