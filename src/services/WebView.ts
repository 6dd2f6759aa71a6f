import type { ComponentType } from 'react';

export interface WebViewProps {
  url: string;
  onLoadEnd(): void;
  onError(): void;
}

/** Fills its parent, loads HTTPS pages only and has no message bridge to the app. */
export type WebViewComponent = ComponentType<WebViewProps>;
