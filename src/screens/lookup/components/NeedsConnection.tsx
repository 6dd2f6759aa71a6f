import { EmptyState } from '../../../components/EmptyState';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { lookupStrings } from '../../../i18n/lookup';

/** Offline it needs no onRetry: the tab loads when the connection returns. */
export function NeedsConnection({ onRetry }: { onRetry?(): void }) {
  const { needsConnection } = useStrings(lookupStrings);
  const { retry } = useStrings(commonStrings);
  const action = onRetry && { label: retry, onPress: onRetry };
  return <EmptyState icon="offline" message={needsConnection} action={action} />;
}
