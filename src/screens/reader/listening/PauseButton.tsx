import { IconButton } from '../../../components/IconButton';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';

interface PauseButtonProps {
  isPaused: boolean;
  onChange(isPaused: boolean): void;
}

export function PauseButton({ isPaused, onChange }: PauseButtonProps) {
  const strings = useStrings(listeningStrings);
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      color="accent"
      label={isPaused ? strings.play : strings.pause}
      onPress={() => onChange(!isPaused)}
    />
  );
}
