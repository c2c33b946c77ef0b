import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import type { Recorder } from '@/hooks/recording/use-recorder';
import { useOpenMicrophoneSettings } from '@/hooks/recording/use-open-microphone-settings';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function MicrophoneDenied({
  recorder,
}: {
  recorder: Recorder;
}): ReactNode {
  const openSettings = useOpenMicrophoneSettings();
  return (
    <EmptyState
      icon={MicOff}
      title="Heartwood can’t hear you yet"
      message="Allow the microphone in your phone’s Settings, then come back. It is only on while you record."
    >
      <Button label="Open Settings" onPress={openSettings} />
      <Button label="Try again" variant="secondary" onPress={recorder.start} />
      {recorder.hasAudio && (
        <Button
          label="Keep what I’ve said so far"
          variant="text"
          onPress={recorder.finish}
        />
      )}
    </EmptyState>
  );
}

export function SilentRecording({
  recorder,
}: {
  recorder: Recorder;
}): ReactNode {
  return (
    <EmptyState
      icon={VolumeX}
      title="We couldn’t hear anything"
      message="This recording seems to hold only silence. Check that nothing covers the microphone, and hold the phone a little closer."
    >
      <Button label="Record it again" onPress={recorder.discard} />
      <Button
        label="Keep it anyway"
        variant="secondary"
        onPress={recorder.finish}
      />
    </EmptyState>
  );
}
