import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '@/hooks/use-theme';

/** Darkens the top of a photo, so that the light status bar can be read. */
export function TopScrim(): ReactNode {
  const gradientId = useId();
  const { overlay } = useThemeColors();
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0 h-28">
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={overlay} stopOpacity={0.45} />
            <Stop offset="1" stopColor={overlay} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
