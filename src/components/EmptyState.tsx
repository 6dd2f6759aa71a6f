import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { ActionButton } from './ActionButton';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

/** One sentence and the next action, for empty, offline and error states. */
export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-10 py-10">
      <LineIcon name={icon} size="illustration" color="foregroundSubtle" />
      <Typography variant="heading" font="regular" color="foregroundMuted" className="text-center">
        {message}
      </Typography>
      {action && <ActionButton variant="secondary" isCompact {...action} />}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry(): void }) {
  const strings = useStrings(commonStrings);
  return (
    <EmptyState
      icon="alert"
      message={message ?? strings.loadFailed}
      action={{ label: strings.retry, onPress: onRetry }}
    />
  );
}
