import type { Answer } from '../../src/lib/ai/types';
import { getLocalDate } from '../../src/lib/time/localDate';
import { requestExplanation, type ExplanationQuery } from '../../src/store/aiExplanationThunks';
import { selectRemainingExplanationCount } from '../../src/store/aiSlice';
import { setDownload } from '../../src/store/downloadsSlice';
import { updateReadingState } from '../../src/store/librarySlice';
import { refreshEntitlement } from '../../src/store/planSlice';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { createTestApp, type TestAppOptions } from '../support/createTestApp';

const CANNED_ANSWER: Answer = {
  sections: [{ title: 'Canned', items: [{ kind: 'lead', text: 'canned text' }] }],
  isInformative: true,
};
const FIVE_WORDS = ['雨', '風', '雪', '雲', '霧'];

async function launchApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  const explainWord = jest
    .spyOn(app.services.aiEngine, 'explainWord')
    .mockResolvedValue(CANNED_ANSWER);
  const explain = (headword: string, changes: Partial<ExplanationQuery> = {}) => {
    const spelling = { surface: headword, headword, surfaceReading: '', reading: '' };
    const word = {
      ...spelling,
      start: 0,
      end: 1,
      inflections: [],
      entry: null,
      authorReading: null,
    };
    const passage = { text: `${headword}が来る。` };
    return app.dispatch(
      requestExplanation({
        workId: '900001',
        passage,
        word,
        facet: 'meaning',
        language: 'en',
        ...changes,
      }),
    );
  };
  const spendAllowance = () => Promise.all(FIVE_WORDS.map(headword => explain(headword)));
  const getRemainingCount = () =>
    selectRemainingExplanationCount(app.getState(), getLocalDate(app.clock.getTime()));
  return { ...app, explainWord, explain, spendAllowance, getRemainingCount };
}

test('the sixth explanation is refused without running the model', async () => {
  const { explain, explainWord, spendAllowance } = await launchApp();
  await spendAllowance();
  expect(await explain('星')).toBeNull();
  expect(explainWord).toHaveBeenCalledTimes(5);
});

test('each facet of a word is charged', async () => {
  const { explain, getRemainingCount } = await launchApp();
  await explain('雨');
  await explain('雨', { facet: 'usage' });
  expect(getRemainingCount()).toBe(3);
});

test('a relaunch keeps the count and the cached answer', async () => {
  const first = await launchApp();
  await first.spendAllowance();
  const { explain, explainWord, getRemainingCount } = await launchApp({ storage: first.storage });
  expect(getRemainingCount()).toBe(0);
  expect(await explain('雨')).toEqual(CANNED_ANSWER);
  expect(explainWord).not.toHaveBeenCalled();
});

test.each<Partial<ExplanationQuery>>([{ passage: { text: '雨を待つ。' } }, { language: 'ja' }])(
  'the answer for %j is computed again at no charge',
  async changes => {
    const { explain, explainWord, getRemainingCount } = await launchApp();
    await explain('雨');
    await explain('雨', changes);
    expect(explainWord).toHaveBeenCalledTimes(2);
    expect(getRemainingCount()).toBe(4);
  },
);

test('a failed answer is not charged', async () => {
  const { explain, explainWord, getRemainingCount } = await launchApp();
  explainWord.mockRejectedValueOnce(new Error('Inference failed'));
  await expect(explain('雨')).rejects.toThrow('Inference failed');
  expect(getRemainingCount()).toBe(5);
});

test('an answer that finds nothing is not charged', async () => {
  const { explain, explainWord, getRemainingCount } = await launchApp();
  explainWord.mockResolvedValueOnce({ ...CANNED_ANSWER, isInformative: false });
  await explain('雨');
  expect(getRemainingCount()).toBe(5);
});

test('concurrent requests cannot overspend', async () => {
  const { explain } = await launchApp();
  const answers = await Promise.all([...FIVE_WORDS, '星', '月'].map(headword => explain(headword)));
  expect(answers.filter(Boolean)).toHaveLength(5);
});

