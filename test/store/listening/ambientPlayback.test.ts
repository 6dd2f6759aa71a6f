import type { ScenarioSettings } from '../../../dev/scenario';
import { startAmbientPlayback } from '../../../src/store/listening/ambientPlayback';
import { setListeningMode, setPlaybackStatus } from '../../../src/store/listeningSlice';
import { updatePreferences } from '../../../src/store/preferencesSlice';
import { createTestApp } from '../../support/createTestApp';

jest.mock('../../../src/lib/ambient/synthesizeLoop', () => ({
  *synthesizeLoop() {
    yield 1;
    return new Float32Array(1);
  },
}));

async function startRain(plan: ScenarioSettings['plan'] = 'lifetime') {
  const { store, services, dispatch, fakes, clock } = await createTestApp({ settings: { plan } });
  dispatch(updatePreferences({ ambientSound: 'rain' }));
  const playback = startAmbientPlayback(store, services);
  await clock.advanceTime(0);
  return {
    ...fakes,
    dispatch,
    playback,
    startSpeech() {
      dispatch(setListeningMode('readAloud'));
      dispatch(setPlaybackStatus('playing'));
    },
    async isAudible() {
      await clock.advanceTime(0);
      return fakes.audioPlayer.loop !== null;
    },
  };
}

test.each([
  ['lifetime', true],
  ['free', false],
  ['expired', false],
] as const)('on the plan %s, audible is %s', async (plan, expected) => {
  expect(await (await startRain(plan)).isAudible()).toBe(expected);
});

test('is lowered under speech and restored afterwards', async () => {
  const { audioPlayer, dispatch, startSpeech } = await startRain();
  const normalGain = audioPlayer.gain;
  startSpeech();
  expect(audioPlayer.gain).toBeLessThan(normalGain / 2);
  dispatch(setPlaybackStatus('paused'));
  expect(audioPlayer.gain).toBe(normalGain);
});

test('is stopped by the sleep timer, until speech resumes', async () => {
  const { dispatch, startSpeech, isAudible } = await startRain();
  startSpeech();
  dispatch(setPlaybackStatus('timerExpired'));
  expect(await isAudible()).toBe(false);
  startSpeech();
  expect(await isAudible()).toBe(true);
});

test('plays in the background only under speech', async () => {
  const { playback, startSpeech, isAudible } = await startRain();
  playback.setIsAppActive(false);
  expect(await isAudible()).toBe(false);
  startSpeech();
  expect(await isAudible()).toBe(true);
});

test('is stopped by disconnected headphones', async () => {
  const { mediaSession, isAudible } = await startRain();
  mediaSession.emitEvent('headphonesDisconnected');
  expect(await isAudible()).toBe(false);
});

test('is silent during read-along', async () => {
  const { dispatch, isAudible } = await startRain();
  dispatch(setListeningMode('readAlong'));
  expect(await isAudible()).toBe(false);
});

test('stops on dispose', async () => {
  const { playback, isAudible } = await startRain();
  playback.dispose();
  expect(await isAudible()).toBe(false);
});
