import { Component, type ReactNode } from 'react';
import { ErrorState } from '../ui/ErrorState';
import { Screen, ScreenBody } from '../ui/Screen';

interface ErrorBoundaryProps {
  /** Shown above the error, so that a pushed screen keeps its way back. */
  header?: ReactNode;
  onCatch?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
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
            onRetry={() => this.setState({ error: null })}
          />
        </ScreenBody>
      </Screen>
    );
  }
}
