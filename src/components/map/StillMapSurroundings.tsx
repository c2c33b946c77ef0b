import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { panCamera, toViewportPoint } from '@/domain/map/camera';
import { getTileKey } from '@/domain/map/data-format';
import type { Size } from '@/domain/geometry';
import { TILE_SIZE, toWorldPoint } from '@/domain/map/projection';
import { layOutStillLabels } from '@/domain/map/still-labels';
import { getTileCorner, getTileRange } from '@/domain/map/tiles';
import type { Coordinates } from '@/domain/place';
import { useMapTextScale } from '@/hooks/map/use-map-text-scale';
import { useNearbyTowns } from '@/hooks/map/use-nearby-towns';
import { useTiles } from '@/hooks/map/use-tiles';
import { MapLabels } from './MapLabels';
import { TileShapes } from './TileShapes';

/** Wide enough to show a well-known town or two in a small frame. */
const ZOOM = 7;

/** A neighbor's name right below the pin would read as the name of the place. */
const TIP_CLEARANCE = 4;

interface StillMapSurroundingsProps {
  coordinates: Coordinates;
  viewport: Size;
  pinSize: Size;
}

/** The tiles and town names behind a pin in the middle of `viewport`. */
export function StillMapSurroundings({
  coordinates,
  viewport,
  pinSize,
}: StillMapSurroundingsProps): ReactNode {
  // The pin is centered, so the place is at its tip, half its height lower.
  const camera = panCamera(
    { ...toWorldPoint(coordinates), zoom: ZOOM },
    { x: 0, y: pinSize.height / 2 },
  );
  const pinRectangle = {
    width: pinSize.width,
    height: pinSize.height + TIP_CLEARANCE,
    x: (viewport.width - pinSize.width) / 2,
    y: (viewport.height - pinSize.height) / 2,
  };
  const towns = useNearbyTowns(coordinates);
  const textScale = useMapTextScale();
  // An unreadable map must not take the moment around it off the screen.
  const tiles = useTiles(getTileRange(camera, viewport, 0), {
    throwOnError: false,
  });

  return (
    <>
      {tiles.map(tile => {
        const { x, y } = toViewportPoint(
          getTileCorner(tile.address),
          camera,
          viewport,
        );
        return (
          <View
            key={getTileKey(tile.address)}
            className="absolute"
            style={{ left: Math.round(x), top: Math.round(y) }}
          >
            <Svg width={TILE_SIZE + 1} height={TILE_SIZE + 1}>
              <TileShapes tile={tile} />
            </Svg>
          </View>
        );
      })}
      <Svg {...viewport} style={StyleSheet.absoluteFill}>
        <MapLabels
          labels={layOutStillLabels(
            towns,
            camera,
            viewport,
            pinRectangle,
            textScale,
          )}
        />
      </Svg>
    </>
  );
}
