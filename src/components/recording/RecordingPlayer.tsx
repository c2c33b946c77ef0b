import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { DeviceNarration } from '@/domain/narration';
import { formatDuration } from '@/domain/time-text';
import { useRecordingPlayback } from '@/hooks/recording/use-recording-playback';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SeekBar } from './SeekBar';

/** Renders nothing for a narration without a recording. */
export function RecordingPlayer({
  narration,
}: {
  narration: DeviceNarration;
}): ReactNode {
  const { id, recording, status } = narration;
  if (!recording) return null;
  if (status === 'local')
    return <PlayerControls narrationId={id} {...recording} />;

  const isDownloading = status === 'downloading';
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-secondary">
        <Icon
          icon={isDownloading ? CloudDownload : VolumeX}
          color="mutedForeground"
        />
      </View>
      <Text variant="secondary" className="flex-1">
        {isDownloading
          ? 'The recording is on its way to this phone.'
          : 'The recording isn’t on this phone.'}
      </Text>
      <Text variant="secondary">{formatDuration(recording.durationMs)}</Text>
    </View>
  );
}

interface PlayerControlsProps {
  narrationId: string;
  durationMs: number;
  waveform: number[];
}

function PlayerControls({
  narrationId,
  durationMs,
  waveform,
}: PlayerControlsProps): ReactNode {
  const playback = useRecordingPlayback(narrationId);
  const { isPlaying, positionMs, speed } = playback;
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={isPlaying ? 'Pause recording' : 'Play recording'}
        onPress={() => playback.togglePlayback()}
        className="h-12 w-12 items-center justify-center rounded-full bg-primary active:opacity-70"
      >
        <Icon icon={isPlaying ? Pause : Play} color="primaryForeground" />
      </Pressable>
      <SeekBar
        waveform={waveform}
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={playback.seekTo}
      />
      <Pressable
        role="button"
        aria-label={`Playback speed, ${speed}×`}
        onPress={() => playback.cycleSpeed()}
        className="min-h-12 min-w-12 items-center justify-center gap-0.5 active:opacity-60"
      >
        <Text
          testID="recording-time"
          variant="secondary"
          maxFontSizeMultiplier={1.4}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(positionMs || durationMs)}
        </Text>
        <View className="rounded-full bg-secondary px-2">
          <Text
            maxFontSizeMultiplier={1.4}
            className="font-sans-semibold text-[12px] leading-[20px]"
          >
            {speed}×
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
