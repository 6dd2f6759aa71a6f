import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { AssistRow } from '../assist/AssistControls';
import { useSheet } from '../useSheet';
import { TypeSettingsControls } from './TypeSettingsControls';

/** Leaves the top of the page in view, where each change shows. */
const HEIGHT_FRACTION = 0.65;

export function TypeSettingsSheet() {
  const { isOpen, onClose } = useSheet('type');
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} heightFraction={HEIGHT_FRACTION} isBackdropClear>
      <ScrollView>
        <TypeSettingsControls />
        <AssistRow />
      </ScrollView>
    </BottomSheet>
  );
}
