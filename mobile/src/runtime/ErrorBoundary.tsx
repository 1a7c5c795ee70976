import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/ui';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Reports a rendering error, and lets the user mount children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
