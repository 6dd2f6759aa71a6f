import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { OptionRow } from '../../../components/OptionRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useAmbientPlayback } from '../../../hooks/useAmbientPlayback';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { listeningStrings } from '../../../i18n/listening';
import { selectIsPro } from '../../../store/planSlice';
import { selectPreferences, updatePreferences } from '../../../store/preferencesSlice';
import { AmbientControls } from './AmbientControls';
import { useSleepTimerOptions } from './useSleepTimerOptions';
import { VoiceRow } from './VoiceRow';
import { VoiceSheet } from './VoiceSheet';

/** Plays the chosen sound for as long as it shows. */
function AmbientPreview() {
  useAmbientPlayback();
  return (
    <ScrollView>
      <Typography color="foregroundMuted" className="mb-2 px-gutter">
        {useStrings(listeningStrings).ambient.description}
      </Typography>
      <AmbientControls />
    </ScrollView>
  );
}

export function ListeningSettingsSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const strings = useStrings(listeningStrings);
  const proLabel = useStrings(commonStrings).pro;
  const isPro = useAppSelector(selectIsPro);
  const { sleepTimer, ambientSound } = useAppSelector(selectPreferences);
  const [openSheet, setOpenSheet] = useState<'voice' | 'ambient' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const ambientRowProps = isPro
    ? {
        value: ambientSound ? strings.ambient.sounds[ambientSound] : strings.off,
        onPress: () => setOpenSheet('ambient'),
      }
    : {
        accessory: <Badge label={proLabel} isPremium />,
        onPress: () => navigation.navigate('Pro', { feature: 'ambientSound' }),
      };

  return (
    <>
      <SectionTitle title={strings.sectionTitle} />
      <VoiceRow onPress={() => setOpenSheet('voice')} />
      <OptionRow
        icon="moon"
        label={strings.sleepTimerDefault}
        options={useSleepTimerOptions()}
        value={sleepTimer}
        onChange={value => dispatch(updatePreferences({ sleepTimer: value }))}
      />
      <MenuRow icon="rain" label={strings.ambient.title} {...ambientRowProps} />
      <VoiceSheet isOpen={openSheet === 'voice'} onClose={closeSheet} />
      <BottomSheet
        title={strings.ambient.title}
        isOpen={openSheet === 'ambient'}
        onClose={closeSheet}
      >
        <AmbientPreview />
      </BottomSheet>
    </>
  );
}
