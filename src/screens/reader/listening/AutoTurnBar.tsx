import { useState } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { SliderRow } from '../../../components/SliderRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { formatCountdown, listeningStrings } from '../../../i18n/listening';
import { LISTENING_RANGES } from '../../../lib/preferences/preferences';
import { selectPreferences, updatePreferences } from '../../../store/preferencesSlice';
import { AmbientSection } from './AmbientSection';
import { ListeningBar } from './ListeningBar';
import { PauseButton } from './PauseButton';
import { useAutoTurn } from './useAutoTurn';
import { useHandsFreeReading } from './useHandsFreeReading';

export function AutoTurnBar() {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings);
  const charsPerMinute = useAppSelector(state => selectPreferences(state).autoTurnCharsPerMinute);
  const [isPaused, setIsPaused] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingMs = useAutoTurn(useHandsFreeReading(isPaused), charsPerMinute);

  return (
    <>
      <ListeningBar
        mode="autoTurn"
        icon="sliders"
        status={strings.autoTurn.formatCountdown(formatCountdown(remainingMs))}
        detail={isPaused ? strings.paused : strings.autoTurn.formatPaceDescription(charsPerMinute)}
        onOpenOptions={() => setIsSheetOpen(true)}
      >
        <PauseButton isPaused={isPaused} onChange={setIsPaused} />
      </ListeningBar>
      <BottomSheet
        title={strings.modes.autoTurn}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ScrollView>
          <SliderRow
            {...LISTENING_RANGES.autoTurnCharsPerMinute}
            label={strings.autoTurn.pace}
            value={charsPerMinute}
            valueText={strings.autoTurn.formatPace(charsPerMinute)}
            onChange={value => dispatch(updatePreferences({ autoTurnCharsPerMinute: value }))}
          />
          <AmbientSection />
        </ScrollView>
      </BottomSheet>
    </>
  );
}
