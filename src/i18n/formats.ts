import moment from 'moment';
import type { LocalDate } from '../lib/time/localDate';

/** Both languages group digits with commas. Intl is slow on Android's Hermes. */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralize(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  return kilobyteCount < 1e3 ? `${kilobyteCount} KB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function formatTimeOfDay(time: number): string {
  return moment(time).format('H:mm');
}

function splitMinutes(minuteCount: number) {
  return { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
}

function formatEnglishDuration(minuteCount: number): string {
  const { hours, minutes } = splitMinutes(minuteCount);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function formatJapaneseDuration(minuteCount: number): string {
  const { hours, minutes } = splitMinutes(minuteCount);
  if (hours === 0) {
    return `${minutes}分`;
  }
  return minutes === 0 ? `${hours}時間` : `${hours}時間${minutes}分`;
}

const en = {
  formatDuration: formatEnglishDuration,
  formatTimeLeft: (minuteCount: number) => `${formatEnglishDuration(minuteCount)} left`,
  formatCharCount: (charCount: number) => pluralize(charCount, 'character'),
  formatDay: (date: LocalDate | number) => moment(date).format('D MMMM'),
  formatDate: (date: LocalDate | number) => moment(date).format('D MMMM YYYY'),
};

const ja: typeof en = {
  formatDuration: formatJapaneseDuration,
  formatTimeLeft: minuteCount => `残り${formatJapaneseDuration(minuteCount)}`,
  formatCharCount: charCount => `${formatCount(charCount)}字`,
  formatDay: date => moment(date).format('M月D日'),
  formatDate: date => moment(date).format('YYYY年M月D日'),
};

export const formats = { en, ja };
