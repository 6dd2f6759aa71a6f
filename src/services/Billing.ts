import type { Entitlement, ProductId } from '../lib/plan/types';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** Null if the product has no trial or the user is not eligible for it. */
  trialDayCount: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every promise rejects on a store error or without a network. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<Entitlement>;
  /** The free plan with status "none" means that the store lists no current purchase. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports transactions that complete outside purchaseProduct. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
