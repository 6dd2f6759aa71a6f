import { useEffect } from 'react';
import { EmptyState } from '../../src/components/EmptyState';
import type { WebViewProps } from '../../src/services/WebView';

/** Search sites refuse to be framed, so the preview offers the page in a new tab. */
export function PreviewWebView({ url, onLoadEnd }: WebViewProps) {
  useEffect(onLoadEnd, [onLoadEnd, url]);
  return (
    <EmptyState
      icon="globe"
      message={`On a phone, this area shows ${decodeURI(url)}`}
      action={{ label: 'Open in a new tab', onPress: () => window.open(url, '_blank', 'noopener') }}
    />
  );
}
