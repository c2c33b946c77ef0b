import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/domain/geometry';
import {
  getVisibleBox,
  isScaleReadable,
  listOverflowEdges,
  MAX_SCALE,
  MIN_SCALE,
  type Box,
  type Camera,
  type Edge,
} from '@/domain/family/tree-camera';

/** How far beyond the viewport, in screen points, the tree is mounted. */
export const MOUNT_MARGIN = 240;
/** The zoom ratio at which the connectors are drawn again at the new resolution. */
const REDRAW_SCALE_RATIO = 1.15;
/** A longer move skips its start, which would mount every node on the way. */
const MAX_ANIMATED_DISTANCE = 700;

export const TREE_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };

/** The camera lives on the UI thread. These are its shared values. */
export type CameraValues = Record<keyof Camera, SharedValue<number>>;

export function readCamera({ x, y, scale }: CameraValues): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

export function animateCamera(values: CameraValues, target: Camera): void {
  for (const axis of ['x', 'y'] as const) {
    const end = target[axis];
    values[axis].set(
      clamp(
        values[axis].get(),
        end - MAX_ANIMATED_DISTANCE,
        end + MAX_ANIMATED_DISTANCE,
      ),
    );
    values[axis].set(withTiming(end, TREE_TIMING));
  }
  values.scale.set(withTiming(target.scale, TREE_TIMING));
}

export function useCameraValues(initial: Camera): CameraValues {
  return {
    x: useSharedValue(initial.x),
    y: useSharedValue(initial.y),
    scale: useSharedValue(initial.scale),
  };
}

/** The transform for a view of the viewport's size that holds the tree. */
export function useCameraStyle(
  { x, y, scale }: CameraValues,
  viewport: Size,
): ReturnType<typeof useAnimatedStyle> {
  return useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: viewport.width / 2 - x.get() },
      { translateY: viewport.height / 2 - y.get() },
    ],
  }));
}

/** Pinch and pan. The middle of the viewport never leaves `bounds`. */
export function useCameraGesture(
  { x, y, scale }: CameraValues,
  bounds: Box,
  viewport: Size,
): {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** True from the start of a drag to the end of its momentum. */
  isPanning: SharedValue<boolean>;
} {
  const isPanning = useSharedValue(false);
  function moveBy(changeX: number, changeY: number): void {
    'worklet';

    x.set(clamp(x.get() + changeX, bounds.left, bounds.right));
    y.set(clamp(y.get() + changeY, bounds.top, bounds.bottom));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      const newScale = clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE);
      // Keeps the point between the fingers where it is.
      const factor = 1 / scale.get() - 1 / newScale;
      moveBy(
        (focalX - viewport.width / 2) * factor,
        (focalY - viewport.height / 2) * factor,
      );
      scale.set(newScale);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onBegin: () => {
      if (!isPanning.get()) return;
      // Not forEach: React Compiler would move its callback out of the worklet.
      cancelAnimation(x);
      cancelAnimation(y);
    },
    onUpdate: ({ changeX, changeY }) => {
      moveBy(-changeX / scale.get(), -changeY / scale.get());
      isPanning.set(true);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { left, right, top, bottom } = bounds;
      // The faster axis is the last to stop.
      const isFasterAlongX = Math.abs(velocityX) > Math.abs(velocityY);
      x.set(
        withDecay(
          { velocity: -velocityX / scale.get(), clamp: [left, right] },
          () => {
            if (isFasterAlongX) isPanning.set(false);
          },
        ),
      );
      y.set(
        withDecay(
          { velocity: -velocityY / scale.get(), clamp: [top, bottom] },
          () => {
            if (!isFasterAlongX) isPanning.set(false);
          },
        ),
      );
    },
  });
  return { gesture: useSimultaneousGestures(pinch, pan), isPanning };
}

/** Follows the camera in steps, so that React renders only when the margin runs low or the zoom changes. */
export function useMountedCamera(
  values: CameraValues,
  initial: Camera,
  viewport: Size,
): Camera {
  const [mountedCamera, setMountedCamera] = useState(initial);
  const lastSent = useSharedValue(initial);
  useAnimatedReaction(
    () => readCamera(values),
    camera => {
      const last = lastSent.get();
      const ratio = Math.max(
        camera.scale / last.scale,
        last.scale / camera.scale,
      );
      const uncoveredEdges = listOverflowEdges(
        getVisibleBox(camera, viewport, MOUNT_MARGIN / 2),
        getVisibleBox(last, viewport, MOUNT_MARGIN),
      );
      const isScaleSimilar =
        ratio < REDRAW_SCALE_RATIO &&
        isScaleReadable(camera.scale) === isScaleReadable(last.scale);
      if (uncoveredEdges.length === 0 && isScaleSimilar) return;
      lastSent.set(camera);
      scheduleOnRN(setMountedCamera, camera);
    },
  );
  return mountedCamera;
}

/** Lists the edges of the viewport beyond which more of the tree lies. */
export function useOverflowEdges(
  values: CameraValues,
  bounds: Box,
  viewport: Size,
): Edge[] {
  const [edges, setEdges] = useState<Edge[]>([]);
  useAnimatedReaction(
    // A node's box is a little wider than what it shows.
    () =>
      listOverflowEdges(
        bounds,
        getVisibleBox(readCamera(values), viewport, 12),
      ),
    (current, previous) => {
      if (current.join() !== previous?.join()) scheduleOnRN(setEdges, current);
    },
  );
  return edges;
}
