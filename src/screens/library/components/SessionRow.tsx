import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Hairline } from '../../../components/Hairline';
import { RowPressable } from '../../../components/RowPressable';
import { WorkSummary } from '../../../components/WorkSummary';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { formats, formatTimeOfDay } from '../../../i18n/formats';
import { historyStrings } from '../../../i18n/history';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Session } from '../../../lib/reading/types';
import { roundUpToMinutes } from '../../../lib/time/localDate';

export const SessionRow = memo(function Row({ session }: { session: Session }) {
  const navigation = useNavigation();
  const strings = useStrings(historyStrings);
  const { formatDuration, formatCharCount } = useStrings(formats);
  const work = useCatalogue().getWork(session.workId);
  if (!work) {
    return null;
  }
  const facts = [
    formatTimeOfDay(session.startedAt),
    formatDuration(roundUpToMinutes(session.durationMs)),
    formatCharCount(session.charCount),
    session.source === 'speech' && strings.listened,
  ];
  return (
    <>
      <RowPressable onPress={() => navigation.navigate('WorkDetail', { workId: work.id })}>
        <WorkSummary work={work} caption={joinFacts(facts)} />
      </RowPressable>
      <Hairline />
    </>
  );
});
