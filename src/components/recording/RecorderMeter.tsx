import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RECORDING_WARNING_MS } from '@/domain/recording/duration';
import { formatDuration } from '@/domain/time-text';
import { toMeterValue } from '@/domain/recording/levels';
import type { Recorder } from '@/hooks/recording/use-recorder';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';
import { Waveform } from './Waveform';

/** The elapsed time and the live waveform. */
export function RecorderMeter({ recorder }: { recorder: Recorder }): ReactNode {
  const { phase, elapsedMs, levels } = useStore(recorder.store);
  const isShortWindow = useIsShortWindow();
  const isRecording = phase === 'recording';
  const stoppedLabel = phase === 'paused' ? 'Paused' : 'Saving…';
  const isNearLimit = elapsedMs >= RECORDING_WARNING_MS;
  return (
    <View className="w-full max-w-[340px] gap-2 self-center">
      <View className="flex-row items-center justify-center gap-2">
        {isRecording && (
          <View className="h-2.5 w-2.5 rounded-full bg-destructive" />
        )}
        <Text
          aria-live="polite"
          className={mergeClassNames(
            'font-sans-semibold',
            isRecording ? 'text-destructive' : 'text-muted-foreground',
          )}
        >
          {isRecording ? 'Recording' : stoppedLabel}
        </Text>
      </View>
      <Text
        role="timer"
        maxFontSizeMultiplier={1.3}
        className="text-center font-serif-semibold text-[52px] leading-[62px]"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatDuration(elapsedMs)}
      </Text>
      <Waveform
        values={levels.map(toMeterValue)}
        height={isShortWindow ? 40 : 76}
        progress={isRecording ? 1 : 0}
      />
      <Text
        aria-live="polite"
        variant="secondary"
        className={mergeClassNames(
          'text-center',
          isNearLimit && 'font-sans-semibold text-destructive',
        )}
      >
        {isNearLimit
          ? 'Less than a minute left. It will be saved, and you can go on in another recording.'
          : 'Saved on this phone as you speak'}
      </Text>
    </View>
  );
}
