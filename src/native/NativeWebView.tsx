import { WebView } from 'react-native-webview';
import type { WebViewNavigation } from 'react-native-webview';

import type { WebViewProps } from '../services/WebView';

// The library opens a URL outside its whitelist in another app, so every URL is passed on to
// isHttpsRequest, which only blocks.
const ALL_ORIGINS = ['*'];

function isHttpsRequest({ url }: WebViewNavigation): boolean {
  return url.startsWith('https://');
}

export function NativeWebView({ url, onLoadEnd, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isHttpsRequest}
      setSupportMultipleWindows={false}
      mediaCapturePermissionGrantType="deny"
      incognito
      nestedScrollEnabled
      allowsBackForwardNavigationGestures
      onLoadEnd={() => onLoadEnd()}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
