import {
  FREE_ENTITLEMENT,
  getHistoryWindow,
  getRemainingCount,
  getWordLimit,
} from '../../../src/lib/plan/planRules';
import type { Entitlement } from '../../../src/lib/plan/types';

const TRIAL: Entitlement = { plan: 'yearly', status: 'trial', expiresAt: null };
const EXPIRED: Entitlement = {
  plan: 'monthly',
  status: 'expired',
  expiresAt: new Date('2030-02-01T12:00').getTime(),
};

test.each([
  ['free', FREE_ENTITLEMENT, 30],
  ['trial', TRIAL, null],
  ['expired', EXPIRED, 30],
])('the word limit when %s', (_name, entitlement, expectedLimit) => {
  expect(getWordLimit(entitlement)).toBe(expectedLimit);
});

test('a count used under Pro leaves none, not fewer than none, after expiry', () => {
  expect(getRemainingCount(EXPIRED, { dailyLimit: 5, usedCount: 40 })).toBe(0);
});

test('free history is seven days including today', () => {
  expect(getHistoryWindow(FREE_ENTITLEMENT, '2030-04-10').since).toBe('2030-04-04');
});

test('history recorded under Pro stays visible after expiry', () => {
  expect(getHistoryWindow(EXPIRED, '2030-04-10').until).toBe('2030-02-01');
});
