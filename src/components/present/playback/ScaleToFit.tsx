import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Takes the height of `children`, and scales them down when its column has less. */
export function ScaleToFit({ children }: { children: ReactNode }): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const [availableHeight, setAvailableHeight] = useState(0);
  const overflows = availableHeight > 0 && availableHeight < contentHeight;
  return (
    <View
      className="shrink"
      style={{ height: contentHeight }}
      onLayout={({ nativeEvent }) =>
        setAvailableHeight(nativeEvent.layout.height)
      }
    >
      {/* Yoga measures an absolute view without a height limit, so no line is dropped. */}
      <View
        className="absolute inset-x-0 top-0"
        style={{
          transformOrigin: 'top',
          transform: [
            { scale: overflows ? availableHeight / contentHeight : 1 },
          ],
        }}
        onLayout={({ nativeEvent }) =>
          setContentHeight(nativeEvent.layout.height)
        }
      >
        {children}
      </View>
    </View>
  );
}
