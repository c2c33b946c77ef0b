import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCategoryColor } from '@/hooks/use-theme';

/** `color` is the category's stored color; leave it out for no category. */
export function CategoryDot({ color }: { color?: string }): ReactNode {
  const backgroundColor = useCategoryColor(color);
  return (
    <View
      className="h-[9px] w-[9px] rounded-full"
      style={{ backgroundColor }}
    />
  );
}
