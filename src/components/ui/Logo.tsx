import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO_RINGS, LOGO_SIZE } from '@/theme/logo';

export function Logo({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}
    >
      <LogoRings color={color} />
    </Svg>
  );
}

function LogoRings({ color }: { color: string }): ReactNode {
  return LOGO_RINGS.map(({ path, isFilled, strokeWidth }) => (
    <Path
      key={path}
      d={path}
      fill={isFilled ? color : 'none'}
      stroke={color}
      strokeWidth={strokeWidth}
    />
  ));
}
