import { useDeferredValue, type ReactNode } from 'react';
import {
  IsAfterFirstFrameContext,
  useIsFirstScreenLoading,
} from '@/hooks/use-first-screen';

/**
 * Mounts `children` once the first screen's data is cached. The timeline then renders
 * once, without skeletons, and no background task is ahead of it in the database's queue.
 */
export function FirstScreenGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isLoaded = !useIsFirstScreenLoading();
  // React renders the deferred value after it has shown the frame that `isLoaded` causes.
  const isAfterFirstFrame = useDeferredValue(isLoaded);
  return (
    <IsAfterFirstFrameContext value={isAfterFirstFrame}>
      {isLoaded && children}
    </IsAfterFirstFrameContext>
  );
}
