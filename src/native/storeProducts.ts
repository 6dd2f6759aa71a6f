// Converts the stores' product listings and builds their purchase requests.
import { fetchProducts, getAvailablePurchases, isEligibleForIntroOfferIOS } from 'react-native-iap';
import type {
  ProductOrSubscription,
  RequestPurchaseProps,
  RequestSubscriptionAndroidProps,
  SubscriptionOffer,
  SubscriptionPeriodUnit,
} from 'react-native-iap';
import { Platform } from 'react-native';

import { STORE_PRODUCT_IDS } from '../config';
import type { ProductId } from '../lib/plan/types';
import type { Product } from '../services/Billing';

const PRODUCT_IDS: ProductId[] = ['monthly', 'yearly', 'lifetime'];

const DAYS_PER_UNIT: Record<SubscriptionPeriodUnit, number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
  unknown: 0,
};

export function findProductId(sku: string): ProductId | undefined {
  return PRODUCT_IDS.find(productId => STORE_PRODUCT_IDS[productId] === sku);
}

export function isSubscriptionSku(sku: string): boolean {
  return sku === STORE_PRODUCT_IDS.monthly || sku === STORE_PRODUCT_IDS.yearly;
}

async function fetchListings(skus: string[]): Promise<ProductOrSubscription[]> {
  const listings: ProductOrSubscription[] = (await fetchProducts({ skus, type: 'all' })) ?? [];
  // Google Play returns a placeholder without a price for a product that it cannot sell.
  const availableListings = listings.filter(listing => listing.displayPrice !== '');
  if (availableListings.length === 0) {
    throw new Error(`The store lists none of the products ${skus.join(', ')}.`);
  }
  return availableListings;
}

async function findEligibleTrial(
  listing: ProductOrSubscription,
): Promise<SubscriptionOffer | undefined> {
  if (listing.type !== 'subs') {
    return undefined;
  }
  const trials = listing.subscriptionOffers?.filter(offer => offer.paymentMode === 'free-trial');
  // Google Play lists only the offers that this user may take; the App Store lists all.
  if (listing.platform === 'android') {
    return trials?.[0];
  }
  const groupId = listing.subscriptionGroupIdIOS;
  const isEligible = groupId && (await isEligibleForIntroOfferIOS(groupId));
  return isEligible ? trials?.find(offer => offer.type === 'introductory') : undefined;
}

function countTrialDays(trial: SubscriptionOffer | undefined): number | null {
  if (!trial?.period) {
    return null;
  }
  return DAYS_PER_UNIT[trial.period.unit] * trial.period.value * (trial.periodCount || 1);
}

export async function fetchStoreProducts(): Promise<Product[]> {
  const listings = await fetchListings(Object.values(STORE_PRODUCT_IDS));
  const products: Product[] = [];
  for (const listing of listings) {
    const id = findProductId(listing.id);
    if (id) {
      const trialDayCount = countTrialDays(await findEligibleTrial(listing));
      products.push({ id, displayPrice: listing.displayPrice, trialDayCount });
    }
  }
  return products;
}

async function buildPlaySubscriptionRequest(sku: string): Promise<RequestSubscriptionAndroidProps> {
  const [listing] = await fetchListings([sku]);
  const basePlan = listing.subscriptionOffers?.find(offer => offer.id === offer.basePlanIdAndroid);
  const offerToken = ((await findEligibleTrial(listing)) ?? basePlan)?.offerTokenAndroid;
  if (!offerToken) {
    throw new Error(`Google Play lists no base plan for ${sku}.`);
  }
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };

  // Unless the current subscription is named for replacement, Google Play bills both.
  const currentSubscription = (await getAvailablePurchases()).find(
    ({ productId, purchaseState }) =>
      purchaseState === 'purchased' && productId !== sku && isSubscriptionSku(productId),
  );
  if (!currentSubscription) {
    return request;
  }
  return {
    ...request,
    purchaseToken: currentSubscription.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: currentSubscription.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

export async function buildPurchaseRequest(sku: string): Promise<RequestPurchaseProps> {
  if (!isSubscriptionSku(sku)) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  return Platform.OS === 'ios'
    ? { type: 'subs', request: { apple: { sku } } }
    : { type: 'subs', request: { google: await buildPlaySubscriptionRequest(sku) } };
}
