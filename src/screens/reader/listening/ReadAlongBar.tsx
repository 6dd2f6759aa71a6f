import { useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { ListeningBar } from './ListeningBar';
import { PauseButton } from './PauseButton';
import { useHandsFreeReading } from './useHandsFreeReading';
import { useReadAlong } from './useReadAlong';

export function ReadAlongBar() {
  const strings = useStrings(listeningStrings);
  const [isPaused, setIsPaused] = useState(false);
  const isRunning = useHandsFreeReading(isPaused);
  const runningStatus = useReadAlong(isRunning)
    ? strings.readAlong.following
    : strings.readAlong.waiting;

  return (
    <ListeningBar
      mode="readAlong"
      icon="microphone"
      status={isRunning ? runningStatus : strings.paused}
      detail={strings.readAlong.onDevice}
    >
      <PauseButton isPaused={isPaused} onChange={setIsPaused} />
    </ListeningBar>
  );
}
