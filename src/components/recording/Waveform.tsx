import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '../ui/class-names';

const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** One bar for each value, from 0 to 1. */
  values: number[];
  height: number;
  /** The fraction of the bars that is drawn in the primary color. */
  progress: number;
}

export function Waveform({
  values,
  height,
  progress,
}: WaveformProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none flex-row items-center justify-between"
      style={{ height }}
    >
      {values.map((value, index) => (
        <View
          key={index}
          className={mergeClassNames(
            'w-[3px] rounded-full',
            index < progress * values.length ? 'bg-primary' : 'bg-control',
          )}
          style={{ height: Math.max(MIN_BAR_HEIGHT, value * height) }}
        />
      ))}
    </View>
  );
}
