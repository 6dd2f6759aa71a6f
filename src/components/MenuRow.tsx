import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { Hairline } from './Hairline';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { RowPressable } from './RowPressable';
import { Toggle } from './Toggle';
import { Typography } from './Typography';

const ROW_CLASSES = 'min-h-row flex-row items-center gap-3 px-gutter py-2';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

function RowContent({
  label,
  description,
  icon,
  value,
  isDestructive,
  accessory,
}: RowContentProps) {
  const isNarrow = useIsNarrow();
  return (
    <>
      {icon && (
        <LineIcon name={icon} size="medium" color={isDestructive ? 'error' : 'foregroundMuted'} />
      )}
      <View className="flex-1">
        <Typography variant="heading" font="regular" color={isDestructive ? 'error' : 'foreground'}>
          {label}
        </Typography>
        {description !== undefined && (
          <Typography variant="caption" color="foregroundSubtle">
            {description}
          </Typography>
        )}
        {value !== undefined && isNarrow && (
          <Typography color="foregroundSubtle">{value}</Typography>
        )}
      </View>
      {value !== undefined && !isNarrow && (
        <Typography color="foregroundSubtle" className="max-w-[50%] text-right">
          {value}
        </Typography>
      )}
      {accessory}
    </>
  );
}

/** With onPress it ends in a chevron, unless accessory (which may be null) replaces that. */
export function MenuRow({ onPress, ...content }: RowContentProps & { onPress?(): void }) {
  const chevron = <LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />;
  return (
    <>
      {onPress ? (
        <RowPressable onPress={onPress} className={ROW_CLASSES}>
          <RowContent accessory={chevron} {...content} />
        </RowPressable>
      ) : (
        <View className={ROW_CLASSES}>
          <RowContent {...content} />
        </View>
      )}
      <Hairline />
    </>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'accessory'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <RowPressable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowContent {...content} accessory={<Toggle isOn={isOn} />} />
    </RowPressable>
  );
}

interface RadioRowProps extends Omit<RowContentProps, 'accessory'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <RowPressable role="radio" aria-checked={isSelected} onPress={onPress} className={ROW_CLASSES}>
      <RowContent
        {...content}
        accessory={
          <View className="w-6">{isSelected && <LineIcon name="check" color="accent" />}</View>
        }
      />
    </RowPressable>
  );
}
