import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A row of Chips, one of which is selected, that scrolls sideways. */
export function ChipRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row gap-2 px-5 pb-1"
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
