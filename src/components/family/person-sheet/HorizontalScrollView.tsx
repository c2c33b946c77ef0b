import type { ReactNode } from 'react';
// Unlike React Native's own, this ScrollView scrolls horizontally inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

/** A row in a Sheet or a ScreenBody that runs out to its edges. */
export function HorizontalScrollView({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -20 }}
      contentContainerStyle={{ gap: 10, paddingHorizontal: 20 }}
    >
      {children}
    </ScrollView>
  );
}
