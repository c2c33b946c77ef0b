import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fromViewportPoint, panCamera, zoomCamera } from '@/domain/map/camera';
import type { Point } from '@/domain/geometry';
import type { WorldPoint } from '@/domain/map/projection';
import type { MapCamera } from './use-map-camera';

/** A fling pans as far as its velocity covers in this time. */
const FLING_DURATION_SECONDS = 0.15;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
/** A slow tap outlasts the default of 500 ms, and the map has no long press. */
const MAX_TAP_DURATION_MS = 3000;

interface MapGestures {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** For a draggable marker to block. */
  panGesture: PanGesture;
}

export function useMapGestures(
  { viewport, getCamera, jumpTo, animateTo, stepZoom }: MapCamera,
  onTap?: (point: WorldPoint) => void,
): MapGestures {
  const pinchFocus = useSharedValue({
    x: viewport.width / 2,
    y: viewport.height / 2,
  });

  // The map rests at a whole zoom, where its tiles are sharp.
  const settleCamera = (flingOffset: Point): void => {
    'worklet';
    const camera = getCamera();
    const snapped = zoomCamera(
      camera,
      Math.round(camera.zoom),
      pinchFocus.get(),
      viewport,
    );
    animateTo(panCamera(snapped, flingOffset));
  };

  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      jumpTo(panCamera(getCamera(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      settleCamera({
        x: velocityX * FLING_DURATION_SECONDS,
        y: velocityY * FLING_DURATION_SECONDS,
      });
    },
  });

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const camera = getCamera();
      const focus = { x: focalX, y: focalY };
      pinchFocus.set(focus);
      jumpTo(
        zoomCamera(
          camera,
          camera.zoom + Math.log2(scaleChange),
          focus,
          viewport,
        ),
      );
    },
    onDeactivate: () => {
      settleCamera({ x: 0, y: 0 });
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: 2 * MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      stepZoom(1, { x, y });
    },
  });

  const tapGesture = useTapGesture({
    enabled: onTap !== undefined,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      if (onTap)
        scheduleOnRN(onTap, fromViewportPoint({ x, y }, getCamera(), viewport));
    },
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(panGesture, pinchGesture),
    useExclusiveGestures(doubleTapGesture, tapGesture),
  );
  return { gesture, panGesture };
}
