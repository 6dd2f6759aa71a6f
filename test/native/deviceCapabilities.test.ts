import { nativeDeviceInfo } from './support/nativeModules';

import { createDeviceCapabilities } from '../../src/native/deviceCapabilities';

test('the version and memory size come from the device', async () => {
  nativeDeviceInfo.getTotalMemory.mockResolvedValue(3_900_000_000);
  const capabilities = createDeviceCapabilities();

  expect(capabilities.getAppVersion()).toBe('1.2.3');
  expect(await capabilities.getTotalMemoryBytes()).toBe(3_900_000_000);
});

test('the locale is the default locale of the runtime', () => {
  const japaneseFormat = new Intl.DateTimeFormat('ja-JP');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(japaneseFormat);

  expect(createDeviceCapabilities().getLocale()).toBe('ja-JP');
});
