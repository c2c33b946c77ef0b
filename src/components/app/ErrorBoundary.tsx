import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { ErrorState } from '../ui/ErrorState';
import { Screen, ScreenBody } from '../ui/Screen';

interface ErrorBoundaryProps {
  /** Shown above the error, so that a pushed screen keeps its way back. */
  header?: ReactNode;
  onCatch?: () => void;
  children: ReactNode;
}

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  // A failed query would throw its cached error again instead of refetching.
  function resetFailedQueries(): void {
    void queryClient.resetQueries({
      predicate: ({ state }) => state.status === 'error',
    });
  }
  return <RenderErrorBoundary {...props} onRetry={resetFailedQueries} />;
}

class RenderErrorBoundary extends Component<
  ErrorBoundaryProps & { onRetry: () => void },
  { error: Error | null }
> {
  override state = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override componentDidCatch(): void {
    this.props.onCatch?.();
  }

  override render(): ReactNode {
    const error: unknown = this.state.error;
    if (error === null) return this.props.children;
    return (
      <Screen>
        {this.props.header}
        <ScreenBody>
          <ErrorState
            title="This can’t be shown"
            error={error}
            onRetry={() => {
              this.props.onRetry();
              this.setState({ error: null });
            }}
          />
        </ScreenBody>
      </Screen>
    );
  }
}
