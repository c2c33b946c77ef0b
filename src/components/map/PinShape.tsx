import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useThemeColors } from '@/hooks/use-theme';

/** Its tip is at the middle of its bottom edge. */
export function PinShape({ width }: { width: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={width} height={width * 1.25} viewBox="0 0 32 40">
      <Path
        d="M16 39C12 32 2.5 24.5 2.5 15a13.5 13.5 0 0 1 27 0C29.5 24.5 20 32 16 39z"
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={15} r={4.8} fill={colors.card} />
    </Svg>
  );
}
