import type { ComponentProps } from 'react';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { RowPressable } from './RowPressable';

interface IconButtonProps extends Omit<ComponentProps<typeof LineIcon>, 'name'> {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled, ...iconProps }: IconButtonProps) {
  return (
    <RowPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touchTarget w-touchTarget items-center justify-center ${isDisabled ? 'opacity-30' : ''}`}
    >
      <LineIcon name={icon} {...iconProps} />
    </RowPressable>
  );
}
