import { MS_PER_SPOKEN_CHARACTER } from '../../../dev/fakes/fakeSpeechSynthesizer';
import { findLatestSession } from '../../../src/db/sessionRepository';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import type { Preferences } from '../../../src/lib/preferences/preferences';
import { MINUTE_MS } from '../../../src/lib/time/localDate';
import { selectReadingState } from '../../../src/store/librarySlice';
import { ReadAloudPlayer } from '../../../src/store/listening/ReadAloudPlayer';
import { selectListening, setListeningMode } from '../../../src/store/listeningSlice';
import { loadVoices, speakWord } from '../../../src/store/listeningThunks';
import { updatePreferences } from '../../../src/store/preferencesSlice';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';

const SHORT_WORK = '朝が来た。鳥が鳴く。風が吹く。日が昇る。';
const SENTENCE_MS = 5 * MS_PER_SPOKEN_CHARACTER;
const LONG_SENTENCE = `${'あ'.repeat(89)}。`;
const LONG_WORK = `${LONG_SENTENCE}\n`.repeat(200);
const createHeading = (text: string) => `${text}［＃「${text}」は中見出し］`;

interface StartOptions extends TestAppOptions {
  preferences?: Partial<Preferences>;
  startOffset?: number;
}

async function startPlayer(markup: string, options: StartOptions = {}) {
  const app = await createTestApp(options);
  const callbacks = { onSentence: jest.fn(), onOffset: jest.fn(), onWorkEnd: jest.fn() };
  const storedWork = createMemoryWork(parseMarkup(markup));
  app.dispatch(updatePreferences(options.preferences ?? {}));
  await app.dispatch(loadVoices());
  app.dispatch(setListeningMode('readAloud'));
  const player = new ReadAloudPlayer({
    ...app,
    ...callbacks,
    work: { id: '1', title: '題', authorName: '著者' },
    storedWork,
    startOffset: options.startOffset ?? 0,
  });
  await app.clock.advanceTime(0);
  return {
    ...app,
    ...app.fakes,
    ...callbacks,
    player,
    storedWork,
    getStatus: () => selectListening(app.getState()).playbackStatus,
    getPosition: () => selectReadingState(app.getState(), '1')?.position,
    async getQueuedTexts() {
      await app.clock.advanceTime(0);
      return app.fakes.speechSynthesizer.queue.map(request => request.text);
    },
  };
}

test('the next utterance is queued while one is spoken', async () => {
  const { clock, getQueuedTexts } = await startPlayer(SHORT_WORK);
  expect(await getQueuedTexts()).toEqual(['朝が来た。', '鳥が鳴く。']);
  await clock.advanceTime(SENTENCE_MS);
  expect(await getQueuedTexts()).toEqual(['鳥が鳴く。', '風が吹く。']);
});

test('every sentence is spoken once, and then the work ends', async () => {
  const { clock, speechSynthesizer, mediaSession, onWorkEnd } = await startPlayer(SHORT_WORK);
  await clock.advanceTime(MINUTE_MS);
  expect(speechSynthesizer.spokenTexts.join('')).toBe(SHORT_WORK);
  expect(onWorkEnd).toHaveBeenCalledTimes(1);
  expect(mediaSession.nowPlaying).toBeNull();
});

test('the sentence is marked, and the position and session are saved', async () => {
  const { clock, services, onSentence, getPosition } = await startPlayer(SHORT_WORK);
  await clock.advanceTime(2 * SENTENCE_MS);
  await clock.advanceTime(0);
  expect(onSentence).toHaveBeenLastCalledWith(expect.objectContaining({ start: 10, end: 15 }));
  expect(getPosition()).toBe(10);
  expect(await findLatestSession(services.userDatabase)).toMatchObject({
    source: 'speech',
    charCount: 10,
  });
});

test('the page follows within a sentence, and never back before the start offset', async () => {
  const { clock, onOffset } = await startPlayer(LONG_WORK, { startOffset: 40 });
  await clock.advanceTime(80 * MS_PER_SPOKEN_CHARACTER);
  expect(Math.min(...onOffset.mock.calls.flat())).toBe(40);
  expect(onOffset).toHaveBeenLastCalledWith(80);
});

test('lock-screen controls pause, skip and play', async () => {
  const { mediaSession, getQueuedTexts } = await startPlayer(SHORT_WORK, { startOffset: 5 });
  mediaSession.emitEvent('pause');
  mediaSession.emitEvent('next');
  expect(await getQueuedTexts()).toEqual([]);
  expect(mediaSession.nowPlaying).toEqual({ title: '題', author: '著者', isPlaying: false });
  mediaSession.emitEvent('play');
  expect((await getQueuedTexts())[0]).toBe('風が吹く。');
  mediaSession.emitEvent('previous');
  expect((await getQueuedTexts())[0]).toBe('鳥が鳴く。');
});

test.each([
  [['interruptionBegan'], 'paused'],
  [['interruptionBegan', 'interruptionEnded'], 'playing'],
  [['pause', 'interruptionBegan', 'interruptionEnded'], 'paused'],
  [['headphonesDisconnected'], 'paused'],
  [['interruptionBegan', 'headphonesDisconnected', 'interruptionEnded'], 'paused'],
] as const)('after %j playback is %s', async (events, expectedStatus) => {
  const { mediaSession, getStatus } = await startPlayer(SHORT_WORK);
  events.forEach(mediaSession.emitEvent);
  expect(getStatus()).toBe(expectedStatus);
});

