import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SliderRow } from '../../../components/SliderRow';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { LISTENING_RANGES } from '../../../lib/preferences/preferences';
import type { SleepTimerSetting } from '../../../lib/speech/types';
import type { ReadAloudPlayer } from '../../../store/listening/ReadAloudPlayer';
import { selectListening } from '../../../store/listeningSlice';
import { selectPreferences, updatePreferences } from '../../../store/preferencesSlice';
import { ChipGroup } from '../../settings/listening/ChipGroup';
import { useSleepTimerOptions } from '../../settings/listening/useSleepTimerOptions';
import { VoiceRow } from '../../settings/listening/VoiceRow';
import { AmbientSection } from './AmbientSection';

interface OptionsProps {
  player: ReadAloudPlayer;
  timeLeft: string | null;
  onReturnToTimerStart(): void;
  onOpenVoices(): void;
}

function ReadAloudOptions({ player, timeLeft, onReturnToTimerStart, onOpenVoices }: OptionsProps) {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings);
  const rate = useAppSelector(state => selectPreferences(state).speechRate);
  const timer = useAppSelector(state => selectListening(state).sleepTimer);
  return (
    <ScrollView>
      <SliderRow
        {...LISTENING_RANGES.speechRate}
        label={strings.speed}
        value={rate}
        valueText={strings.formatRate(rate)}
        onChange={speechRate => dispatch(updatePreferences({ speechRate }))}
      />
      <VoiceRow onPress={onOpenVoices} />
      <SectionTitle title={strings.sleepTimer}>
        {timeLeft !== null && <Typography color="foregroundMuted">{timeLeft}</Typography>}
      </SectionTitle>
      <ChipGroup<SleepTimerSetting>
        label={strings.sleepTimer}
        options={useSleepTimerOptions()}
        value={timer?.setting ?? 'off'}
        onChange={setting => player.setSleepTimer(setting)}
      />
      {player.sleepTimer.getReturnOffset() !== null && (
        <MenuRow
          icon="undo"
          label={strings.returnToTimerStart}
          accessory={null}
          onPress={onReturnToTimerStart}
        />
      )}
      <AmbientSection />
    </ScrollView>
  );
}

export function ReadAloudOptionsSheet({
  isOpen,
  onClose,
  ...options
}: OptionsProps & { isOpen: boolean; onClose(): void }) {
  return (
    <BottomSheet
      title={useStrings(listeningStrings).modes.readAloud}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ReadAloudOptions {...options} />
    </BottomSheet>
  );
}
