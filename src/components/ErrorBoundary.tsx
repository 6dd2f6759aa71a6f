import { Component, type PropsWithChildren } from 'react';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const strings = useStrings(commonStrings);
  return (
    <Screen>
      <ErrorState message={strings.recovery.rendering} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces children with a recovery screen after a rendering error. Retrying mounts them anew. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
