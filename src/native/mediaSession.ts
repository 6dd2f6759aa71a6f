import {
  AudioManager,
  type PlaybackControlName,
  type PlaybackNotificationEventName,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { createTaskQueue } from '../lib/async/createTaskQueue';
import type { MediaEvent, MediaSession, NowPlaying } from '../services/MediaSession';
import { requestOutputState } from './audioOutput';

// Android starts with no control; iOS starts with the seek controls, which would hide the others.
const CONTROL_STATES: [PlaybackControlName, boolean][] = [
  ['play', true],
  ['pause', true],
  ['previousTrack', true],
  ['nextTrack', true],
  ['skipBackward', false],
  ['skipForward', false],
  ['seekTo', false],
];

const CONTROL_EVENTS: [PlaybackNotificationEventName, MediaEvent][] = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationPreviousTrack', 'previous'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'stop'],
];

export function createMediaSession(): MediaSession {
  const enqueueTask = createTaskQueue();
  let areControlsVisible = false;

  async function showControls({ title, author, isPlaying }: NowPlaying): Promise<void> {
    await requestOutputState('speech', isPlaying ? 'running' : 'suspended');
    await PlaybackNotificationManager.show({
      title,
      artist: author,
      state: isPlaying ? 'playing' : 'paused',
      // iOS derives the play button from the playback rate and ignores state.
      speed: isPlaying ? 1 : 0,
    });
    if (!areControlsVisible) {
      areControlsVisible = true;
      for (const [control, isEnabled] of CONTROL_STATES) {
        await PlaybackNotificationManager.enableControl(control, isEnabled);
      }
    }
  }

  async function hideControls(): Promise<void> {
    areControlsVisible = false;
    await PlaybackNotificationManager.hide();
    await requestOutputState('speech', 'released');
  }

  return {
    setNowPlaying: nowPlaying =>
      enqueueTask(() => (nowPlaying ? showControls(nowPlaying) : hideControls())),
    subscribe(listener) {
      const subscriptions = [
        ...CONTROL_EVENTS.map(([eventName, mediaEvent]) =>
          PlaybackNotificationManager.addEventListener(eventName, () => listener(mediaEvent)),
        ),
        AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
          if (type === 'began') {
            listener('interruptionBegan');
          } else if (shouldResume) {
            listener('interruptionEnded');
          }
        }),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') {
            listener('headphonesDisconnected');
          }
        }),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
