import { FREE_ENTITLEMENT } from '../../src/lib/plan/planRules';
import type { Entitlement, ProductId } from '../../src/lib/plan/types';
import { DAY_MS } from '../../src/lib/time/localDate';
import type { Billing, Product } from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { Scenario } from '../scenario';

const TRIAL_DAY_COUNT = 3;
const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };
const STORAGE_KEY = 'fakeStore.entitlement';

const PRODUCTS: Product[] = [
  { id: 'yearly', displayPrice: '¥3,000', trialDayCount: TRIAL_DAY_COUNT },
  { id: 'monthly', displayPrice: '¥400', trialDayCount: TRIAL_DAY_COUNT },
  { id: 'lifetime', displayPrice: '¥7,000', trialDayCount: null },
];

/** The scenario's plan overrides purchases, unless it is "purchased". */
export function createFakeBilling(
  scenario: Scenario,
  clock: Clock,
  keyValueStore: KeyValueStore,
): Billing {
  const { settings } = scenario;

  function assertStoreIsReachable() {
    if (settings.store === 'error' || settings.network === 'offline') {
      throw new Error('The fake store is unreachable');
    }
  }

  function createEntitlement(plan: ProductId, isTrial: boolean): Entitlement {
    if (plan === 'lifetime') {
      return { plan, status: 'active', expiresAt: null };
    }
    const dayCount = isTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[plan];
    return {
      plan,
      status: isTrial ? 'trial' : 'active',
      expiresAt: clock.getTime() + dayCount * DAY_MS,
    };
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertStoreIsReachable();
    switch (settings.plan) {
      case 'purchased':
        return JSON.parse(keyValueStore.getString(STORAGE_KEY) ?? 'null') ?? FREE_ENTITLEMENT;
      case 'free':
        return FREE_ENTITLEMENT;
      case 'trial':
        return createEntitlement('yearly', true);
      case 'expired':
        return { plan: 'monthly', status: 'expired', expiresAt: clock.getTime() - 20 * DAY_MS };
      default:
        return createEntitlement(settings.plan, false);
    }
  }

  async function isEligibleForTrial(): Promise<boolean> {
    return (await getEntitlement()).status === 'none' && settings.store !== 'noTrial';
  }

  return {
    getEntitlement,
    restorePurchases: getEntitlement,
    subscribe: listener => scenario.subscribe('plan', listener),
    openSubscriptionManagement: async () => console.info('The phone opens its store here.'),

    async getProducts() {
      return (await isEligibleForTrial())
        ? PRODUCTS
        : PRODUCTS.map(product => ({ ...product, trialDayCount: null }));
    },

    async purchaseProduct(productId) {
      assertStoreIsReachable();
      if (settings.purchase === 'failed') {
        throw new Error(`The fake store declined product "${productId}"`);
      }
      if (settings.purchase === 'purchased') {
        const entitlement = createEntitlement(productId, await isEligibleForTrial());
        keyValueStore.setString(STORAGE_KEY, JSON.stringify(entitlement));
        settings.plan = 'purchased';
      }
      return settings.purchase;
    },
  };
}
