import type { IconName } from '../../../components/iconPaths';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';

/** Five labels share the width of the narrowest phone. */
const MAX_LABEL_SCALE = 1.2;

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isActive?: boolean;
}

export function ToolbarButton({ icon, label, onPress, isActive }: ToolbarButtonProps) {
  const color = isActive ? 'accent' : 'foregroundMuted';
  return (
    <RowPressable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-touchTarget flex-1 items-center gap-1 py-1"
    >
      <LineIcon name={icon} color={color} />
      <Typography
        variant="tabLabel"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="text-center"
      >
        {label}
      </Typography>
    </RowPressable>
  );
}
