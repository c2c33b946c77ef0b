import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';

/** Returns a view's size once it is laid out, and the `onLayout` handler that measures it. */
export function useViewport(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [viewport, setViewport] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return [viewport, handleLayout];
}
