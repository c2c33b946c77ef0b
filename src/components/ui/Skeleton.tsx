import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';

/** A block that stands for content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      className={mergeClassNames('rounded-card bg-secondary', className)}
    />
  );
}
