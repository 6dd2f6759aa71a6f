import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { ErrorState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useAppDispatch } from '../hooks/storeHooks';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useServices } from '../hooks/useServices';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { StorageFullError } from '../services/StorageFullError';
import { checkAiSupport, loadUserData, subscribeToServices } from '../store/launchThunks';
import { refreshEntitlement } from '../store/planSlice';

/** Keeps the splash screen until the user's data is loaded. A database that does not open is left as it is. */
export function LaunchGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { splashScreen } = useServices();
  const strings = useStrings(commonStrings);
  const isAppActive = useIsAppActive();
  const { error, isLoading, reload } = useAsyncResult(
    useCallback(() => dispatch(loadUserData()), [dispatch]),
  );

  useEffect(() => dispatch(subscribeToServices()), [dispatch]);

  useEffect(() => {
    if (isAppActive) {
      void dispatch(refreshEntitlement());
    }
  }, [dispatch, isAppActive]);

  useEffect(() => {
    if (!isLoading) {
      void splashScreen.hideSplash().then(() => dispatch(checkAiSupport()));
    }
  }, [dispatch, isLoading, splashScreen]);

  if (error) {
    const cause = error instanceof StorageFullError ? 'storageFull' : 'database';
    return (
      <Screen>
        <ErrorState message={strings.recovery[cause]} onRetry={reload} />
      </Screen>
    );
  }
  return isLoading ? null : children;
}
