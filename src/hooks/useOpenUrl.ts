import { Linking } from 'react-native';
import { useShowNotice } from '../components/Snackbar';
import { commonStrings } from '../i18n/common';
import { useStrings } from './useStrings';

/** Opens a URL outside the app, and says so if nothing can. */
export function useOpenUrl(): (url: string) => void {
  const showNotice = useShowNotice();
  const strings = useStrings(commonStrings);
  return url => Linking.openURL(url).catch(() => showNotice({ message: strings.linkFailed }));
}
