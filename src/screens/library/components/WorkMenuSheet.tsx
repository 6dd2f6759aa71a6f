import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import type { RowAction } from '../../../components/SwipeRow';
import type { ReadingState } from '../../../lib/reading/types';
import { DailyGoalControl } from './DailyGoalControl';

interface WorkMenuSheetProps {
  title: string;
  readingState?: ReadingState;
  actions: RowAction[];
  isOpen: boolean;
  onClose(): void;
}

/** Every action of a Library row, for those who do not swipe. */
export function WorkMenuSheet({
  title,
  readingState,
  actions,
  isOpen,
  onClose,
}: WorkMenuSheetProps) {
  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
      <ScrollView>
        {readingState?.shelf === 'daily' && <DailyGoalControl readingState={readingState} />}
        {actions.map(action => (
          <MenuRow
            key={action.label}
            {...action}
            accessory={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
