import type { ComponentProps } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';

type OpeningMessageProps = ComponentProps<typeof EmptyState> & { title?: string };

/** Says why no page can be shown, and what to do. */
export function OpeningMessage({ title, ...content }: OpeningMessageProps) {
  return (
    <Screen>
      <StackTitleBar title={title} />
      <ScreenScrollView>
        <EmptyState {...content} />
      </ScreenScrollView>
    </Screen>
  );
}

export function OpeningFailure({ title, onRetry }: { title: string; onRetry(): void }) {
  const { loadFailed, retry } = useStrings(commonStrings);
  const action = { label: retry, onPress: onRetry };
  return <OpeningMessage title={title} icon="alert" message={loadFailed} action={action} />;
}
