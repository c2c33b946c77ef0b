import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { Tile } from '@/domain/map/tiles';
import { useMapColors } from '@/hooks/map/use-map-colors';

/** Rivers and state borders are accurate to about 4 km, which would mislead closer in. */
const MAX_COARSE_LINE_ZOOM = 9;

export function TileShapes({ tile }: { tile: Tile }): ReactNode {
  const colors = useMapColors();
  const { address, pathOrigin, pathScale } = tile;
  const { land, rivers, lakes, states, borders } = tile.shapes;
  const hasCoarseLines = address.zoom <= MAX_COARSE_LINE_ZOOM;
  const lineWidth = Math.min(1, 0.4 + address.zoom / 10) / pathScale;

  return (
    <G
      transform={`translate(${pathOrigin.x} ${pathOrigin.y}) scale(${pathScale})`}
      fill="none"
      strokeWidth={lineWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {/* The fill covers the stroke where land is cut in two at the antimeridian. */}
      {land ? (
        <Path d={land} stroke={colors.coast} strokeWidth={2 * lineWidth} />
      ) : null}
      {land ? <Path d={land} fill={colors.land} /> : null}
      {rivers && hasCoarseLines ? (
        <Path d={rivers} stroke={colors.river} strokeWidth={1.4 * lineWidth} />
      ) : null}
      {lakes ? (
        <Path d={lakes} fill={colors.water} stroke={colors.coast} />
      ) : null}
      {states && hasCoarseLines ? (
        <Path d={states} stroke={colors.stateBorder} />
      ) : null}
      {borders ? (
        <Path
          d={borders}
          stroke={colors.border}
          strokeWidth={1.2 * lineWidth}
        />
      ) : null}
    </G>
  );
}
