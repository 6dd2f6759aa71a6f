import { useEffect, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useShowNotice } from '../../../components/Snackbar';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { selectListening } from '../../../store/listeningSlice';
import { selectPreferences } from '../../../store/preferencesSlice';
import { VoiceSheet } from '../../settings/listening/VoiceSheet';
import { useReader } from '../ReaderContext';
import { ListeningBar } from './ListeningBar';
import { PauseButton } from './PauseButton';
import { ReadAloudOptionsSheet } from './ReadAloudOptionsSheet';
import { useReadAloudPlayer } from './useReadAloudPlayer';
import { useSleepTimeLeft } from './useSleepTimeLeft';

export function ReadAloudBar() {
  const strings = useStrings(listeningStrings);
  const showNotice = useShowNotice();
  const reader = useReader();
  const player = useReadAloudPlayer();
  const timeLeft = useSleepTimeLeft(player);
  const status = useAppSelector(state => selectListening(state).playbackStatus);
  const rate = useAppSelector(state => selectPreferences(state).speechRate);
  const [openSheet, setOpenSheet] = useState<'options' | 'voice' | null>(null);

  useEffect(() => {
    if (status === 'failed') {
      showNotice({ message: strings.speechFailed });
    }
  }, [showNotice, status, strings]);

  if (!player) {
    return null;
  }

  const returnToTimerStart = () => {
    const offset = player.returnToTimerStart();
    setOpenSheet(null);
    if (offset !== null) {
      reader.jumpTo(offset);
    }
  };

  return (
    <>
      <ListeningBar
        mode="readAloud"
        icon="sliders"
        status={strings.statuses[status]}
        detail={timeLeft ?? `${strings.speed} ${strings.formatRate(rate)}`}
        onOpenOptions={() => setOpenSheet('options')}
      >
        {status === 'timerExpired' ? (
          <IconButton icon="undo" label={strings.returnToTimerStart} onPress={returnToTimerStart} />
        ) : (
          <IconButton
            icon="skipBack"
            size="medium"
            label={strings.previousSentence}
            onPress={() => player.skip('previous')}
          />
        )}
        <PauseButton
          isPaused={status !== 'playing'}
          onChange={isPaused => (isPaused ? player.pause() : player.play())}
        />
        <IconButton
          icon="skipForward"
          size="medium"
          label={strings.nextSentence}
          onPress={() => player.skip('next')}
        />
      </ListeningBar>
      <ReadAloudOptionsSheet
        isOpen={openSheet === 'options'}
        player={player}
        timeLeft={timeLeft}
        onReturnToTimerStart={returnToTimerStart}
        onOpenVoices={() => setOpenSheet('voice')}
        onClose={() => setOpenSheet(null)}
      />
      <VoiceSheet isOpen={openSheet === 'voice'} onClose={() => setOpenSheet('options')} />
    </>
  );
}
