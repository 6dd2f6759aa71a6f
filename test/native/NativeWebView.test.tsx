import { nativeWebView } from './support/nativeModules';

import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NativeWebView } from '../../src/native/NativeWebView';

function renderWebView() {
  const handlers = { onLoadEnd: jest.fn(), onError: jest.fn() };
  render(<NativeWebView url="https://example.com/" {...handlers} />);
  const [nativeView] = screen.UNSAFE_root.findAll(node => 'onLoadingFinish' in node.props);
  return { ...handlers, nativeProps: nativeView.props };
}

test.each([
  ['https://example.com/next', true],
  ['http://example.com/', false],
  ['file:///app/files/storage', false],
  ['intent://example', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  renderWebView().nativeProps.onShouldStartLoadWithRequest({
    nativeEvent: { url, lockIdentifier: 1 },
  });

  expect(nativeWebView.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('the page has no message bridge', () => {
  expect(renderWebView().nativeProps.messagingEnabled).toBe(false);
});

test('a finished load is reported', () => {
  const { nativeProps, onLoadEnd, onError } = renderWebView();
  act(() => nativeProps.onLoadingFinish({ nativeEvent: { url: 'https://example.com/' } }));

  expect(onLoadEnd).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('a failed load is reported', () => {
  const { nativeProps, onError } = renderWebView();
  const nativeEvent = { domain: 'NSURLErrorDomain', code: -1009, description: 'Offline' };
  act(() =>
    nativeProps.onLoadingError({ nativeEvent, persist() {}, isDefaultPrevented: () => false }),
  );

  expect(onError).toHaveBeenCalled();
});