test('a new speed restarts the current sentence', async () => {
  const { clock, dispatch, speechSynthesizer } = await startPlayer(SHORT_WORK);
  dispatch(updatePreferences({ speechRate: 1.5 }));
  await clock.advanceTime(400);
  expect(speechSynthesizer.queue[0]).toMatchObject({ text: '朝が来た。', rate: 1.5 });
});

test('a spoken word pauses read-aloud and is spoken alone, in katakana', async () => {
  const { dispatch, getStatus, getQueuedTexts } = await startPlayer(SHORT_WORK);
  void dispatch(speakWord('はは'));
  expect(await getQueuedTexts()).toEqual(['ハハ']);
  expect(getStatus()).toBe('paused');
});

test('another mode stops speech at once', async () => {
  const { dispatch, speechSynthesizer } = await startPlayer(SHORT_WORK);
  dispatch(setListeningMode('autoTurn'));
  expect(speechSynthesizer.queue).toEqual([]);
});

test('an engine failure stops at its sentence, and play retries it', async () => {
  const { player, speechSynthesizer, getStatus, getQueuedTexts } = await startPlayer(SHORT_WORK);
  speechSynthesizer.queue[0].onEnd('failed');
  expect(await getQueuedTexts()).toEqual([]);
  expect(getStatus()).toBe('failed');
  player.play();
  expect((await getQueuedTexts())[0]).toBe('朝が来た。');
});

test('an unreadable chunk fails playback without finishing the work', async () => {
  const { clock, storedWork, getStatus, onWorkEnd } = await startPlayer(LONG_WORK);
  storedWork.readChunk = () => Promise.reject(new Error('Unreadable chunk'));
  await clock.advanceTime(60 * MINUTE_MS);
  expect(getStatus()).toBe('failed');
  expect(onWorkEnd).not.toHaveBeenCalled();
});

test('moving past the body pauses instead of finishing the work', async () => {
  const { clock, player, getStatus, onWorkEnd } = await startPlayer(SHORT_WORK);
  player.seek(SHORT_WORK.length + 1);
  await clock.advanceTime(MINUTE_MS);
  expect(getStatus()).toBe('paused');
  expect(onWorkEnd).not.toHaveBeenCalled();
});

describe('sleep timer', () => {
  test('with no screen at all, speech goes on for 30 minutes and the position follows', async () => {
    const { clock, getStatus, getPosition, getQueuedTexts } = await startPlayer(LONG_WORK, {
      preferences: { sleepTimer: 30 },
    });
    await clock.advanceTime(30 * MINUTE_MS - 1);
    expect(getStatus()).toBe('playing');
    await clock.advanceTime(1);
    expect(await getQueuedTexts()).toEqual([]);
    expect(getStatus()).toBe('timerExpired');
    const sentenceCount = Math.floor((30 * MINUTE_MS) / (90 * MS_PER_SPOKEN_CHARACTER));
    expect(getPosition()).toBe(sentenceCount * 91);
  });

  test('does not count while paused', async () => {
    const { clock, player, getStatus } = await startPlayer(LONG_WORK);
    player.setSleepTimer(15);
    await clock.advanceTime(10 * MINUTE_MS);
    player.pause();
    await clock.advanceTime(60 * MINUTE_MS);
    player.play();
    await clock.advanceTime(5 * MINUTE_MS - 1);
    expect(getStatus()).toBe('playing');
    await clock.advanceTime(1);
    expect(getStatus()).toBe('timerExpired');
  });

  test('expires at the end of an utterance if the system withholds its timer', async () => {
    const { clock, getStatus } = await startPlayer(LONG_WORK, { preferences: { sleepTimer: 15 } });
    clock.setTime(clock.getTime() + 15 * MINUTE_MS);
    await clock.advanceTime(90 * MS_PER_SPOKEN_CHARACTER);
    expect(getStatus()).toBe('timerExpired');
  });

  test('"end of chapter" stops before the next heading, and play goes on from there', async () => {
    const markup = [createHeading('一'), SHORT_WORK, createHeading('二'), SHORT_WORK].join('\n');
    const { clock, player, speechSynthesizer, getQueuedTexts } = await startPlayer(markup, {
      preferences: { sleepTimer: 'chapter' },
    });
    await clock.advanceTime(MINUTE_MS);
    expect(speechSynthesizer.spokenTexts.join('')).toBe(`一${SHORT_WORK}`);
    player.play();
    expect(await getQueuedTexts()).toEqual(['二', '朝が来た。']);
  });

  test('its start can be returned to after a relaunch', async () => {
    const preferences = { sleepTimer: 15 } as const;
    const { clock, storage } = await startPlayer(LONG_WORK, { preferences, startOffset: 182 });
    await clock.advanceTime(15 * MINUTE_MS);
    const { player } = await startPlayer(LONG_WORK, { storage, startOffset: 5000 });
    expect(player.returnToTimerStart()).toBe(182);
    expect(player.position.getOffset()).toBe(182);
  });
});
