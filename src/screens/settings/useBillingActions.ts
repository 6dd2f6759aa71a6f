import { useState } from 'react';
import { useShowNotice } from '../../components/Snackbar';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { proStrings } from '../../i18n/pro';
import type { ProductId } from '../../lib/plan/types';
import { purchaseProduct, restorePurchases } from '../../store/planSlice';

/** The calls to the app store, one at a time, each ending in a notice of its outcome. */
export function useBillingActions() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const showNotice = useShowNotice();
  const strings = useStrings(proStrings);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(getMessage: () => Promise<string | void>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    const message = await getMessage();
    setIsBusy(false);
    if (message) {
      showNotice({ message });
    }
  }

  return {
    isBusy,
    purchase: (productId: ProductId) =>
      runAction(async () => {
        const outcome = await dispatch(purchaseProduct(productId));
        return outcome === 'cancelled' ? undefined : strings.purchaseOutcomes[outcome];
      }),
    restore: () =>
      runAction(async () => strings.restoreOutcomes[await dispatch(restorePurchases())]),
    manageSubscription: () =>
      runAction(() => billing.openSubscriptionManagement().catch(() => strings.storeUnavailable)),
  };
}
