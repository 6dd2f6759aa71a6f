import moment from 'moment';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A date in the device's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(time: number): LocalDate {
  return moment(time).format(DATE_FORMAT);
}

/** A bare date parses as UTC, where every day has 24 hours. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

export function getStartOfDay(time: number): number {
  return moment(time).startOf('day').valueOf();
}

export function roundUpToMinutes(durationMs: number): number {
  return Math.ceil(durationMs / MINUTE_MS);
}
