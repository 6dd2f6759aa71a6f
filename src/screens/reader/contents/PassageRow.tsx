import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { IconButton } from '../../../components/IconButton';
import type { IconName } from '../../../components/iconPaths';
import { RowPressable } from '../../../components/RowPressable';
import { PositionLabel } from './PositionLabel';

interface PassageRowProps {
  offset: number;
  isCurrent?: boolean;
  onPress(): void;
  action?: { icon: IconName; label: string; onPress(): void };
}

/** A list row that leads to a position in the open work. */
export function PassageRow(props: PropsWithChildren<PassageRowProps>) {
  const { offset, isCurrent, onPress, action, children } = props;
  return (
    <>
      <View className={`flex-row items-center ${action ? 'pr-2' : 'pr-gutter'}`}>
        <RowPressable
          testID="passage-row"
          aria-selected={isCurrent}
          onPress={onPress}
          className="min-h-button flex-1 flex-row items-center gap-3 py-2.5 pl-gutter"
        >
          <View className="flex-1">{children}</View>
          {offset >= 0 && <PositionLabel offset={offset} />}
        </RowPressable>
        {action && <IconButton {...action} size="medium" color="foregroundSubtle" />}
      </View>
      <Hairline />
    </>
  );
}
