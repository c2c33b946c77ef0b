import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface MapScreenLayoutProps {
  header: ReactNode;
  children: ReactNode;
}

/** Like `Screen`, but its content takes the full width of a tablet. */
export function MapScreenLayout({
  header,
  children,
}: MapScreenLayoutProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {header}
      </View>
      {children}
    </View>
  );
}
