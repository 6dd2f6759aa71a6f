// The RnIap Nitro object, with the payloads that its Swift and Kotlin code emits.
import { Platform } from 'react-native';

import { STORE_PRODUCT_IDS } from '../../../src/config';
import type { ProductId } from '../../../src/lib/plan/types';

type NativeListener = (payload: object) => void;

const THREE_DAY_TRIAL = {
  paymentMode: 'free-trial',
  period: { unit: 'day', value: 3 },
  periodCount: 1,
};

const isIos = () => Platform.OS === 'ios';

function buildOffers(hasTrial: boolean): object[] {
  if (isIos()) {
    return hasTrial ? [{ ...THREE_DAY_TRIAL, id: '', type: 'introductory' }] : [];
  }
  const basePlan = { id: 'base', basePlanIdAndroid: 'base', type: 'introductory' };
  const trial = { ...basePlan, ...THREE_DAY_TRIAL, id: 'trial', type: 'promotional' };
  return [
    { ...basePlan, paymentMode: 'pay-as-you-go', offerTokenAndroid: 'base-token' },
    ...(hasTrial ? [{ ...trial, offerTokenAndroid: 'trial-token' }] : []),
  ];
}

export function buildNativeProduct(
  productId: ProductId,
  { displayPrice = '¥480', hasTrial = true } = {},
) {
  const product = {
    id: STORE_PRODUCT_IDS[productId],
    title: 'Pro',
    description: '',
    platform: Platform.OS,
    displayPrice,
  };
  return productId === 'lifetime'
    ? { ...product, type: 'in-app' }
    : {
        ...product,
        type: 'subs',
        subscriptionGroupIdIOS: isIos() ? '2100' : undefined,
        subscriptionOffers: JSON.stringify(buildOffers(hasTrial)),
      };
}

export function buildNativePurchase(productId: ProductId, overrides: object = {}) {
  return {
    productId: STORE_PRODUCT_IDS[productId],
    transactionDate: 1,
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: productId !== 'lifetime',
    purchaseToken: `${productId}-token`,
    ...(isIos()
      ? { store: 'apple', id: '2000001', transactionId: '2000001' }
      : { store: 'google', id: 'GPA.1', isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

type NativeProduct = ReturnType<typeof buildNativeProduct>;
type NativePurchase = ReturnType<typeof buildNativePurchase>;
type PurchaseQuery = { ios?: { onlyIncludeActiveItemsIOS: boolean }; android?: { type: string } };

function createStoreState() {
  return {
    products: [] as NativeProduct[],
    activePurchases: [] as NativePurchase[],
    inactivePurchases: [] as NativePurchase[],
    unfinishedPurchases: [] as NativePurchase[],
  };
}

export const storeState = createStoreState();

function queryPurchases({ ios, android }: PurchaseQuery): NativePurchase[] {
  if (android) {
    const isLifetimeQuery = android.type === 'in-app';
    return storeState.activePurchases.filter(
      ({ productId }) => (productId === STORE_PRODUCT_IDS.lifetime) === isLifetimeQuery,
    );
  }
  return [
    ...storeState.activePurchases,
    ...(ios?.onlyIncludeActiveItemsIOS ? [] : storeState.inactivePurchases),
  ];
}

export const nativeStore = {
  initConnection: jest.fn(async () => true),
  endConnection: async () => true,
  addPurchaseUpdatedListener: jest.fn((_listener: NativeListener, _options?: object) => 1),
  addPurchaseErrorListener: jest.fn<void, [NativeListener]>(),
  fetchProducts: async (skus: string[]) =>
    storeState.products.filter(({ id }) => skus.includes(id)),
  isEligibleForIntroOfferIOS: jest.fn(async () => true),
  getAvailablePurchases: jest.fn(async (query: PurchaseQuery) => queryPurchases(query)),
  getPendingTransactionsIOS: async () => storeState.unfinishedPurchases,
  requestPurchase: jest.fn(async (_request: object) => []),
  finishTransaction: jest.fn(async (_parameters: object) => true),
  syncIOS: jest.fn(async () => true),
  deepLinkToSubscriptionsIOS: jest.fn(async () => true),
  deepLinkToSubscriptionsAndroid: jest.fn(async () => {}),
};

export function resetNativeStore(): void {
  Object.assign(storeState, createStoreState());
  jest.clearAllMocks();
}

export function emitPurchase(purchase: NativePurchase): void {
  nativeStore.addPurchaseUpdatedListener.mock.calls[0][0](purchase);
}

export function emitPurchaseError(code: string, productId?: string): void {
  nativeStore.addPurchaseErrorListener.mock.calls[0][0]({
    responseCode: -1,
    code,
    message: code,
    productId,
  });
}

/** Emits events during the next requestPurchase call, which itself always resolves empty. */
export function answerNextRequest(emitEvents: () => void): void {
  nativeStore.requestPurchase.mockImplementationOnce(async () => {
    emitEvents();
    return [];
  });
}
