import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatDuration } from '@/domain/time-text';
import { resampleLevels } from '@/domain/recording/levels';
import { createSliderProps } from '../ui/slider-props';
import { Waveform } from './Waveform';

const BAR_PITCH = 6;
const ACCESSIBILITY_STEP_MS = 10_000;

interface SeekBarProps {
  waveform: number[];
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

/** A waveform that seeks where a tap or a drag ends. */
export function SeekBar({
  waveform,
  positionMs,
  durationMs,
  onSeek,
}: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const getProgress = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp(nativeEvent.locationX / width, 0, 1);
  return (
    <View
      {...createSliderProps(direction =>
        onSeek(
          clamp(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs),
        ),
      )}
      aria-label="Position in the recording"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={event => setDragProgress(getProgress(event))}
      onResponderTerminate={() => setDragProgress(null)}
      onResponderRelease={event => {
        setDragProgress(null);
        onSeek(getProgress(event) * durationMs);
      }}
      className="h-12 flex-1 justify-center overflow-hidden"
    >
      <Waveform
        values={resampleLevels(waveform, Math.floor(width / BAR_PITCH))}
        height={34}
        progress={dragProgress ?? positionMs / durationMs}
      />
    </View>
  );
}
