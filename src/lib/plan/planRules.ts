import { addDays, getLocalDate, type LocalDate } from '../time/localDate';
import type { Entitlement } from './types';

export const FREE_WORD_LIMIT = 30;
export const FREE_EXPLANATIONS_PER_DAY = 5;
export const FREE_ASSIST_PAGES_PER_DAY = 5;
export const FREE_HISTORY_DAY_COUNT = 7;

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', status: 'none', expiresAt: null };

/** Only the store ends Pro: expiresAt is not compared with the clock, because an offline device cannot see a renewal. */
export function hasProAccess({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** A store stops listing a lapsed or refunded purchase, so its absence after a known purchase means expiry. */
export function mergeEntitlement(
  known: Entitlement,
  reported: Entitlement,
  now: number,
): Entitlement {
  if (reported.status !== 'none' || known.status === 'none') {
    return reported;
  }
  return { ...known, status: 'expired', expiresAt: Math.min(known.expiresAt ?? now, now) };
}

/** Null means unlimited. */
export function getWordLimit(entitlement: Entitlement): number | null {
  return hasProAccess(entitlement) ? null : FREE_WORD_LIMIT;
}

/** Null means unlimited. */
export function getRemainingCount(
  entitlement: Entitlement,
  { dailyLimit, usedCount }: { dailyLimit: number; usedCount: number },
): number | null {
  return hasProAccess(entitlement) ? null : Math.max(0, dailyLimit - usedCount);
}

/** A date's history is visible if it is on or after `since`, or on or before `until`. */
export interface HistoryWindow {
  since: LocalDate;
  until: LocalDate;
}

/** Sorts before every date. */
const EARLIEST_DATE = '';

export function getHistoryWindow(entitlement: Entitlement, today: LocalDate): HistoryWindow {
  if (hasProAccess(entitlement)) {
    return { since: EARLIEST_DATE, until: today };
  }
  const { status, expiresAt } = entitlement;
  return {
    since: addDays(today, 1 - FREE_HISTORY_DAY_COUNT),
    until: status === 'expired' && expiresAt !== null ? getLocalDate(expiresAt) : EARLIEST_DATE,
  };
}
