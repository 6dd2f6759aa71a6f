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

function applyEntitlement(reported: Entitlement): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, keyValueStore }) => {
    const entitlement = mergeEntitlement(selectEntitlement(getState()), reported, clock.getTime());
    dispatch(planSlice.actions.setEntitlement(entitlement));
    await dispatch(
      attemptSave(() => keyValueStore.setString(STORAGE_KEY, JSON.stringify(entitlement))),
    );
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      await dispatch(applyEntitlement(await billing.getEntitlement()));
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
      await dispatch(applyEntitlement(entitlement));
      return hasProAccess(entitlement) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'failed';
    }
  };
}
