import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';

/** Stands for a pushed screen whose code or data is loading, and keeps its way back. */
export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="" />
      <Skeleton className="mx-5 mt-2 h-72" />
    </Screen>
  );
}
