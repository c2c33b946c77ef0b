import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { getNearestCopy, toViewportPoint } from '@/domain/map/camera';
import type { Size } from '@/domain/geometry';
import type { WorldPoint } from '@/domain/map/projection';
import type { MapCamera } from '@/hooks/map/use-map-camera';

interface MapMarkerProps {
  map: MapCamera;
  position: DerivedValue<WorldPoint>;
  size: Size;
  children: ReactNode;
}

/** Keeps the middle of its bottom edge on `position`, at the same size at every zoom. */
export function MapMarker({
  map,
  position,
  size,
  children,
}: MapMarkerProps): ReactNode {
  const { camera, viewport } = map;
  const style = useAnimatedStyle(() => {
    const point = getNearestCopy(position.get(), camera.get());
    const { x, y } = toViewportPoint(point, camera.get(), viewport);
    return {
      transform: [
        { translateX: x - size.width / 2 },
        { translateY: y - size.height },
      ],
    };
  });
  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, top: 0 }, size, style]}
    >
      {children}
    </Animated.View>
  );
}
