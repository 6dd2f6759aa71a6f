import './support/setUpBilling';
import { flushPromises } from './support/flushPromises';
import {
  answerNextRequest,
  buildNativeProduct,
  buildNativePurchase,
  emitPurchase,
  emitPurchaseError,
  nativeStore,
  storeState,
} from './support/nativeStore';
import { PHONE_PLATFORMS, setPlatform } from './support/platform';

import { STORE_PRODUCT_IDS } from '../../src/config';
import { createBilling } from '../../src/native/billing';

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
    storeState.products = [buildNativeProduct('monthly'), buildNativeProduct('lifetime')];
  });

  test.each(['monthly', 'lifetime'] as const)('a %s purchase is finished', async productId => {
    answerNextRequest(() => emitPurchase(buildNativePurchase(productId)));

    expect(await createBilling().purchaseProduct(productId)).toBe('purchased');
    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('a cancelled purchase is not an error', async () => {
    answerNextRequest(() => emitPurchaseError('user-cancelled'));

    expect(await createBilling().purchaseProduct('monthly')).toBe('cancelled');
  });

  test('a failed purchase rejects and can be retried', async () => {
    const billing = createBilling();
    answerNextRequest(() => emitPurchaseError('network-error'));
    await expect(billing.purchaseProduct('lifetime')).rejects.toThrow('network-error');

    answerNextRequest(() => emitPurchase(buildNativePurchase('lifetime')));
    expect(await billing.purchaseProduct('lifetime')).toBe('purchased');
  });

  test('events for another product do not end the purchase', async () => {
    answerNextRequest(() => {
      emitPurchaseError('sku-not-found', STORE_PRODUCT_IDS.yearly);
      emitPurchase(buildNativePurchase('monthly'));
      setImmediate(emitPurchaseError, 'user-cancelled');
    });

    expect(await createBilling().purchaseProduct('lifetime')).toBe('cancelled');
  });

  test('a second purchase is refused while one is in progress', async () => {
    const billing = createBilling();
    const firstPurchase = billing.purchaseProduct('lifetime');
    await flushPromises();
    await expect(billing.purchaseProduct('monthly')).rejects.toThrow('in progress');

    emitPurchase(buildNativePurchase('lifetime'));
    expect(await firstPurchase).toBe('purchased');
  });

  test('a transaction outside a request is finished and reported', async () => {
    const billing = createBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.getEntitlement();
    emitPurchase(buildNativePurchase('monthly'));
    await flushPromises();

    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an unavailable store rejects, and the next call connects again', async () => {
    const billing = createBilling();
    nativeStore.initConnection.mockResolvedValueOnce(false);

    await expect(billing.getProducts()).rejects.toThrow('unavailable');
    expect(await billing.getProducts()).toHaveLength(2);
  });

  test('a purchase is restored', async () => {
    storeState.activePurchases = [buildNativePurchase('lifetime')];

    expect(await createBilling().restorePurchases()).toMatchObject({ plan: 'lifetime' });
    expect(nativeStore.syncIOS).toHaveBeenCalledTimes(platform === 'ios' ? 1 : 0);
  });

  test('nothing to restore is the free plan', async () => {
    expect(await createBilling().restorePurchases()).toMatchObject({
      plan: 'free',
      status: 'none',
    });
  });

  test('subscription management opens in the store', async () => {
    await createBilling().openSubscriptionManagement();

    expect(
      platform === 'ios'
        ? nativeStore.deepLinkToSubscriptionsIOS
        : nativeStore.deepLinkToSubscriptionsAndroid,
    ).toHaveBeenCalled();
  });
});

test('Ask to Buy on the App Store is pending', async () => {
  setPlatform('ios');
  answerNextRequest(() => emitPurchaseError('deferred-payment', STORE_PRODUCT_IDS.lifetime));

  expect(await createBilling().purchaseProduct('lifetime')).toBe('pending');
});

test('a delayed payment on Google Play is pending and not acknowledged', async () => {
  setPlatform('android');
  answerNextRequest(() =>
    emitPurchase(buildNativePurchase('lifetime', { purchaseState: 'pending' })),
  );

  expect(await createBilling().purchaseProduct('lifetime')).toBe('pending');
  expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
});

test('an App Store plan change is answered by the repeated current transaction', async () => {
  setPlatform('ios');
  answerNextRequest(() => emitPurchase(buildNativePurchase('yearly')));

  expect(await createBilling().purchaseProduct('monthly')).toBe('purchased');
  expect(nativeStore.addPurchaseUpdatedListener.mock.calls[0][1]).toEqual({
    dedupeTransactionIOS: false,
  });
});
