import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Badge } from '../../../components/Badge';
import { MenuRow } from '../../../components/MenuRow';
import { countHiddenSessions } from '../../../db/sessionRepository';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { historyStrings } from '../../../i18n/history';
import type { HistoryWindow } from '../../../lib/plan/planRules';

/** Says that sessions outside the free plan's window still exist. */
export function HiddenHistoryRow({ historyWindow }: { historyWindow: HistoryWindow }) {
  const navigation = useNavigation();
  const strings = useStrings(historyStrings);
  const { pro } = useStrings(commonStrings);
  const { data: hiddenCount } = useDatabaseQuery(
    'sessions',
    useCallback(database => countHiddenSessions(database, historyWindow), [historyWindow]),
  );
  return hiddenCount ? (
    <MenuRow
      icon="history"
      label={strings.seeFullHistory}
      description={strings.formatHiddenCount(hiddenCount)}
      accessory={<Badge label={pro} isPremium />}
      onPress={() => navigation.navigate('Pro', { feature: 'history' })}
    />
  ) : null;
}
