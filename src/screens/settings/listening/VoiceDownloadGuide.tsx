import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useShowNotice } from '../../../components/Snackbar';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { loadVoices } from '../../../store/listeningThunks';

/** The system's installer where there is one, else the steps to the system's download. */
export function VoiceDownloadGuide({ isMainAction }: { isMainAction: boolean }) {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings).voice;
  const showNotice = useShowNotice();
  const { openVoiceInstaller } = useServices().speechSynthesizer;

  if (!openVoiceInstaller) {
    return (
      <View className="gap-2">
        {strings.manualSteps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-2">
            <Typography font="semibold" color="foregroundSubtle" className="min-w-4">
              {index + 1}
            </Typography>
            <Typography className="flex-1">{step}</Typography>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View className="gap-2">
      <ActionButton
        icon="download"
        label={strings.download}
        variant={isMainAction ? 'primary' : 'secondary'}
        onPress={() =>
          openVoiceInstaller().then(
            () => dispatch(loadVoices()),
            () => showNotice({ message: strings.installerFailed }),
          )
        }
      />
      <Typography variant="caption" color="foregroundSubtle" className="text-center">
        {strings.installerHint}
      </Typography>
    </View>
  );
}
