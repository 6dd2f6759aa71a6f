import { RowPressable } from './RowPressable';
import { Typography, type TextColor } from './Typography';

interface TextButtonProps {
  label: string;
  /** For the screen reader, when label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  color?: TextColor;
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'foregroundMuted',
}: TextButtonProps) {
  return (
    <RowPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-touchTarget min-w-touchTarget justify-center"
    >
      <Typography font="semibold" color={color} className="text-center">
        {label}
      </Typography>
    </RowPressable>
  );
}
