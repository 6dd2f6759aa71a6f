import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import type { RowAction } from '../../../components/SwipeRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { selectReadingState } from '../../../store/librarySlice';
import { DailyGoalControl } from './DailyGoalControl';

interface WorkMenuSheetProps {
  workId: string;
  actions: RowAction[];
  isOpen: boolean;
  onClose(): void;
}

/** Every action of a Library row, for those who do not swipe. */
export function WorkMenuSheet({ workId, actions, isOpen, onClose }: WorkMenuSheetProps) {
  const readingState = useAppSelector(state => selectReadingState(state, workId));
  return (
    <BottomSheet title={useCatalogue().getWork(workId)?.title} isOpen={isOpen} onClose={onClose}>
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
