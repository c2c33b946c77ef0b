import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { mergeClassNames } from './class-names';

/** A tablet's content has margins, where a scrolling row would be cut off. */
const MAX_PHONE_SHORT_EDGE = 640;

/** A row of Chips, one of which is selected. It scrolls horizontally, or wraps on a tablet. */
export function ChipRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  const isWrapped = Math.min(width, height) > MAX_PHONE_SHORT_EDGE;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'flex-row gap-x-2 px-5 pb-1',
        isWrapped && 'flex-wrap',
      )}
    >
      {children}
    </View>
  );
  if (isWrapped) return chips;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  );
}
