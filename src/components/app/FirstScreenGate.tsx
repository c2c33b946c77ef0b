import type { ReactNode } from 'react';
import { useIsFirstScreenLoading } from '@/hooks/use-first-screen';

/**
 * Mounts `children` once the first screen's data is cached. The timeline then renders
 * once, without skeletons, and no background task is ahead of it in the database's queue.
 */
export function FirstScreenGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useIsFirstScreenLoading() ? null : children;
}
