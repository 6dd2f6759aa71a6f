import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '../services/SplashScreen';

export function createSplashScreen(): SplashScreen {
  return { hideSplash: () => BootSplash.hide({ fade: true }) };
}
