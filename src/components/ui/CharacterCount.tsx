import type { ReactNode } from 'react';
import { formatNumber } from '@/domain/text';
import { mergeClassNames } from './class-names';
import { Text } from './Text';

export function CharacterCount({
  count,
  maxCount,
}: {
  count: number;
  maxCount: number;
}): ReactNode {
  return (
    <Text
      variant="secondary"
      className={mergeClassNames(
        'text-right',
        count > maxCount && 'text-destructive',
      )}
    >
      {formatNumber(count)} / {formatNumber(maxCount)}
    </Text>
  );
}
