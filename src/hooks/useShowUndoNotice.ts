import { useShowNotice } from '../components/Snackbar';
import { commonStrings } from '../i18n/common';
import { useStrings } from './useStrings';

export function useShowUndoNotice(): (message: string, onUndo: () => void) => void {
  const showNotice = useShowNotice();
  const { undo } = useStrings(commonStrings);
  return (message, onUndo) => showNotice({ message, action: { label: undo, onPress: onUndo } });
}
