import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClassNames } from './class-names';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}
