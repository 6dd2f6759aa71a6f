import { useCallback, useMemo } from 'react';
import { ErrorState } from '../../components/EmptyState';
import { FindBookState } from '../../components/FindBookState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackTitleBar } from '../../components/TitleBar';
import { listDailyTotals, listSessions } from '../../db/sessionRepository';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStrings } from '../../hooks/useStrings';
import { useToday } from '../../hooks/useToday';
import { formats } from '../../i18n/formats';
import { historyStrings } from '../../i18n/history';
import { getHistoryWindow } from '../../lib/plan/planRules';
import type { Session } from '../../lib/reading/types';
import { addDays, type LocalDate } from '../../lib/time/localDate';
import { selectEntitlement } from '../../store/planSlice';
import { GroupedList } from './components/GroupedList';
import { HiddenHistoryRow } from './components/HiddenHistoryRow';
import { HistoryOverview } from './components/HistoryOverview';
import { SessionRow } from './components/SessionRow';

const getSessionDate = (session: Session) => session.localDate;

function HistoryContent() {
  const strings = useStrings(historyStrings);
  const { formatDate } = useStrings(formats);
  const today = useToday();
  const entitlement = useAppSelector(selectEntitlement);
  const historyWindow = useMemo(() => getHistoryWindow(entitlement, today), [entitlement, today]);
  const dailyTotals = useDatabaseQuery('sessions', listDailyTotals);
  const sessions = usePagedQuery(
    'sessions',
    useCallback((database, limit) => listSessions(database, historyWindow, limit), [historyWindow]),
  );

  const formatDayTitle = (date: LocalDate) =>
    ({ [today]: strings.today, [addDays(today, -1)]: strings.yesterday })[date] ?? formatDate(date);

  const failedQuery = [dailyTotals, sessions].find(({ error }) => error);
  if (failedQuery) {
    return <ErrorState onRetry={failedQuery.reload} />;
  }
  if (!dailyTotals.data || !sessions.data) {
    return <SkeletonRows hasCover />;
  }
  if (dailyTotals.data.length === 0) {
    return <FindBookState icon="history" message={strings.empty} />;
  }
  return (
    <GroupedList
      items={sessions.data}
      getGroupKey={getSessionDate}
      renderGroupHeader={date => <SectionTitle title={formatDayTitle(date)} />}
      renderItem={session => <SessionRow session={session} />}
      header={<HistoryOverview dailyTotals={dailyTotals.data} />}
      footer={<HiddenHistoryRow historyWindow={historyWindow} />}
      onEndReached={sessions.loadMore}
    />
  );
}

export function HistoryScreen() {
  return (
    <Screen>
      <StackTitleBar title={useStrings(historyStrings).title} />
      <HistoryContent />
    </Screen>
  );
}
