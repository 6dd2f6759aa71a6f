import { selectListening } from '../../src/store/listeningSlice';
import {
  selectVoice,
  speakWord,
  startReadAlong,
  startReadAloud,
} from '../../src/store/listeningThunks';
import { updatePreferences } from '../../src/store/preferencesSlice';
import { createTestApp } from '../support/createTestApp';

test.each([
  ['standard', false, { mode: 'idle', prompt: 'voice' }],
  ['standard', true, { mode: 'readAloud', prompt: null }],
  ['premium', false, { mode: 'readAloud', prompt: null }],
  ['none', true, { mode: 'idle', prompt: 'voice' }],
] as const)('%s voices, offer seen: %s', async (voices, hasSeenVoiceOffer, expectedState) => {
  const { dispatch, getState } = await createTestApp({ settings: { voices } });
  dispatch(updatePreferences({ hasSeenVoiceOffer }));
  await dispatch(startReadAloud());
  expect(selectListening(getState())).toMatchObject(expectedState);
});

test('a removed voice is replaced by the best one', async () => {
  const { dispatch, getState } = await createTestApp({ settings: { voices: 'premium' } });
  dispatch(updatePreferences({ voiceId: 'removed' }));
  await dispatch(startReadAloud());
  expect(selectVoice(getState())?.quality).toBe('premium');
});

test('a word is not spoken without a Japanese voice', async () => {
  const { dispatch } = await createTestApp({ settings: { voices: 'none' } });
  expect(await dispatch(speakWord('あめ'))).toBe('noVoice');
});

test('a denied microphone leaves read-along off', async () => {
  const { dispatch, getState } = await createTestApp({ settings: { microphone: 'denied' } });
  await dispatch(startReadAlong());
  expect(selectListening(getState())).toMatchObject({ mode: 'idle', prompt: 'denied' });
});
