import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { toViewportPoint, type Camera } from '@/domain/map/camera';
import type { Size } from '@/domain/geometry';
import type { PlacedLabel } from '@/domain/map/labels';
import { TILE_SIZE } from '@/domain/map/projection';
import { getTileCorner, type Tile } from '@/domain/map/tiles';
import { useMapColors } from '@/hooks/map/use-map-colors';
import { MapLabels } from './MapLabels';
import { TileShapes } from './TileShapes';

/** Tiles overlap by a point, which hides the seams while they are scaled. */
const DRAWN_SIZE = TILE_SIZE + 1;

const PIXEL_RATIO = PixelRatio.get();

interface MapTileProps {
  tile: Tile;
  labels: PlacedLabel[];
  camera: DerivedValue<Camera>;
  viewport: Size;
}

/** One small SVG, drawn once. A gesture changes only its transform, on the UI thread. */
export const MapTile = memo(function MapTile({
  tile,
  labels,
  camera,
  viewport,
}: MapTileProps): ReactNode {
  const colors = useMapColors();
  const { address } = tile;
  const style = useAnimatedStyle(() => {
    const { x, y } = toViewportPoint(
      getTileCorner(address),
      camera.get(),
      viewport,
    );
    return {
      transform: [
        { translateX: Math.round(x * PIXEL_RATIO) / PIXEL_RATIO },
        { translateY: Math.round(y * PIXEL_RATIO) / PIXEL_RATIO },
        { scale: 2 ** (camera.get().zoom - address.zoom) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.tile, style]}>
      <Svg width={DRAWN_SIZE} height={DRAWN_SIZE}>
        <Rect width={DRAWN_SIZE} height={DRAWN_SIZE} fill={colors.water} />
        <TileShapes tile={tile} />
        <MapLabels labels={labels} />
      </Svg>
    </Animated.View>
  );
}, arePropsEqual);

/** `labels` is a new array on every render of the map. */
function arePropsEqual(previous: MapTileProps, next: MapTileProps): boolean {
  return (
    previous.tile === next.tile &&
    previous.camera === next.camera &&
    previous.viewport === next.viewport &&
    isEqual(previous.labels, next.labels)
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