test('concurrent requests for one answer are charged once', async () => {
  const { explain, getRemainingCount } = await launchApp();
  await Promise.all([explain('雨'), explain('雨')]);
  expect(getRemainingCount()).toBe(4);
});

test('the allowance returns at midnight', async () => {
  const { clock, spendAllowance, getRemainingCount } = await launchApp();
  await spendAllowance();
  clock.setTime(new Date('2030-04-10T23:59:59').getTime());
  expect(getRemainingCount()).toBe(0);
  clock.setTime(new Date('2030-04-11T00:00').getTime());
  expect(getRemainingCount()).toBe(5);
});

test('what Pro explained stays free after it expires, and spent no allowance', async () => {
  const { dispatch, scenario, explain, getRemainingCount } = await launchApp({
    settings: { plan: 'monthly' },
  });
  const answers = await Promise.all([...FIVE_WORDS, '星'].map(headword => explain(headword)));
  expect(answers).not.toContain(null);
  scenario.updateSettings({ plan: 'expired' });
  await dispatch(refreshEntitlement());
  await explain('星');
  expect(getRemainingCount()).toBe(5);
});

test('a full disk is reported, and the answer is still shown and counted', async () => {
  const { explain, getState, scenario, getRemainingCount } = await launchApp();
  scenario.updateSettings({ storage: 'full' });
  expect(await explain('雨')).toEqual(CANNED_ANSWER);
  expect(selectSaveFailure(getState())).toBe('storageFull');
  expect(getRemainingCount()).toBe(4);
});

test.each(['{', '{"days":[null],"explanationKeys":7}'])(
  'the stored usage %s is replaced',
  async json => {
    const { storage } = await launchApp();
    storage.keyValueStore.setString('aiUsage', json);
    const { explain, getRemainingCount } = await launchApp({ storage });
    await explain('雨');
    expect(getRemainingCount()).toBe(4);
  },
);

test('the cache uses a bounded number of keys', async () => {
  const { explain, services } = await launchApp();
  const setString = jest.spyOn(services.keyValueStore, 'setString');
  for (let index = 0; index < 600; index++) {
    await explain('雨', { passage: { text: `雨${index}` } });
  }
  expect(new Set(setString.mock.calls.map(([key]) => key)).size).toBeLessThanOrEqual(257);
});

describe('the sources of examples', () => {
  async function launchWithDownloads(workIds: string[]) {
    const app = await launchApp();
    const download = { status: 'ready', byteCount: 1, charCount: 1, parsedAt: 0 } as const;
    workIds.forEach(workId => app.dispatch(setDownload({ workId, download })));
    const listSources = async () => {
      await app.explain('雨', { facet: 'examples' });
      return app.explainWord.mock.lastCall?.[0].library.sources;
    };
    return { ...app, listSources };
  }

  test('end at the position only in a work in progress', async () => {
    const { dispatch, listSources } = await launchWithDownloads([
      '900001',
      '900002',
      '900003',
      '900004',
    ]);
    await dispatch(updateReadingState('900001', { position: 120 }));
    await dispatch(updateReadingState('900002', { position: 30, shelf: 'finished' }));
    await dispatch(updateReadingState('900004', { position: 0 }));
    await dispatch(updateReadingState('900005', { position: 50 }));
    expect(await listSources()).toEqual([
      { workId: '900001', endOffset: 120 },
      { workId: '900002', endOffset: Number.MAX_SAFE_INTEGER },
      { workId: '900003', endOffset: Number.MAX_SAFE_INTEGER },
    ]);
  });

  test('leave out another edition of a work in progress', async () => {
    const { dispatch, listSources } = await launchWithDownloads(['127', '128']);
    await dispatch(updateReadingState('127', { position: 120 }));
    expect(await listSources()).toEqual([{ workId: '127', endOffset: 120 }]);
  });

  test('follow the position instead of the cache', async () => {
    const { dispatch, listSources } = await launchWithDownloads(['900001']);
    await dispatch(updateReadingState('900001', { position: 900 }));
    await listSources();
    await dispatch(updateReadingState('900001', { position: 120 }));
    expect(await listSources()).toEqual([{ workId: '900001', endOffset: 120 }]);
  });
});
