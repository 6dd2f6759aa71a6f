import { useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { formats } from '../../i18n/formats';
import { proStrings } from '../../i18n/pro';
import { selectEntitlement } from '../../store/planSlice';

/** One line about the user's plan. */
export function usePlanStatus(): string {
  const strings = useStrings(proStrings);
  const { formatDate } = useStrings(formats);
  const { plan, status, expiresAt } = useAppSelector(selectEntitlement);
  if (status === 'none' || status === 'expired') {
    return strings.status[status];
  }
  const formatEnd = status === 'trial' ? strings.status.formatTrial : strings.status.formatActive;
  const detail = expiresAt === null ? strings.status.active : formatEnd(formatDate(expiresAt));
  return `${strings.plans[plan]} · ${detail}`;
}
