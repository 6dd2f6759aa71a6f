import { FREE_ENTITLEMENT } from '../../src/lib/plan/planRules';
import type { Entitlement } from '../../src/lib/plan/types';
import {
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
  selectEntitlement,
  selectIsPro,
} from '../../src/store/planSlice';
import { subscribeToServices } from '../../src/store/launchThunks';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { createTestApp, TEST_START_TIME } from '../support/createTestApp';

test.each([
  ['monthly', 'trial'],
  ['yearly', 'trial'],
  ['lifetime', 'active'],
] as const)('buying %s gives the status %s', async (plan, status) => {
  const { dispatch, getState } = await createTestApp();
  await dispatch(purchaseProduct(plan));
  expect(selectEntitlement(getState())).toMatchObject({ plan, status });
});

test.each(['cancelled', 'pending', 'failed'] as const)(
  'a %s purchase grants nothing',
  async purchase => {
    const { dispatch, getState } = await createTestApp({ settings: { purchase } });
    expect([await dispatch(purchaseProduct('yearly')), selectIsPro(getState())]).toEqual([
      purchase,
      false,
    ]);
  },
);

test('a pending purchase grants Pro when the store completes it', async () => {
  const { dispatch, getState, scenario, clock } = await createTestApp();
  dispatch(subscribeToServices());
  scenario.updateSettings({ plan: 'yearly' });
  await clock.advanceTime(0);
  expect(selectIsPro(getState())).toBe(true);
});

test.each([
  [{ plan: 'lifetime' }, 'restored'],
  [{ plan: 'free' }, 'nothingToRestore'],
  [{ store: 'error' }, 'failed'],
] as const)('restoring with %j is %s', async (settings, expectedOutcome) => {
  const { dispatch } = await createTestApp({ settings });
  expect(await dispatch(restorePurchases())).toBe(expectedOutcome);
});

test('a refunded purchase expires when the store stops listing it', async () => {
  const { dispatch, getState, scenario } = await createTestApp({ settings: { plan: 'lifetime' } });
  scenario.updateSettings({ plan: 'free' });
  await dispatch(refreshEntitlement());
  expect(selectEntitlement(getState())).toEqual({
    plan: 'lifetime',
    status: 'expired',
    expiresAt: TEST_START_TIME,
  });
});

test('an expired subscription is not Pro', async () => {
  const { getState } = await createTestApp({ settings: { plan: 'expired' } });
  expect(selectIsPro(getState())).toBe(false);
});

test.each([{ store: 'error' }, { network: 'offline' }] as const)(
  'a launch with %j keeps the last known entitlement',
  async settings => {
    const { storage } = await createTestApp({ settings: { plan: 'yearly' } });
    const { getState } = await createTestApp({ storage, settings });
    expect(selectIsPro(getState())).toBe(true);
  },
);

test('a purchase on a full disk grants Pro and reports the disk', async () => {
  const { dispatch, getState, scenario } = await createTestApp();
  scenario.updateSettings({ storage: 'full' });
  await dispatch(purchaseProduct('lifetime'));
  expect([selectIsPro(getState()), selectSaveFailure(getState())]).toEqual([true, 'storageFull']);
});

test('a purchase that a kill kept from being stored is found at the next launch', async () => {
  const { services, storage } = await createTestApp();
  await services.billing.purchaseProduct('lifetime');
  const { getState } = await createTestApp({ storage });
  expect(selectIsPro(getState())).toBe(true);
});

test('a slow response from before a purchase does not end Pro', async () => {
  const { dispatch, getState, services } = await createTestApp();
  let respond: (entitlement: Entitlement) => void = () => undefined;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  const slowRefresh = dispatch(refreshEntitlement());
  await dispatch(purchaseProduct('lifetime'));
  respond(FREE_ENTITLEMENT);
  await slowRefresh;
  expect(selectIsPro(getState())).toBe(true);
});

test('an unchanged entitlement does not report a full disk', async () => {
  const { storage } = await createTestApp();
  const { getState } = await createTestApp({ storage, settings: { storage: 'full' } });
  expect(selectSaveFailure(getState())).toBeNull();
});
