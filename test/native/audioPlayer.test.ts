import { audioContext, nativeAudio } from './support/nativeAudio';

import { LOOP_SAMPLE_RATE } from '../../src/lib/ambient/types';
import { createAudioPlayer } from '../../src/native/audioPlayer';
import { createMediaSession } from '../../src/native/mediaSession';

const LOOP = new Float32Array(4);

beforeEach(() => jest.clearAllMocks());

test("a loop fades in from silence, in a context of the loop's sample rate", async () => {
  const player = createAudioPlayer();
  player.setGain(0.4);
  await player.playLoop(LOOP);
  const { gain } = audioContext.createGain.mock.results[0].value;
  expect(nativeAudio.AudioContext).toHaveBeenCalledWith({ sampleRate: LOOP_SAMPLE_RATE });
  expect(audioContext.createBufferSource.mock.results[0].value.loop).toBe(true);
  expect(gain.value).toBe(0);
  expect(gain.setTargetAtTime).toHaveBeenCalledWith(0.4, 2, expect.any(Number));
});

test('a second loop stops the first', async () => {
  const player = createAudioPlayer();
  await player.playLoop(LOOP);
  await player.playLoop(LOOP);
  const sources = audioContext.createBufferSource.mock.results.map(result => result.value);
  expect(sources.map(source => source.stop.mock.calls.length)).toEqual([1, 0]);
});

test('the audio session stays active until both the loop and speech have stopped', async () => {
  const { setAudioSessionActivity } = nativeAudio.AudioManager;
  const player = createAudioPlayer();
  const session = createMediaSession();
  await player.playLoop(LOOP);
  await session.setNowPlaying({ title: '題', author: '著者', isPlaying: true });
  await player.stopLoop();
  expect(setAudioSessionActivity).not.toHaveBeenCalledWith(false);
  await session.setNowPlaying(null);
  expect(setAudioSessionActivity).toHaveBeenCalledWith(false);
});
