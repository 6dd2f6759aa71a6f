import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../../components/EmptyState';
import { scheduleAnnouncement } from '../../../components/screenReader';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useLanguage, useStrings } from '../../../hooks/useStrings';
import { aiStrings } from '../../../i18n/ai';
import type { Answer, Facet } from '../../../lib/ai/types';
import { requestExplanation } from '../../../store/aiExplanationThunks';
import { useReader } from '../../reader/ReaderContext';
import type { Lookup } from '../useLookup';
import { AnswerItemView } from './AnswerItemView';
import { LimitNotice } from './LimitNotice';

interface FacetAnswerProps {
  lookup: Lookup;
  facet: Facet;
  remainingCount: number | null;
}

function summarizeAnswer({ sections: [{ title, items }] }: Answer): string {
  return 'text' in items[0] ? `${title}: ${items[0].text}` : title;
}

/** Requests the explanation when it mounts. */
export function FacetAnswer({
  lookup: { passage, word },
  facet,
  remainingCount,
}: FacetAnswerProps) {
  const dispatch = useAppDispatch();
  const strings = useStrings(aiStrings);
  const language = useLanguage();
  const workId = useReader().work.id;
  const {
    data: answer,
    error,
    isLoading,
    reload,
  } = useAsyncResult(
    useCallback(
      () => dispatch(requestExplanation({ workId, passage, word, facet, language })),
      [dispatch, facet, language, passage, word, workId],
    ),
  );

  const hasLimitEnded = answer === null && remainingCount !== 0;
  useEffect(() => {
    if (hasLimitEnded) {
      reload();
    }
  }, [hasLimitEnded, reload]);

  useEffect(() => (answer ? scheduleAnnouncement(summarizeAnswer(answer)) : undefined), [answer]);

  if (isLoading) {
    return <SkeletonRows rowCount={1} />;
  }
  if (error) {
    return <ErrorState message={strings.failed} onRetry={reload} />;
  }
  if (!answer) {
    return <LimitNotice />;
  }
  return (
    <View testID="ai-answer" className="gap-3.5 px-gutter pt-1">
      {answer.sections.map(({ title, items }) => (
        <View key={title} className="gap-1">
          <Typography role="heading" variant="caption" font="semibold" color="foregroundSubtle">
            {title}
          </Typography>
          {items.map((item, index) => (
            <AnswerItemView key={index} item={item} />
          ))}
        </View>
      ))}
      {!answer.isInformative && remainingCount !== null && (
        <Typography variant="caption" color="foregroundSubtle">
          {strings.notCounted}
        </Typography>
      )}
    </View>
  );
}
