import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';

/** One row's share of a card, as a virtualized list has no view around a group. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="px-5">
      <View
        className={mergeClassNames(
          'overflow-hidden border-x border-border bg-card',
          isFirst && 'rounded-t-card border-t',
          isLast && 'rounded-b-card border-b',
        )}
      >
        <View className={isFirst ? '-mt-px' : 'mt-0'}>{children}</View>
      </View>
    </View>
  );
}
