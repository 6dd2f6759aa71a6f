import moment from 'moment';

export const MINUTE_MS = 60_000;

/** A date in the device's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(time: number): LocalDate {
  return moment(time).format(DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

export function getStartOfDay(time: number): number {
  return moment(time).startOf('day').valueOf();
}
