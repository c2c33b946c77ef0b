import { useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampCamera,
  clampZoom,
  getNearestCopy,
  interpolateCamera,
  zoomCamera,
  type Camera,
} from '@/domain/map/camera';
import type { Point, Size } from '@/domain/geometry';
import { getTileRange, type TileRange } from '@/domain/map/tiles';

/** Tiles this many points outside the viewport are drawn before a pan reaches them. */
const PRELOAD_MARGIN = 128;

const TRANSITION = { duration: 450, easing: Easing.out(Easing.cubic) };

/** Its functions are worklets, to be called on the UI thread. */
export interface MapCamera {
  viewport: Size;
  camera: DerivedValue<Camera>;
  /** Changes only when a tile enters or leaves, so React does not render each frame. */
  tileRange: TileRange;
  /** Unlike `camera`, it includes a move made earlier in the same frame. */
  getCamera: () => Camera;
  jumpTo: (camera: Camera) => void;
  animateTo: (camera: Camera) => void;
  /** Steps from where the running animation ends, so that quick taps add up. */
  stepZoom: (step: number, focus: Point) => void;
}

export function useMapCamera(
  getInitialCamera: () => Camera,
  viewport: Size,
): MapCamera {
  const [start] = useState(() => clampCamera(getInitialCamera(), viewport));
  const transition = useSharedValue({ from: start, to: start });
  const progress = useSharedValue(1);
  const camera = useDerivedValue(() => {
    const { from, to } = transition.get();
    return interpolateCamera(from, to, progress.get());
  });

  const [tileRange, setTileRange] = useState(() =>
    getTileRange(start, viewport, PRELOAD_MARGIN),
  );
  useAnimatedReaction(
    () => getTileRange(camera.get(), viewport, PRELOAD_MARGIN),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous))
        scheduleOnRN(setTileRange, current);
    },
  );

  const getCamera = (): Camera => {
    'worklet';
    const { from, to } = transition.get();
    return interpolateCamera(from, to, progress.get());
  };

  const jumpTo = (target: Camera): void => {
    'worklet';
    const to = clampCamera(target, viewport);
    transition.set({ from: to, to });
    progress.set(1);
  };

  const animateTo = (target: Camera): void => {
    'worklet';
    const from = getCamera();
    const to = {
      ...getNearestCopy(target, from),
      zoom: clampZoom(target.zoom),
    };
    transition.set({ from, to: clampCamera(to, viewport) });
    progress.set(0);
    progress.set(withTiming(1, TRANSITION));
  };

  const stepZoom = (step: number, focus: Point): void => {
    'worklet';
    const { to } = transition.get();
    animateTo(zoomCamera(to, Math.round(to.zoom) + step, focus, viewport));
  };

  return {
    viewport,
    camera,
    tileRange,
    getCamera,
    jumpTo,
    animateTo,
    stepZoom,
  };
}
