import { nativeBootSplash } from './support/nativeModules';

import { createSplashScreen } from '../../src/native/splashScreen';

test('the splash screen fades out', async () => {
  await createSplashScreen().hideSplash();

  expect(nativeBootSplash.hide).toHaveBeenCalledWith(true);
});
