import { DAY_MS } from '../time/localDate';
import { getWorks } from './editions';
import type { Catalogue, Work } from './types';

/**
 * Returns the book of localDate (YYYY-MM-DD), then those of the preceding days, without repeats.
 * Days are counted on the calendar, so a time zone or daylight saving never skips or repeats one.
 */
export function getDailyBooks(catalogue: Catalogue, localDate: string, dayCount: number): Work[] {
  const workIds = catalogue.getFeaturedWorkIds();
  const dayNumber = Date.parse(`${localDate}T00:00:00Z`) / DAY_MS;
  const dailyIds = workIds
    .slice(0, dayCount)
    .map((_, daysAgo) => workIds.at((dayNumber - daysAgo) % workIds.length) ?? '');
  return getWorks(catalogue, dailyIds);
}
