// The data of a reader who has used the app for weeks, built from the sample works.
import { writeHighlight } from '../src/db/highlightRepository';
import { saveSessions } from '../src/db/sessionRepository';
import { createAnchor } from '../src/lib/document/anchor';
import { readParagraphs } from '../src/lib/document/readWork';
import type { StoredWork } from '../src/lib/document/types';
import { splitSentences } from '../src/lib/japanese/sentences';
import { createId } from '../src/lib/random/createId';
import { HIGHLIGHT_COLORS, type Session, type Shelf } from '../src/lib/reading/types';
import { DAY_MS, getLocalDate, MINUTE_MS } from '../src/lib/time/localDate';
import { createPassage } from '../src/lib/words/passages';
import type { Services } from '../src/services/Services';
import { createAppServices } from '../src/store/appServices';
import { createStore, type AppThunk } from '../src/store/createStore';
import { downloadWork, openStoredWork } from '../src/store/downloadsThunks';
import { updateReadingState } from '../src/store/librarySlice';
import { findCandidates, recordLookup } from '../src/store/wordLookupThunks';

const SHELVED_WORKS: { workId: string; shelf: Shelf; percent: number }[] = [
  { workId: '900002', shelf: 'daily', percent: 62 },
  { workId: '900001', shelf: 'reading', percent: 38 },
  { workId: '900004', shelf: 'reading', percent: 6 },
  { workId: '900003', shelf: 'reading', percent: 81 },
  { workId: '900006', shelf: 'setAside', percent: 24 },
  { workId: '900008', shelf: 'finished', percent: 100 },
];

const LOOKED_UP_WORDS = [
  '下人',
  '軒',
  '剥げ',
  '宛名',
  '赴任',
  '渡守',
  '柱',
  '岬',
  '包み',
  '書物',
  '黄昏',
  '硝子',
];
const NOTES = ['The story turns here.', null, 'この言い回しを覚えておきたい。', null];
const HIGHLIGHTS_PER_WORK = 2;
const MIN_HIGHLIGHT_LENGTH = 24;
/** Minutes read on each day, from today backward; the pattern repeats. */
const DAILY_MINUTES = [3, 38, 52, 9, 17, 41, 22, 30, 0, 26, 14];
const HISTORY_DAY_COUNT = 120;
const CHARS_PER_MINUTE = 420;

function createSessions(now: number): Session[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, dayCount): Session => {
    const minuteCount = DAILY_MINUTES[dayCount % DAILY_MINUTES.length];
    const endedAt = now - dayCount * DAY_MS;
    return {
      id: createId(),
      workId: SHELVED_WORKS[dayCount % SHELVED_WORKS.length].workId,
      source: 'page',
      localDate: getLocalDate(endedAt),
      startedAt: endedAt - minuteCount * MINUTE_MS,
      endedAt,
      durationMs: minuteCount * MINUTE_MS,
      charCount: minuteCount * CHARS_PER_MINUTE,
    };
  })
    .filter(({ charCount }) => charCount > 0)
    .reverse();
}

function addHighlights(
  workId: string,
  work: StoredWork,
  workIndex: number,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { clock, userDatabase }) => {
    const paragraphs = await readParagraphs(work, { start: 0, end: work.index.bodyEnd });
    const sentences = paragraphs
      .flatMap(({ start, text }) =>
        splitSentences(text).map(range => ({
          start: start + range.start,
          end: start + range.end,
          text: text.slice(range.start, range.end),
        })),
      )
      .filter(({ text }) => text.length >= MIN_HIGHLIGHT_LENGTH);
    for (const [index, sentence] of sentences.slice(1, 1 + HIGHLIGHTS_PER_WORK).entries()) {
      const variantIndex = (workIndex * HIGHLIGHTS_PER_WORK + index) % HIGHLIGHT_COLORS.length;
      await writeHighlight(userDatabase, {
        ...sentence,
        id: createId(),
        workId,
        snippet: (await createAnchor(work, sentence.start)).snippet,
        color: HIGHLIGHT_COLORS[variantIndex],
        note: NOTES[variantIndex],
        createdAt: clock.getTime() - workIndex * DAY_MS,
      });
    }
  };
}

function addWords(workId: string, storedWork: StoredWork): AppThunk<Promise<void>> {
  return async dispatch => {
    const paragraphs = await readParagraphs(storedWork, {
      start: 0,
      end: storedWork.index.bodyEnd,
    });
    for (const surface of LOOKED_UP_WORDS) {
      const paragraph = paragraphs.find(({ text }) => text.includes(surface));
      if (paragraph) {
        const offset = paragraph.text.indexOf(surface);
        const [word] = await dispatch(findCandidates(createPassage([paragraph]), { offset }));
        await dispatch(
          recordLookup({ workId, storedWork, paragraph, word, occurrenceId: createId() }),
        );
      }
    }
  };
}

/** Writes through the app's own thunks. Call it on empty storage, before the app launches. */
export async function loadReturningReader(services: Services): Promise<void> {
  const appServices = createAppServices(services);
  const { dispatch } = createStore(appServices);
  const now = services.clock.getTime();

  for (const [workIndex, { workId, shelf, percent }] of SHELVED_WORKS.entries()) {
    await dispatch(downloadWork(workId));
    const work = await dispatch(openStoredWork(workId));
    const { offset, snippet } = await createAnchor(
      work,
      Math.floor((work.index.bodyEnd * percent) / 100),
    );
    const lastOpenedAt = now - workIndex * DAY_MS;
    await dispatch(
      updateReadingState(workId, { position: offset, snippet, shelf, percent, lastOpenedAt }),
    );
    await dispatch(addHighlights(workId, work, workIndex));
    await dispatch(addWords(workId, work));
  }
  await saveSessions(appServices.userDatabase, createSessions(now));
}
