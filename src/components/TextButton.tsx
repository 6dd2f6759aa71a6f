import { RowPressable } from './RowPressable';
import { Typography, type TextColor } from './Typography';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: TextColor;
}

export function TextButton({ label, onPress, color = 'foregroundMuted' }: TextButtonProps) {
  return (
    <RowPressable onPress={onPress} className="min-h-touchTarget min-w-touchTarget justify-center">
      <Typography font="semibold" color={color} className="text-center">
        {label}
      </Typography>
    </RowPressable>
  );
}
