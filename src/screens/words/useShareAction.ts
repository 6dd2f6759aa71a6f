import { useState } from 'react';
import { useShowNotice } from '../../components/Snackbar';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { wordsStrings } from '../../i18n/words';
import { StorageFullError } from '../../services/StorageFullError';

/** Runs share, one call at a time, and tells the user if it fails. */
export function useShareAction(share: () => Promise<void>) {
  const showNotice = useShowNotice();
  const { failed } = useStrings(wordsStrings).export;
  const { storageFull } = useStrings(commonStrings).saveFailures;
  const [isSharing, setIsSharing] = useState(false);

  async function startSharing() {
    if (isSharing) {
      return;
    }
    setIsSharing(true);
    try {
      await share();
    } catch (error) {
      showNotice({ message: error instanceof StorageFullError ? storageFull : failed });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, startSharing };
}
