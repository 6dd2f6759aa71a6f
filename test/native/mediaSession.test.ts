import { audioContext, emitAudioEvent, nativeAudio } from './support/nativeAudio';

import { createMediaSession } from '../../src/native/mediaSession';

const { AudioManager, PlaybackNotificationManager } = nativeAudio;
const PLAYING = { title: '題', author: '著者', isPlaying: true };
const session = createMediaSession();

beforeEach(async () => {
  await session.setNowPlaying(null);
  jest.clearAllMocks();
});

test('playing takes the audio focus and shows the work with sentence controls', async () => {
  await session.setNowPlaying(PLAYING);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
  expect(PlaybackNotificationManager.show).toHaveBeenCalledWith({
    title: '題',
    artist: '著者',
    state: 'playing',
    speed: 1,
  });
  const enabledControls = PlaybackNotificationManager.enableControl.mock.calls
    .filter(([, isEnabled]) => isEnabled)
    .map(([control]) => control);
  expect(enabledControls).toEqual(['play', 'pause', 'previousTrack', 'nextTrack']);
});

test('pausing keeps the audio focus, so that the end of a call is reported', async () => {
  await session.setNowPlaying(PLAYING);
  await session.setNowPlaying({ ...PLAYING, isPlaying: false });
  expect(audioContext.suspend).toHaveBeenCalled();
  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalledWith(false);
});

test('null removes the controls and releases the audio session', async () => {
  await session.setNowPlaying(PLAYING);
  await session.setNowPlaying(null);
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('a refused audio session rejects, and the next attempt activates it again', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('E_AUDIO_SESSION'));
  await expect(session.setNowPlaying(PLAYING)).rejects.toThrow('E_AUDIO_SESSION');
  await session.setNowPlaying(PLAYING);
  expect(audioContext.resume).toHaveBeenCalledTimes(1);
});

test.each([
  ['both', 'playbackNotificationPlay', {}, ['play']],
  ['both', 'playbackNotificationPause', {}, ['pause']],
  ['both', 'playbackNotificationNextTrack', {}, ['next']],
  ['both', 'playbackNotificationPreviousTrack', {}, ['previous']],
  ['android', 'playbackNotificationDismissed', {}, ['stop']],
  ['both', 'interruption', { type: 'began', shouldResume: false }, ['interruptionBegan']],
  ['both', 'interruption', { type: 'ended', shouldResume: true }, ['interruptionEnded']],
  ['both', 'interruption', { type: 'ended', shouldResume: false }, []],
  ['both', 'routeChange', { reason: 'OldDeviceUnavailable' }, ['headphonesDisconnected']],
  ['ios', 'routeChange', { reason: 'CategoryChange' }, []],
])('%s: %s %j is reported as %j', (_platform, name, payload, expectedEvents) => {
  const listener = jest.fn();
  session.subscribe(listener);
  emitAudioEvent(name, payload);
  expect(listener.mock.calls.flat()).toEqual(expectedEvents);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  session.subscribe(listener)();
  emitAudioEvent('playbackNotificationPlay');
  expect(listener).not.toHaveBeenCalled();
});
