import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '@/domain/place';
import { useMapColors } from '@/hooks/map/use-map-colors';
import { useViewport } from '@/hooks/map/use-viewport';
import { PinShape } from './PinShape';
import { StillMapSurroundings } from './StillMapSurroundings';

const PIN_SIZE = { width: 32, height: 40 };

interface StillMapProps {
  coordinates: Coordinates;
  height: number;
}

/** A picture of a place's surroundings, with a pin. */
export function StillMap({ coordinates, height }: StillMapProps): ReactNode {
  const colors = useMapColors();
  const [viewport, handleLayout] = useViewport();
  return (
    <View
      testID="still-map"
      aria-hidden
      onLayout={handleLayout}
      className="pointer-events-none items-center justify-center overflow-hidden"
      style={{ height, backgroundColor: colors.water }}
    >
      {viewport && (
        <StillMapSurroundings
          coordinates={coordinates}
          viewport={viewport}
          pinSize={PIN_SIZE}
        />
      )}
      <View>
        <PinShape width={PIN_SIZE.width} />
      </View>
    </View>
  );
}
