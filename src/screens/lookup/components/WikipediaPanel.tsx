import { useCallback } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { WikiSummary } from '../../../services/WikiSource';
import { selectIsOnline } from '../../../store/deviceSlice';
import type { LookupPanelProps } from '../useLookup';
import { NeedsConnection } from './NeedsConnection';

function ArticleSummary({ summary }: { summary: WikiSummary }) {
  const { title, isDisambiguation, extract, pageUrl } = summary;
  const strings = useStrings(lookupStrings).wikipedia;
  const openUrl = useOpenUrl();
  const description = isDisambiguation ? strings.disambiguation : summary.description;
  return (
    <View className="gap-3 px-gutter py-4">
      <View>
        <Typography role="heading" variant="title" accessibilityLanguage="ja">
          {title}
        </Typography>
        {description !== null && <Typography color="foregroundSubtle">{description}</Typography>}
      </View>
      {extract !== '' && (
        <Typography variant="quotation" font="gothic" accessibilityLanguage="ja">
          {extract}
        </Typography>
      )}
      <ActionButton
        label={isDisambiguation ? strings.chooseArticle : strings.readArticle}
        variant="secondary"
        icon="external"
        isCompact
        onPress={() => openUrl(pageUrl)}
      />
      <Typography variant="caption" color="foregroundSubtle">
        {strings.licence}
      </Typography>
    </View>
  );
}

function OnlineWikipedia({ lookup, selectTab }: LookupPanelProps) {
  const { headword } = lookup.word;
  const { wikiSource } = useServices();
  const strings = useStrings(lookupStrings).wikipedia;
  const {
    data: summary,
    error,
    isLoading,
    reload,
  } = useAsyncResult(useCallback(() => wikiSource.fetchSummary(headword), [headword, wikiSource]));
  if (isLoading) {
    return <SkeletonRows rowCount={2} />;
  }
  if (error) {
    return <NeedsConnection onRetry={reload} />;
  }
  return summary ? (
    <ArticleSummary summary={summary} />
  ) : (
    <EmptyState
      icon="search"
      message={strings.formatNoArticle(headword)}
      action={{ label: strings.searchWeb, onPress: () => selectTab('web') }}
    />
  );
}

export function WikipediaPanel(props: LookupPanelProps) {
  return useAppSelector(selectIsOnline) ? <OnlineWikipedia {...props} /> : <NeedsConnection />;
}
