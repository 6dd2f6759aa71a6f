// requestPurchase resolves without a result; both stores report the outcome as an event.
import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import type { Purchase, PurchaseError } from 'react-native-iap';

import { STORE_PRODUCT_IDS } from '../config';
import type { Billing, PurchaseOutcome } from '../services/Billing';
import { fetchEntitlement, finishPurchases } from './storeEntitlement';
import { buildPurchaseRequest, fetchStoreProducts, isSubscriptionSku } from './storeProducts';

interface ActivePurchase {
  sku: string;
  resolve(outcome: PurchaseOutcome): void;
  reject(error: unknown): void;
}

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

function isResultOfRequest({ productId }: Purchase, sku: string): boolean {
  // The App Store answers a plan change that starts at renewal with the current plan's transaction.
  const isPlanChange =
    Platform.OS === 'ios' && isSubscriptionSku(productId) && isSubscriptionSku(sku);
  return productId === sku || isPlanChange;
}

export function createBilling(): Billing {
  const listeners = new Set<() => void>();
  let activePurchase: ActivePurchase | null = null;
  let isListening = false;

  async function handlePurchaseUpdate(purchase: Purchase): Promise<void> {
    await finishPurchases([purchase]);
    if (activePurchase && isResultOfRequest(purchase, activePurchase.sku)) {
      activePurchase.resolve(purchase.purchaseState === 'purchased' ? 'purchased' : 'pending');
    } else {
      listeners.forEach(listener => listener());
    }
  }

  function handlePurchaseError({ code, message, productId }: PurchaseError): void {
    if (!activePurchase || (productId && productId !== activePurchase.sku)) {
      return;
    }
    const outcome = OUTCOMES_BY_ERROR_CODE[code];
    if (outcome) {
      activePurchase.resolve(outcome);
    } else {
      activePurchase.reject(
        new Error(`Purchase of ${activePurchase.sku} failed (${code}): ${message}`),
      );
    }
  }

  /** Precedes every operation: Google Play drops idle connections, and reconnecting is idempotent. */
  async function connectStore(): Promise<void> {
    if (!isListening) {
      // Never removed: the library queues events without a listener and would replay a stale
      // error into the next purchase. A repeated transaction id may answer a request.
      purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false });
      purchaseErrorListener(handlePurchaseError);
      isListening = true;
    }
    if (!(await initConnection())) {
      throw new Error('The store connection is unavailable.');
    }
  }

  return {
    getProducts: () => connectStore().then(fetchStoreProducts),
    getEntitlement: () => connectStore().then(fetchEntitlement),
    async purchaseProduct(productId) {
      const sku = STORE_PRODUCT_IDS[productId];
      await connectStore();
      const request = await buildPurchaseRequest(sku);
      if (activePurchase) {
        throw new Error(`Cannot purchase ${sku} while ${activePurchase.sku} is in progress.`);
      }
      try {
        return await new Promise<PurchaseOutcome>((resolve, reject) => {
          activePurchase = { sku, resolve, reject };
          requestPurchase(request).catch(reject);
        });
      } finally {
        activePurchase = null;
      }
    },
    async restorePurchases() {
      await connectStore();
      await restorePurchases();
      return fetchEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await connectStore();
      await deepLinkToSubscriptions();
    },
  };
}
