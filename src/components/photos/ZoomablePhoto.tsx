import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitSize } from '@/domain/adjustment/adjustment-geometry';
import type { Size } from '@/domain/geometry';
import type { DeviceImage } from '@/domain/photo';
import { PhotoImage } from './PhotoImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  image: DeviceImage;
  /** Called for a horizontal swipe while the photo is not zoomed: 1 for next, -1 for previous. */
  onSwipe: (step: number) => void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to look around. */
export function ZoomablePhoto({
  image,
  onSwipe,
}: ZoomablePhotoProps): ReactNode {
  const [bounds, setBounds] = useState<Size>(useWindowDimensions());
  const { width, height } = bounds;
  const { width: fitWidth, height: fitHeight } = fitSize(image, bounds);
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });

  function constrainView(
    x: number,
    y: number,
    scale: number,
  ): { x: number; y: number; scale: number } {
    'worklet';
    const maxX = Math.max(0, (fitWidth * scale - width) / 2);
    const maxY = Math.max(0, (fitHeight * scale - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  /** Keeps the part of the photo at the given point where it is. */
  function zoomAround(
    pointX: number,
    pointY: number,
    newScale: number,
  ): { x: number; y: number; scale: number } {
    'worklet';
    const { x, y, scale } = view.get();
    const offsetX = pointX - width / 2;
    const offsetY = pointY - height / 2;
    const ratio = newScale / scale;
    return constrainView(
      offsetX - (offsetX - x) * ratio,
      offsetY - (offsetY - y) * ratio,
      newScale,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      view.set(
        zoomAround(
          focalX,
          focalY,
          clamp(view.get().scale * scaleChange, 1, MAX_SCALE),
        ),
      );
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, scale } = view.get();
      view.set(constrainView(x + changeX, y + changeY, scale));
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (
        !canceled &&
        view.get().scale === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      view.set(
        withTiming(
          zoomAround(x, y, view.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE),
        ),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage
            photo={image}
            size="full"
            fit="contain"
            className="flex-1"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
