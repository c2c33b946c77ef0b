import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { getUserMessage } from '@/domain/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      title={title}
      message={getUserMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
