import { ScrollView } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import {
  selectListening,
  setListeningMode,
  setListeningPrompt,
} from '../../../store/listeningSlice';
import { selectVoice } from '../../../store/listeningThunks';
import { updatePreferences } from '../../../store/preferencesSlice';
import { useVoices } from '../../settings/listening/useVoices';
import { VoiceDownloadGuide } from '../../settings/listening/VoiceDownloadGuide';

function VoiceOffer() {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings).voice;
  const { currentVoice, getVoiceName } = useVoices();

  function startListening() {
    dispatch(updatePreferences({ hasSeenVoiceOffer: true }));
    dispatch(setListeningMode('readAloud'));
  }

  return (
    <ScrollView contentContainerClassName="gap-4 px-gutter">
      <Typography color="foregroundMuted">
        {currentVoice ? strings.offerMessage : strings.missingMessage}
      </Typography>
      <VoiceDownloadGuide isMainAction={!currentVoice} />
      {currentVoice && (
        <ActionButton
          label={strings.formatStart(
            getVoiceName(currentVoice),
            strings.qualities[currentVoice.quality],
          )}
          onPress={startListening}
        />
      )}
    </ScrollView>
  );
}

/** Shown before the first read-aloud, and whenever there is no Japanese voice. */
export function VoicePrompt() {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings).voice;
  const hasVoice = useAppSelector(state => selectVoice(state) !== undefined);
  return (
    <BottomSheet
      title={hasVoice ? strings.offerTitle : strings.missingTitle}
      isOpen={useAppSelector(state => selectListening(state).prompt === 'voice')}
      onClose={() => dispatch(setListeningPrompt(null))}
    >
      <VoiceOffer />
    </BottomSheet>
  );
}
