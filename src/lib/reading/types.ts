import type { LocalDate } from '../time/localDate';

export type Shelf = 'reading' | 'daily' | 'setAside' | 'finished';

export interface ReadingState {
  workId: string;
  position: number;
  /** The text at position; see Anchor. */
  snippet: string;
  /** From 0 to 100. */
  percent: number;
  shelf: Shelf;
  lastOpenedAt: number;
  dailyGoalChars: number;
}

export type SessionSource = 'page' | 'speech';

export interface Session {
  id: string;
  workId: string;
  source: SessionSource;
  /** Fixed when recorded, so that a later time-zone change moves no history. */
  localDate: LocalDate;
  startedAt: number;
  endedAt: number;
  /** Time spent reading, which excludes the pauses between startedAt and endedAt. */
  durationMs: number;
  charCount: number;
}

export const HIGHLIGHT_COLORS = ['yellow', 'pink', 'blue', 'green'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export interface Highlight {
  id: string;
  workId: string;
  start: number;
  end: number;
  snippet: string;
  /** The highlighted text, which the shelf shows even when the work is not downloaded. */
  text: string;
  color: HighlightColor;
  note: string | null;
  createdAt: number;
}
