import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Edge } from '@/domain/family/tree-camera';
import { useThemeColors } from '@/hooks/use-theme';

/** The edge arrow is drawn on the opaque part, so no name shows behind it. */
const OPAQUE_FRACTION = 0.55;

const FADES = {
  left: {
    className: 'absolute inset-y-0 left-0 w-8',
    direction: { x1: 0, y1: 0, x2: 1, y2: 0 },
  },
  right: {
    className: 'absolute inset-y-0 right-0 w-8',
    direction: { x1: 1, y1: 0, x2: 0, y2: 0 },
  },
  top: {
    className: 'absolute inset-x-0 top-0 h-8',
    direction: { x1: 0, y1: 0, x2: 0, y2: 1 },
  },
  bottom: {
    className: 'absolute inset-x-0 bottom-0 h-8',
    direction: { x1: 0, y1: 1, x2: 0, y2: 0 },
  },
};

/** Fades the tree into the background where it runs off an edge. */
export function EdgeFade({ edge }: { edge: Edge }): ReactNode {
  const gradientId = useId();
  const { background } = useThemeColors();
  const { className, direction } = FADES[edge];
  return (
    <View pointerEvents="none" className={className}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...direction}>
            <Stop
              offset={OPAQUE_FRACTION}
              stopColor={background}
              stopOpacity={1}
            />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
