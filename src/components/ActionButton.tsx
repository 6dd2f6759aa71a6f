import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/ThemeScope';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { ShrinkingPressable } from './ShrinkingPressable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  secondary: { background: 'bg-mutedBackground', color: 'foreground' },
  destructive: { background: 'bg-error', color: 'onError' },
  plain: { background: 'bg-transparent', color: 'foregroundMuted' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  className,
}: ActionButtonProps) {
  const palette = usePalette();
  const { background, color } = VARIANTS[variant];
  const height = isCompact ? 'min-h-touchTarget' : 'min-h-button';
  const opacity = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <ShrinkingPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={className}
    >
      <View
        className={`flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${background} ${height} ${opacity}`}
      >
        {isBusy && <ActivityIndicator color={palette[color]} />}
        {icon && !isBusy && <LineIcon name={icon} size="medium" color={color} />}
        <Typography
          variant={isCompact ? 'body' : 'heading'}
          font="semibold"
          color={color}
          className="shrink text-center"
        >
          {label}
        </Typography>
      </View>
    </ShrinkingPressable>
  );
}
