import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '@/hooks/use-theme';

/** A gradient from the accent color at the top. `children` are SVG elements drawn over it. */
export function AccentBackdrop({
  children,
}: {
  children?: ReactNode;
}): ReactNode {
  const { accent } = useThemeColors();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} />
            <Stop offset="0.65" stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}
