import { ScrollView, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { RadioRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSpeakWord } from '../../../hooks/useSpeakWord';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { selectIsSpeaking } from '../../../store/listeningSlice';
import { updatePreferences } from '../../../store/preferencesSlice';
import { useVoices } from './useVoices';
import { VoiceDownloadGuide } from './VoiceDownloadGuide';

const PREVIEW_TEXT = '静かな夜に、物語をひとつ、お読みします。';

function VoiceList() {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings).voice;
  const speakPreview = useSpeakWord();
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const { voices, currentVoice, getVoiceName } = useVoices();

  function chooseVoice(voiceId: string) {
    dispatch(updatePreferences({ voiceId, hasSeenVoiceOffer: true }));
    // Read-aloud changes to the new voice, which is a preview of its own.
    if (!isSpeaking) {
      void speakPreview(PREVIEW_TEXT);
    }
  }

  return (
    <ScrollView>
      <Typography color="foregroundMuted" className="mb-2 px-gutter">
        {voices?.length === 0 ? strings.missingMessage : strings.previewHint}
      </Typography>
      <View role="radiogroup" aria-label={strings.title}>
        {voices?.map(voice => (
          <RadioRow
            key={voice.id}
            label={getVoiceName(voice)}
            description={strings.qualities[voice.quality]}
            isSelected={voice === currentVoice}
            onPress={() => chooseVoice(voice.id)}
          />
        ))}
      </View>
      {currentVoice && <SectionTitle title={strings.downloadTitle} />}
      <View className="px-gutter py-2">
        <VoiceDownloadGuide isMainAction={!currentVoice} />
      </View>
    </ScrollView>
  );
}

export function VoiceSheet(props: { isOpen: boolean; onClose(): void }) {
  return (
    <BottomSheet title={useStrings(listeningStrings).voice.title} {...props}>
      <VoiceList />
    </BottomSheet>
  );
}
