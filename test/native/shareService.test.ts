import { nativeShare } from './support/nativeModules';
import { setPlatform } from './support/platform';

import { createShareService } from '../../src/native/shareService';

const FILE = { uri: 'file:///app/words.csv', mimeType: 'text/csv' };

test.each([
  ['ios' as const, { urls: [FILE.uri] }],
  ['android' as const, { url: FILE.uri, type: 'text/csv' }],
])('the file reaches the %s share sheet', async (platform, expectedOptions) => {
  setPlatform(platform);
  nativeShare.open.mockResolvedValue({ success: true, message: 'OK' });
  await createShareService().shareFile(FILE);

  expect(nativeShare.open).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});

test('a dismissed sheet is not an error', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(createShareService().shareFile(FILE)).resolves.toBeUndefined();
});
