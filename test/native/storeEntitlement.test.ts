import './support/setUpBilling';
import { buildNativePurchase, nativeStore, storeState } from './support/nativeStore';
import { PHONE_PLATFORMS, setPlatform } from './support/platform';

import { fetchEntitlement } from '../../src/native/storeEntitlement';

const FREE_PLAN = { plan: 'free', status: 'none', expiresAt: null };
const PAST_TIME = Date.UTC(2020, 0, 1);
const FUTURE_TIME = Date.UTC(2100, 0, 1);
const TRIAL_OFFER = JSON.stringify({ id: '', paymentMode: 'free-trial', type: 'introductory' });

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('no purchase is the free plan', async () => {
    expect(await fetchEntitlement()).toEqual(FREE_PLAN);
  });

  test('lifetime takes precedence over a subscription', async () => {
    storeState.activePurchases = [buildNativePurchase('monthly'), buildNativePurchase('lifetime')];

    expect(await fetchEntitlement()).toEqual({
      plan: 'lifetime',
      status: 'active',
      expiresAt: null,
    });
  });

  test('a store error rejects instead of reporting the free plan', async () => {
    nativeStore.getAvailablePurchases.mockRejectedValueOnce(new Error('{"code":"network-error"}'));

    await expect(fetchEntitlement()).rejects.toThrow('network-error');
  });

  test('a failure to finish the transaction does not withhold the plan', async () => {
    storeState.activePurchases = storeState.unfinishedPurchases = [buildNativePurchase('lifetime')];
    nativeStore.finishTransaction.mockRejectedValueOnce(new Error('{"code":"service-error"}'));

    expect(await fetchEntitlement()).toMatchObject({ plan: 'lifetime' });
  });
});

describe('on the App Store', () => {
  beforeEach(() => setPlatform('ios'));

  test.each([
    ['active', {}],
    ['trial', { offerIOS: TRIAL_OFFER }],
  ])('a subscription with status %s has its expiry date', async (status, fields) => {
    storeState.activePurchases = [
      buildNativePurchase('yearly', { expirationDateIOS: FUTURE_TIME, ...fields }),
    ];

    expect(await fetchEntitlement()).toEqual({ plan: 'yearly', status, expiresAt: FUTURE_TIME });
  });

  test.each([
    ['an expired subscription', 'monthly' as const, { expirationDateIOS: PAST_TIME }],
    [
      'a refunded subscription',
      'yearly' as const,
      { expirationDateIOS: FUTURE_TIME, revocationDateIOS: PAST_TIME },
    ],
    [
      'a superseded subscription',
      'monthly' as const,
      { expirationDateIOS: FUTURE_TIME, isUpgradedIOS: true },
    ],
    ['a refunded lifetime purchase', 'lifetime' as const, { revocationDateIOS: PAST_TIME }],
  ])('%s grants nothing', async (_, productId, fields) => {
    storeState.inactivePurchases = [buildNativePurchase(productId, fields)];

    expect(await fetchEntitlement()).toEqual(FREE_PLAN);
  });

  test('a subscription stays active in its billing grace period', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: FUTURE_TIME };
    storeState.inactivePurchases = [
      buildNativePurchase('monthly', { expirationDateIOS: PAST_TIME, renewalInfoIOS }),
    ];

    expect(await fetchEntitlement()).toEqual({
      plan: 'monthly',
      status: 'active',
      expiresAt: FUTURE_TIME,
    });
  });

  test('a transaction that completed while the app was closed is finished', async () => {
    storeState.unfinishedPurchases = [buildNativePurchase('lifetime')];
    await fetchEntitlement();

    expect(nativeStore.finishTransaction).toHaveBeenCalledWith({
      ios: { transactionId: '2000001' },
    });
  });
});

describe('on Google Play', () => {
  beforeEach(() => setPlatform('android'));

  test('a purchase that completed while the app was closed is acknowledged, not consumed', async () => {
    storeState.activePurchases = [
      buildNativePurchase('lifetime'),
      buildNativePurchase('monthly', { isAcknowledgedAndroid: true }),
    ];
    await fetchEntitlement();

    expect(nativeStore.finishTransaction.mock.calls).toEqual([
      [{ android: { purchaseToken: 'lifetime-token', isConsumable: false } }],
    ]);
  });

  test('a pending purchase grants nothing and is not acknowledged', async () => {
    storeState.activePurchases = [buildNativePurchase('lifetime', { purchaseState: 'pending' })];

    expect(await fetchEntitlement()).toEqual(FREE_PLAN);
    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });

  test('a suspended subscription grants nothing', async () => {
    storeState.activePurchases = [buildNativePurchase('monthly', { isSuspendedAndroid: true })];

    expect(await fetchEntitlement()).toEqual(FREE_PLAN);
  });
});
