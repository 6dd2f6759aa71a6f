import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, hasProAccess, mergeEntitlement } from '../lib/plan/planRules';
import type { Entitlement, ProductId } from '../lib/plan/types';
import { acceptOneOf, parseStoredRecord } from '../lib/preferences/storedRecord';
import type { PurchaseOutcome } from '../services/Billing';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { AppThunk } from './createStore';
import { attemptSave } from './saveFailureSlice';

const STORAGE_KEY = 'entitlement';

/** The last entitlement that the store reported. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
  selectors: { selectEntitlement: state => state, selectIsPro: hasProAccess },
});

export const { selectEntitlement, selectIsPro } = planSlice.selectors;

export function readStoredEntitlement(keyValueStore: KeyValueStore): Entitlement {
  return parseStoredRecord(keyValueStore.getString(STORAGE_KEY), FREE_ENTITLEMENT, {
    plan: acceptOneOf(['free', 'monthly', 'yearly', 'lifetime']),
    status: acceptOneOf(['none', 'trial', 'active', 'expired']),
    expiresAt: Number.isFinite,
  });
}

/** Responses can arrive out of order, and an old one must not undo a purchase. */
const requestNumbers = { lastStarted: 0, lastApplied: 0 };

/** Does nothing if the response to a later request has been applied. */
function applyEntitlement(reported: Entitlement, requestNumber: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, keyValueStore }) => {
    if (requestNumber < requestNumbers.lastApplied) {
      return;
    }
    requestNumbers.lastApplied = requestNumber;
    const entitlement = mergeEntitlement(selectEntitlement(getState()), reported, clock.getTime());
    dispatch(planSlice.actions.setEntitlement(entitlement));
    const json = JSON.stringify(entitlement);
    if (json !== keyValueStore.getString(STORAGE_KEY)) {
      await dispatch(attemptSave(() => keyValueStore.setString(STORAGE_KEY, json)));
    }
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    const requestNumber = ++requestNumbers.lastStarted;
    try {
      await dispatch(applyEntitlement(await billing.getEntitlement(), requestNumber));
    } catch {
      // A store error or no network keeps the last known entitlement.
    }
  };
}

export function purchaseProduct(
  productId: ProductId,
): AppThunk<Promise<PurchaseOutcome | 'failed'>> {
  return async (dispatch, _getState, { billing }) => {
    const outcome = await billing.purchaseProduct(productId).catch(() => 'failed' as const);
    if (outcome === 'purchased') {
      await dispatch(refreshEntitlement());
    }
    return outcome;
  };
}

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'failed';

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      const entitlement = await billing.restorePurchases();
      // Numbered on arrival, because a refresh can run while the user signs in.
      await dispatch(applyEntitlement(entitlement, ++requestNumbers.lastStarted));
      return hasProAccess(entitlement) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'failed';
    }
  };
}
