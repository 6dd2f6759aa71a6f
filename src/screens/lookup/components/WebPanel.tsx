import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { selectIsOnline } from '../../../store/deviceSlice';
import type { LookupPanelProps } from '../useLookup';
import { NeedsConnection } from './NeedsConnection';

/** 意味 ("meaning") puts dictionaries first; kl selects Japanese results on any phone. */
function createSearchUrl(headword: string): string {
  return `https://duckduckgo.com/?q=${encodeURIComponent(`${headword} 意味`)}&kl=jp-jp`;
}

function SearchPage({ url }: { url: string }) {
  const { WebView } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  // A failed load also ends, before or after its error.
  const finishLoading = useCallback(
    () => setStatus(previous => (previous === 'loading' ? 'loaded' : previous)),
    [],
  );
  if (status === 'failed') {
    return <NeedsConnection onRetry={() => setStatus('loading')} />;
  }
  return (
    <View className="min-h-64 flex-1">
      <WebView url={url} onLoadEnd={finishLoading} onError={() => setStatus('failed')} />
      {status === 'loading' && (
        <View className="absolute inset-0 overflow-hidden bg-elevatedBackground">
          <SkeletonRows />
        </View>
      )}
    </View>
  );
}

export function WebPanel({ lookup }: LookupPanelProps) {
  const url = createSearchUrl(lookup.word.headword);
  return useAppSelector(selectIsOnline) ? <SearchPage key={url} url={url} /> : <NeedsConnection />;
}
