import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { Camera } from '@/domain/map/camera';
import { getTileKey } from '@/domain/map/data-format';
import type { Size } from '@/domain/geometry';
import { listUncoveredLabels, type Marker } from '@/domain/map/marker-labels';
import type { WorldPoint } from '@/domain/map/projection';
import { isInTileRange } from '@/domain/map/tiles';
import { useMapCamera, type MapCamera } from '@/hooks/map/use-map-camera';
import { useMapColors } from '@/hooks/map/use-map-colors';
import { useMapGestures } from '@/hooks/map/use-map-gestures';
import { useTiles } from '@/hooks/map/use-tiles';
import { useViewport } from '@/hooks/map/use-viewport';
import { MapControls, type MapHome } from './MapControls';
import { MapTile } from './MapTile';

export type MapContext = MapCamera & { panGesture: PanGesture };

interface InteractiveMapProps<Item extends Marker> {
  /** Where the map opens, and where its third button leads back to. */
  home: MapHome;
  onTap?: (point: WorldPoint) => void;
  /** It runs again only when `zoom` or its own identity changes. */
  listMarkers: (zoom: number) => Item[];
  /** The drawn size of a marker, under which no name is shown. */
  markerSize: Size;
  renderMarkers: (map: MapContext, visibleMarkers: Item[]) => ReactNode;
  /** Floats above the map, outside its gestures. */
  renderPanel: (getCamera: () => Camera) => ReactNode;
}

/** A map that fills its parent, and pans and zooms. */
export function InteractiveMap<Item extends Marker>(
  props: InteractiveMapProps<Item>,
): ReactNode {
  const colors = useMapColors();
  const [viewport, handleLayout] = useViewport();
  return (
    <View
      testID="map"
      onLayout={handleLayout}
      className="flex-1 overflow-hidden border-t border-border"
      style={{ backgroundColor: colors.water }}
    >
      {viewport && <MapContent {...props} viewport={viewport} />}
    </View>
  );
}

function MapContent<Item extends Marker>({
  home,
  onTap,
  listMarkers,
  markerSize,
  renderMarkers,
  renderPanel,
  viewport,
}: InteractiveMapProps<Item> & { viewport: Size }): ReactNode {
  const map = useMapCamera(() => home.getCamera(viewport), viewport);
  const { gesture, panGesture } = useMapGestures(map, onTap);
  const tiles = useTiles(map.tileRange, { throwOnError: true });
  const { zoom } = map.tileRange;
  const markers = useMemo(() => listMarkers(zoom), [listMarkers, zoom]);
  const visibleMarkers = markers.filter(({ anchor }) =>
    isInTileRange(anchor, map.tileRange),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View aria-hidden className="pointer-events-none absolute inset-0">
            {tiles.map(tile => (
              <MapTile
                key={getTileKey(tile.address)}
                tile={tile}
                labels={listUncoveredLabels(tile, visibleMarkers, markerSize)}
                camera={map.camera}
                viewport={viewport}
              />
            ))}
          </View>
          {renderMarkers({ ...map, panGesture }, visibleMarkers)}
        </View>
      </GestureDetector>
      <MapControls map={map} home={home} />
      {renderPanel(map.getCamera)}
    </>
  );
}
