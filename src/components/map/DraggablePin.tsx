import { useEffect, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { offsetWorldPoint } from '@/domain/map/camera';
import { toWorldPoint, type WorldPoint } from '@/domain/map/projection';
import type { Coordinates } from '@/domain/place';
import type { MapContext } from './InteractiveMap';
import { MapMarker } from './MapMarker';
import { PinShape } from './PinShape';

export const PIN_SIZE = { width: 40, height: 50 };
const TOUCH_TARGET = { width: 64, height: 64 };

/** For screen readers, which can neither drag nor tap a point. Offsets are in points. */
const MOVE_ACTIONS = [
  { name: 'moveNorth', label: 'Move north', x: 0, y: -24 },
  { name: 'moveSouth', label: 'Move south', x: 0, y: 24 },
  { name: 'moveEast', label: 'Move east', x: 24, y: 0 },
  { name: 'moveWest', label: 'Move west', x: -24, y: 0 },
];

interface DraggablePinProps {
  map: MapContext;
  coordinates: Coordinates;
  onMove: (point: WorldPoint) => void;
}

export function DraggablePin({
  map,
  coordinates,
  onMove,
}: DraggablePinProps): ReactNode {
  const { camera, panGesture, tileRange } = map;
  const position = useSharedValue(toWorldPoint(coordinates));
  useEffect(
    () => position.set(toWorldPoint(coordinates)),
    [position, coordinates],
  );

  const dragStart = useSharedValue({
    pin: toWorldPoint(coordinates),
    finger: { x: 0, y: 0 },
  });
  const dragGesture = usePanGesture({
    minDistance: 2,
    maxPointers: 1,
    block: panGesture,
    // Translation starts only at activation, which would leave the pin behind the finger.
    onBegin: ({ absoluteX, absoluteY }) => {
      dragStart.set({
        pin: position.get(),
        finger: { x: absoluteX, y: absoluteY },
      });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const { pin, finger } = dragStart.get();
      const offset = { x: absoluteX - finger.x, y: absoluteY - finger.y };
      position.set(offsetWorldPoint(pin, offset, camera.get().zoom));
    },
    onDeactivate: () => {
      scheduleOnRN(onMove, position.get());
    },
  });

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (action)
      onMove(
        offsetWorldPoint(toWorldPoint(coordinates), action, tileRange.zoom),
      );
  }

  return (
    <MapMarker map={map} position={position} size={TOUCH_TARGET}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="img"
          aria-label="Pin"
          accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={handleAction}
          className="flex-1 items-center justify-end"
        >
          <PinShape width={PIN_SIZE.width} />
        </View>
      </GestureDetector>
    </MapMarker>
  );
}
