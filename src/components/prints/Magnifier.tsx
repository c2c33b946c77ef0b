import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import type { Point, Size } from '@/domain/geometry';
import type { Quad } from '@/domain/pixels';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '../ui/class-names';
import { toPolygonPoints } from './picture-frame';
import { PictureImage } from './PictureImage';

const DIAMETER = 112;
const ZOOM = 3.5;

interface MagnifierProps {
  pictureId: string;
  /** Of the picture as the screen shows it. */
  size: Size;
  quad: Quad;
  corner: Point;
}

/** Shows what the finger covers, on the other side of the screen. */
export function Magnifier({
  pictureId,
  size,
  quad,
  corner,
}: MagnifierProps): ReactNode {
  const colors = useThemeColors();
  const [width, height] = [size.width * ZOOM, size.height * ZOOM];
  const center = DIAMETER / 2;
  const frame = {
    x: center - corner.x * width,
    y: center - corner.y * height,
    width,
    height,
  };
  return (
    <View
      aria-hidden
      testID="magnifier"
      className={mergeClassNames(
        'pointer-events-none absolute top-0 overflow-hidden rounded-full bg-background',
        corner.x < 0.5 ? 'right-4' : 'left-4',
      )}
    >
      <PictureImage pictureId={pictureId} frame={frame} />
      <View>
        <Svg width={DIAMETER} height={DIAMETER} fill="none">
          <Polygon
            points={toPolygonPoints(quad, frame)}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
          <Circle
            cx={center}
            cy={center}
            r={center}
            stroke={colors.overlayForeground}
            strokeWidth={6}
          />
        </Svg>
      </View>
    </View>
  );
}
