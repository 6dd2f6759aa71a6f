import { MenuRow } from '../../../components/MenuRow';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { useVoices } from './useVoices';

export function VoiceRow({ onPress }: { onPress(): void }) {
  const strings = useStrings(listeningStrings).voice;
  const { voices, currentVoice, getVoiceName } = useVoices();
  const emptyValue = voices ? strings.none : undefined;
  return (
    <MenuRow
      icon="speaker"
      label={strings.title}
      value={currentVoice ? getVoiceName(currentVoice) : emptyValue}
      onPress={onPress}
    />
  );
}
