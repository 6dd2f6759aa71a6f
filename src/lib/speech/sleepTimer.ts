import type { WorkIndex } from '../document/types';
import { MINUTE_MS } from '../time/localDate';
import type { SleepTimerSetting } from './types';

/** A heading this close to the end of the one before it opens the same chapter. */
const MAX_HEADING_GAP = 10;
/** A typical synthesizer's pace at its normal rate. */
const SPOKEN_CHARS_PER_MINUTE = 320;

/** It counts only while speech plays. startOffset is where the user set it. */
export type SleepTimer = { startOffset: number } & (
  | { setting: 'chapter'; endOffset: number }
  | {
      setting: Extract<SleepTimerSetting, number>;
      /** The time left at resumedAt, or now if resumedAt is null. */
      remainingMs: number;
      resumedAt: number | null;
    }
);

/** Returns the next heading; without headings, the next page break; else the end of the body. */
export function findChapterEnd(
  { headings, pageBreakOffsets, bodyEnd }: WorkIndex,
  offset: number,
): number {
  const chapterOffsets = headings
    .filter((heading, index) => {
      const previous = headings[index - 1] ?? { offset: 0, text: '' };
      return heading.offset > previous.offset + previous.text.length + MAX_HEADING_GAP;
    })
    .map(heading => heading.offset);
  const boundaries = headings.length > 0 ? chapterOffsets : pageBreakOffsets;
  return Math.min(boundaries.find(boundary => boundary > offset) ?? bodyEnd, bodyEnd);
}

export function createSleepTimer(
  setting: SleepTimerSetting,
  index: WorkIndex,
  startOffset: number,
): SleepTimer | null {
  if (setting === 'off') {
    return null;
  }
  return setting === 'chapter'
    ? { setting, startOffset, endOffset: findChapterEnd(index, startOffset) }
    : { setting, startOffset, remainingMs: setting * MINUTE_MS, resumedAt: null };
}

/** For the end of a chapter, this is an estimate from the length of its remaining text. */
export function getRemainingMs(
  timer: SleepTimer,
  { now, offset, rate }: { now: number; offset: number; rate: number },
): number {
  const remainingMs =
    timer.setting === 'chapter'
      ? ((timer.endOffset - offset) / (SPOKEN_CHARS_PER_MINUTE * rate)) * MINUTE_MS
      : timer.remainingMs - (now - (timer.resumedAt ?? now));
  return Math.max(0, remainingMs);
}
