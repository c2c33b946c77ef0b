import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { CoverStyle } from '@/domain/cover-style';
import { COVER_THEMES } from '@/theme/cover-styles';

/** Fills its parent with the style's gradient. */
export function CoverBackground({
  coverStyle,
}: {
  coverStyle: CoverStyle;
}): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <CoverGradient coverStyle={coverStyle} />
    </Svg>
  );
}

/** The gradient alone, for use inside another Svg. */
export function CoverGradient({
  coverStyle,
}: {
  coverStyle: CoverStyle;
}): ReactNode {
  const gradientId = useId();
  const theme = COVER_THEMES[coverStyle];
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="42%" r="75%">
          <Stop offset="0" stopColor={theme.gradientCenterColor} />
          <Stop offset="1" stopColor={theme.gradientEdgeColor} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}
