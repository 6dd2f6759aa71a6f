import { nativeViewShot } from './support/nativeModules';

import { createRef } from 'react';
import type { View } from 'react-native';

import { createViewCapture } from '../../src/native/viewCapture';

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 7 }));

test.each([
  ['iOS', '/tmp/ReactNative/card.png', 'file:///tmp/ReactNative/card.png'],
  ['Android', 'file:///cache/card.png', 'file:///cache/card.png'],
])('a capture on %s is returned as a URI', async (_, nativeResult, expectedUri) => {
  nativeViewShot.captureRef.mockResolvedValue(nativeResult);

  expect(await createViewCapture().captureView(createRef<View>())).toBe(expectedUri);
  expect(nativeViewShot.captureRef).toHaveBeenLastCalledWith(
    7,
    expect.objectContaining({ format: 'png' }),
  );
});
