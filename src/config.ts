// Values that a publisher sets before a release; see docs/release.md.
import type { ProductId } from './lib/plan/types';

/** Wikimedia's User-Agent policy requires an address that reaches the publisher. */
export const CONTACT_ADDRESS = 'support@fumikura.app';

/** The same identifiers are registered in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'app.fumikura.pro.monthly',
  yearly: 'app.fumikura.pro.yearly',
  lifetime: 'app.fumikura.pro.lifetime',
};
