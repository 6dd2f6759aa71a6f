import type { Word } from '../dictionary/types';
import type { TextRange } from '../document/types';
import type { LocalDate } from '../time/localDate';
import type { Facet } from './types';

export interface AssistedPage extends TextRange {
  workId: string;
}

/** What a free user has spent on one local date. */
export interface DailyUsage {
  date: LocalDate;
  usedCount: number;
  assistedPages: AssistedPage[];
}

/** Travel can bring an earlier date back, which must not bring a second allowance. */
const KEPT_DAY_COUNT = 3;

/** Identifies what is charged once. */
export function getExplanationKey({ headword, reading }: Word, facet: Facet): string {
  return `${facet} ${headword} ${reading}`;
}

export function getDailyUsage(days: DailyUsage[], date: LocalDate): DailyUsage {
  return days.find(day => day.date === date) ?? { date, usedCount: 0, assistedPages: [] };
}

export function replaceDailyUsage(days: DailyUsage[], usage: DailyUsage): DailyUsage[] {
  return [usage, ...days.filter(day => day.date !== usage.date)].slice(0, KEPT_DAY_COUNT);
}

/** New type settings cut new pages, so a page counts if it shares half of the shorter one's text. */
export function isPageAssisted({ assistedPages }: DailyUsage, page: AssistedPage): boolean {
  return assistedPages.some(({ workId, start, end }) => {
    const sharedLength = Math.min(end, page.end) - Math.max(start, page.start);
    return (
      workId === page.workId && 2 * sharedLength >= Math.min(end - start, page.end - page.start)
    );
  });
}
