import type { ComponentProps } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';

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
