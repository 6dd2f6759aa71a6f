import { parseMarkup } from '../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../src/lib/document/memoryWork';
import { getLocalDate } from '../../src/lib/time/localDate';
import { computePageGeometry } from '../../src/lib/typesetting/geometry';
import { Paginator } from '../../src/lib/typesetting/Paginator';
import { DEFAULT_TYPE_SETTINGS, type TypeSettings } from '../../src/lib/typesetting/settings';
import { loadPageAssistance, startReadingAssist } from '../../src/store/aiAssistThunks';
import { selectRemainingExplanationCount, selectRemainingPageCount } from '../../src/store/aiSlice';
import { createTestApp, type TestAppOptions } from '../support/createTestApp';

const work = createMemoryWork(
  parseMarkup(`雨《あめ》の町。\n${'白い灯台まで歩いた。\n'.repeat(200)}`),
);
const CANNED_ASSISTANCE = { readings: [{ start: 20, end: 21, reading: 'よみ' }], glosses: [] };
const PAGE_OFFSETS = [0, 300, 600, 900, 1200];

async function createQuery(offset: number, settings: Partial<TypeSettings> = {}) {
  const geometry = computePageGeometry({
    window: { width: 390, height: 844 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    pixelRatio: 3,
    settings: { ...DEFAULT_TYPE_SETTINGS, ...settings },
  });
  const page = await new Paginator({ work, geometry, anchorOffset: offset }).getPageAt(offset);
  return { workId: '900001', page, glossLanguage: null };
}

async function launchApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  const assistReading = jest
    .spyOn(app.services.aiEngine, 'assistReading')
    .mockResolvedValue(CANNED_ASSISTANCE);
  const startAssist = async (offset: number, settings?: Partial<TypeSettings>) =>
    app.dispatch(startReadingAssist(await createQuery(offset, settings)));
  const today = getLocalDate(app.clock.getTime());
  const getRemainingCount = () => selectRemainingPageCount(app.getState(), today);
  return { ...app, today, assistReading, startAssist, getRemainingCount };
}

test('a free user gets five pages, counted apart from explanations', async () => {
  const { getState, today, startAssist } = await launchApp();
  const outcomes = await Promise.all([...PAGE_OFFSETS, 1500].map(offset => startAssist(offset)));
  expect(outcomes.filter(outcome => outcome === 'started')).toHaveLength(5);
  expect(outcomes).toContain('limitReached');
  expect(selectRemainingExplanationCount(getState(), today)).toBe(5);
});

test('a page is charged once, also after the type size changes', async () => {
  const { startAssist, getRemainingCount } = await launchApp();
  await startAssist(300);
  await startAssist(300);
  await startAssist(300, { size: 28 });
  expect(getRemainingCount()).toBe(4);
});

test('a failure is not charged', async () => {
  const { assistReading, startAssist, getRemainingCount } = await launchApp();
  assistReading.mockRejectedValueOnce(new Error('Inference failed'));
  await expect(startAssist(0)).rejects.toThrow('Inference failed');
  expect(getRemainingCount()).toBe(5);
});

test('a page with nothing to add is not charged', async () => {
  const { assistReading, startAssist, getRemainingCount } = await launchApp();
  assistReading.mockResolvedValueOnce({ readings: [], glosses: [] });
  expect(await startAssist(0)).toBe('nothingToAdd');
  expect(getRemainingCount()).toBe(5);
});

test('while furigana is off, the author’s readings are added too', async () => {
  const { dispatch } = await launchApp();
  const { readings } = await dispatch(
    loadPageAssistance(await createQuery(0, { furigana: false })),
  );
  expect(readings.map(({ text }) => text)).toEqual(['あめ', 'よみ']);
});
