import type { ReactNode } from 'react';
import { useIsAfterFirstFrame } from '@/hooks/use-first-screen';

/** Keeps `children` out of the frame that ends a launch, while the launch screen still covers it. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useIsAfterFirstFrame() ? children : null;
}
