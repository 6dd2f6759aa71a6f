import { useEffect, useReducer, useState } from 'react';
import type { MediaEvent } from '../../../src/services/MediaSession';
import type { ListeningFakes } from '../../fakes/listening';

const REFRESH_INTERVAL_MS = 200;
const FEED_INTERVAL_MS = 300;
const FEED_STEP_LENGTH = 3;

const MEDIA_EVENT_LABELS: Record<MediaEvent, string> = {
  previous: 'Previous',
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
  stop: 'Dismiss',
  interruptionBegan: 'Call starts',
  interruptionEnded: 'Call ends',
  headphonesDisconnected: 'Unplug headphones',
};

/** Feeds typed or pasted text to the recognizer at speaking pace. */
function TranscriptFeed({ speechRecognizer }: Pick<ListeningFakes, 'speechRecognizer'>) {
  const [text, setText] = useState('');
  const [isFeeding, setIsFeeding] = useState(false);

  useEffect(() => {
    if (!isFeeding) {
      return;
    }
    const timeout = setTimeout(() => {
      speechRecognizer.feedTranscript(text.slice(0, FEED_STEP_LENGTH));
      setText(text.slice(FEED_STEP_LENGTH));
      setIsFeeding(text.length > FEED_STEP_LENGTH);
    }, FEED_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isFeeding, speechRecognizer, text]);

  return (
    <>
      <label>
        Transcript
        <textarea lang="ja" value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button onClick={() => setIsFeeding(!isFeeding)}>
        {isFeeding ? 'Stop feeding' : 'Feed transcript'}
      </button>
      <button onClick={() => speechRecognizer.endSession('completed')}>End session</button>
    </>
  );
}

export function ListeningPanel({ fakes }: { fakes: ListeningFakes }) {
  const { speechSynthesizer, speechRecognizer, audioPlayer, mediaSession } = fakes;
  const { nowPlaying } = mediaSession;
  const [, refresh] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <>
      <h2>Listening</h2>
      <p lang="ja">Speaking: {speechSynthesizer.queue[0]?.text ?? 'nothing'}</p>
      <p>Ambient sound: {audioPlayer.loop ? `gain ${audioPlayer.gain.toFixed(2)}` : 'off'}</p>
      <p>
        Lock screen:{' '}
        {nowPlaying
          ? `${nowPlaying.title} (${nowPlaying.isPlaying ? 'playing' : 'paused'})`
          : 'empty'}
      </p>
      {(Object.keys(MEDIA_EVENT_LABELS) as MediaEvent[]).map(event => (
        <button key={event} onClick={() => mediaSession.emitEvent(event)}>
          {MEDIA_EVENT_LABELS[event]}
        </button>
      ))}
      <p>Microphone: {speechRecognizer.isListening() ? 'listening' : 'off'}</p>
      <TranscriptFeed speechRecognizer={speechRecognizer} />
    </>
  );
}
