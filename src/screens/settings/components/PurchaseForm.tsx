import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { proStrings } from '../../../i18n/pro';
import type { ProductId } from '../../../lib/plan/types';
import type { Product } from '../../../services/Billing';
import { selectIsOnline } from '../../../store/deviceSlice';
import { ProductOption } from './ProductOption';

const PRODUCT_ORDER: ProductId[] = ['yearly', 'monthly', 'lifetime'];

function describeOffer(product: Product, strings: (typeof proStrings)['en']) {
  const price = strings.formatPrice[product.id](product.displayPrice);
  if (product.id === 'lifetime') {
    return { label: strings.buy, terms: price };
  }
  return product.trialDayCount === null
    ? { label: strings.subscribe, terms: strings.formatTerms(price) }
    : { label: strings.startTrial, terms: strings.formatTrialTerms(price) };
}

interface PurchaseFormProps {
  /** The product that the user has now, which is not offered. */
  ownedProductId?: string;
  isBusy: boolean;
  onPurchase(productId: ProductId): void;
}

export function PurchaseForm({ ownedProductId, isBusy, onPurchase }: PurchaseFormProps) {
  const { billing } = useServices();
  const strings = useStrings(proStrings);
  const isOnline = useAppSelector(selectIsOnline);
  const [selectedId, setSelectedId] = useState<ProductId>();
  const { data, isLoading, reload } = useAsyncResult(
    useCallback(async () => (isOnline ? billing.getProducts() : []), [billing, isOnline]),
  );

  if (isLoading) {
    return <SkeletonRows rowCount={3} />;
  }
  const products = PRODUCT_ORDER.filter(id => id !== ownedProductId).flatMap(
    id => data?.find(product => product.id === id) ?? [],
  );
  if (products.length === 0) {
    const message = isOnline ? strings.storeUnavailable : strings.storeOffline;
    return <ErrorState message={message} onRetry={reload} />;
  }

  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const offer = describeOffer(selectedProduct, strings);
  return (
    <View className="gap-3 px-gutter">
      <View role="radiogroup" className="gap-2">
        {products.map(product => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <ActionButton
        label={offer.label}
        isBusy={isBusy}
        onPress={() => onPurchase(selectedProduct.id)}
      />
      <Typography variant="caption" color="foregroundMuted" className="text-center">
        {offer.terms}
      </Typography>
    </View>
  );
}
