import { ScrollView } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { Typography } from './Typography';

interface DecisionSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DecisionSheet(props: DecisionSheetProps) {
  const { isOpen, title, message, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  const strings = useStrings(commonStrings);
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-2 px-gutter">
        <Typography color="foregroundMuted" className="mb-3">
          {message}
        </Typography>
        <ActionButton
          label={confirmLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <ActionButton label={cancelLabel ?? strings.cancel} variant="plain" onPress={onClose} />
      </ScrollView>
    </BottomSheet>
  );
}
