import { range } from 'es-toolkit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MAX_STRAIGHTEN_DEGREES,
  STRAIGHTEN_STEP_DEGREES,
} from '@/domain/adjustment/edit-adjustment';
import { useDrag } from '@/hooks/use-drag';
import { mergeClassNames } from '../ui/class-names';
import { IconButton } from '../ui/IconButton';
import { createSliderProps } from '../ui/slider-props';
import { Text } from '../ui/Text';

const POINTS_PER_DEGREE = 10;
const TICK_DEGREES = range(-MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES + 1);

interface StraightenDialProps {
  /** Clockwise. */
  degrees: number;
  onChange: (degrees: number) => void;
}

/** A scale that slides under a fixed mark, with a button for each direction. */
export function StraightenDial({
  degrees,
  onChange,
}: StraightenDialProps): ReactNode {
  const stepDegrees = (direction: number): void =>
    onChange(degrees + direction * STRAIGHTEN_STEP_DEGREES);
  const dragProps = useDrag(degrees, ({ x }, startDegrees) =>
    onChange(startDegrees - x / POINTS_PER_DEGREE),
  );
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={RotateCcw}
        label="Tilt left"
        onPress={() => stepDegrees(-1)}
      />
      <View
        {...createSliderProps(stepDegrees)}
        aria-label="Tilt"
        aria-valuemin={-MAX_STRAIGHTEN_DEGREES}
        aria-valuemax={MAX_STRAIGHTEN_DEGREES}
        aria-valuenow={Math.round(degrees)}
        aria-valuetext={`${degrees} degrees`}
        {...dragProps}
        className="flex-1 select-none items-center gap-1 overflow-hidden"
      >
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          className="font-sans-semibold text-primary"
        >
          {degrees.toFixed(1)}°
        </Text>
        <View className="h-7 w-0.5 justify-center">
          {TICK_DEGREES.map(tick => (
            <View
              key={tick}
              className={mergeClassNames(
                'absolute w-0.5 rounded-full',
                tick % 5 === 0 ? 'h-4 bg-foreground' : 'h-2.5 bg-control',
              )}
              style={{ left: (tick - degrees) * POINTS_PER_DEGREE }}
            />
          ))}
          <View className="h-full rounded-full bg-primary" />
        </View>
      </View>
      <IconButton
        icon={RotateCw}
        label="Tilt right"
        onPress={() => stepDegrees(1)}
      />
    </View>
  );
}
