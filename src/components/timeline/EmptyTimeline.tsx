import type { ReactNode } from 'react';
import { useStartMoment } from '@/hooks/moments/use-start-moment';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyTimeline(): ReactNode {
  const startMoment = useStartMoment();
  return (
    <EmptyState
      title="Add your first moment"
      message="Start anywhere. A year is enough, and we’ll put it in order."
    >
      <Button label="Write a moment" onPress={startMoment} />
    </EmptyState>
  );
}
