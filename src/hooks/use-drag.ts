import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from '@/domain/geometry';

/**
 * Returns the props that make a View draggable. `onDrag` receives the distance from where the
 * drag began, and what `value` was then. A Pressable inside the View still receives a tap.
 */
export function useDrag<Value>(
  value: Value,
  onDrag: (offset: Point, startValue: Value) => void,
): ViewProps {
  const startRef = useRef<{ pageX: number; pageY: number; value: Value }>(null);

  function handleTouchMove({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void {
    const start = startRef.current;
    if (!start) return;
    onDrag({ x: pageX - start.pageX, y: pageY - start.pageY }, start.value);
  }

  return {
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      startRef.current = { pageX, pageY, value };
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: handleTouchMove,
    // The last move can be coalesced into the release.
    onResponderRelease: handleTouchMove,
  };
}
