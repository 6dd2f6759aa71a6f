// Derives the entitlement from the stores' purchase records, and finishes their transactions.
import { Platform } from 'react-native';
import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
} from 'react-native-iap';
import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'react-native-iap';

import type { Entitlement } from '../lib/plan/types';
import { findProductId } from './storeProducts';

/** The library's union has no discriminant; the other store's fields are absent. */
type StorePurchase = Purchase & Partial<Omit<PurchaseIOS & PurchaseAndroid, keyof Purchase>>;

const NO_ENTITLEMENT: Entitlement = { plan: 'free', status: 'none', expiresAt: null };
const PLAN_PRECEDENCE: Entitlement['plan'][] = ['lifetime', 'yearly', 'monthly'];

/** Google Play reports neither an expiry date nor a trial to the device. */
function convertPurchase(purchase: StorePurchase, now: number): Entitlement {
  const plan = findProductId(purchase.productId);
  const expiresAt = purchase.expirationDateIOS
    ? Math.max(purchase.expirationDateIOS, purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0)
    : null;
  const isWithdrawn =
    purchase.revocationDateIOS || purchase.isUpgradedIOS || purchase.isSuspendedAndroid;
  const isExpired = expiresAt !== null && expiresAt <= now;
  if (!plan || purchase.purchaseState !== 'purchased' || isWithdrawn || isExpired) {
    return NO_ENTITLEMENT;
  }
  const isTrial =
    purchase.offerIOS?.paymentMode === 'free-trial' && expiresAt === purchase.expirationDateIOS;
  return { plan, status: isTrial ? 'trial' : 'active', expiresAt };
}

function selectEntitlement(purchases: StorePurchase[]): Entitlement | undefined {
  const now = Date.now();
  return purchases
    .map(purchase => convertPurchase(purchase, now))
    .filter(entitlement => entitlement.status !== 'none')
    .sort((left, right) => PLAN_PRECEDENCE.indexOf(left.plan) - PLAN_PRECEDENCE.indexOf(right.plan))
    .at(0);
}

/**
 * Never rejects: a paid purchase is valid even if this fails, and every fetchEntitlement retries.
 * Google Play refunds a purchase that stays unacknowledged for three days.
 */
export async function finishPurchases(purchases: StorePurchase[]): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter(purchase => purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid)
      .map(purchase => finishTransaction({ purchase, isConsumable: false })),
  );
}

export async function fetchEntitlement(): Promise<Entitlement> {
  const purchases = await getAvailablePurchases();
  if (Platform.OS === 'android') {
    await finishPurchases(purchases);
    return selectEntitlement(purchases) ?? NO_ENTITLEMENT;
  }

  await finishPurchases(await getPendingTransactionsIOS());
  return (
    selectEntitlement(purchases) ??
    // The library omits a subscription in its billing grace period from the active purchases.
    selectEntitlement(await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })) ??
    NO_ENTITLEMENT
  );
}
