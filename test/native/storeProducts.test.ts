import './support/setUpBilling';
import {
  buildNativeProduct,
  buildNativePurchase,
  nativeStore,
  storeState,
} from './support/nativeStore';
import { PHONE_PLATFORMS, setPlatform } from './support/platform';

import { STORE_PRODUCT_IDS } from '../../src/config';
import { buildPurchaseRequest, fetchStoreProducts } from '../../src/native/storeProducts';

const YEARLY_SKU = STORE_PRODUCT_IDS.yearly;

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('prices and trial lengths come from the store', async () => {
    storeState.products = [
      buildNativeProduct('monthly'),
      buildNativeProduct('lifetime', { displayPrice: '¥9,800' }),
    ];

    expect(await fetchStoreProducts()).toEqual([
      { id: 'lifetime', displayPrice: '¥9,800', trialDayCount: null },
      { id: 'monthly', displayPrice: '¥480', trialDayCount: 3 },
    ]);
  });

  test('a subscription without a trial offer has no trial', async () => {
    storeState.products = [buildNativeProduct('yearly', { hasTrial: false })];

    expect(await fetchStoreProducts()).toMatchObject([{ trialDayCount: null }]);
  });

  test('an empty listing is an error', async () => {
    await expect(fetchStoreProducts()).rejects.toThrow('lists none');
  });
});

test('an App Store user who is not eligible has no trial', async () => {
  setPlatform('ios');
  storeState.products = [buildNativeProduct('monthly')];
  nativeStore.isEligibleForIntroOfferIOS.mockResolvedValueOnce(false);

  expect(await fetchStoreProducts()).toMatchObject([{ trialDayCount: null }]);
});

describe('on Google Play', () => {
  beforeEach(() => setPlatform('android'));

  test('the placeholder of an unavailable product is omitted', async () => {
    storeState.products = [
      buildNativeProduct('monthly', { displayPrice: '' }),
      buildNativeProduct('yearly'),
    ];

    expect(await fetchStoreProducts()).toMatchObject([{ id: 'yearly' }]);
  });

  test.each([
    [true, 'trial-token'],
    [false, 'base-token'],
  ])('with hasTrial %s the request names %s', async (hasTrial, offerToken) => {
    storeState.products = [buildNativeProduct('yearly', { hasTrial })];

    expect((await buildPurchaseRequest(YEARLY_SKU)).request).toEqual({
      google: { skus: [YEARLY_SKU], subscriptionOffers: [{ sku: YEARLY_SKU, offerToken }] },
    });
  });

  test('a plan change replaces the current subscription', async () => {
    storeState.products = [buildNativeProduct('yearly')];
    storeState.activePurchases = [buildNativePurchase('monthly')];

    expect((await buildPurchaseRequest(YEARLY_SKU)).request?.google).toMatchObject({
      purchaseToken: 'monthly-token',
      subscriptionProductReplacementParams: { oldProductId: STORE_PRODUCT_IDS.monthly },
    });
  });
});
