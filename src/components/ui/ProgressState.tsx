import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** The body of a screen during long work. */
export function ProgressState({
  title,
  message,
  progress,
  onCancel,
}: ProgressStateProps): ReactNode {
  return (
    <EmptyState title={title} message={message}>
      <ProgressBar label={title} progress={progress} />
      <Button
        label="Cancel"
        variant="secondary"
        onPress={onCancel}
        className="mt-4"
      />
    </EmptyState>
  );
}
