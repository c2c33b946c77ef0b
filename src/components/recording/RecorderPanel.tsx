import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Recorder } from '@/hooks/recording/use-recorder';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { PauseReason } from '@/lib/recording/recorder-state';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { RecordButton } from './RecordButton';
import { RecorderMeter } from './RecorderMeter';
import { MicrophoneDenied, SilentRecording } from './RecorderProblems';
import { SpokenLanguageButton } from './SpokenLanguageButton';

const PAUSE_MESSAGES: Record<PauseReason, string | null> = {
  user: null,
  background: 'Paused when you left Heartwood. Everything you said is kept.',
  interrupted:
    'A call or another app took the microphone. Everything you said is kept.',
  microphoneBusy:
    'A call or another app is using the microphone. Try again when it has finished.',
  storageFull:
    'Your phone is nearly out of space. Anything you said is kept. Free some up, then carry on.',
  recovered: 'Everything you said is still here. Carry on, or finish it.',
};

interface RecorderPanelProps {
  recorder: Recorder;
  /** The actions that are offered until the recording starts. */
  idleFooter?: ReactNode;
  /** What stays in view while the user talks. */
  children: ReactNode;
}

/** Fills a Screen below its header with whichever phase `recorder` is in. */
export function RecorderPanel({
  recorder,
  idleFooter,
  children,
}: RecorderPanelProps): ReactNode {
  const { phase, pauseReason } = recorder;
  const hasLargeText = useHasLargeText();
  const isIdle =
    phase === 'ready' || (phase === 'denied' && !recorder.hasAudio);
  const isActive = ['recording', 'paused', 'saving', 'saved'].includes(phase);
  const message = pauseReason && PAUSE_MESSAGES[pauseReason];
  return (
    <>
      <ScreenBody>
        {phase === 'denied' && <MicrophoneDenied recorder={recorder} />}
        {phase === 'silent' && <SilentRecording recorder={recorder} />}
        {(phase === 'ready' || isActive) && (
          <>
            {message && <Callout icon={Info} message={message} />}
            {children}
            <View className="grow justify-center">
              {isActive ? (
                <RecorderMeter recorder={recorder} />
              ) : (
                <RecordButton onPress={recorder.start} />
              )}
            </View>
            {!isActive && <SpokenLanguageButton />}
          </>
        )}
        {isIdle && hasLargeText && idleFooter}
      </ScreenBody>
      {isActive && <RecorderActions recorder={recorder} />}
      {isIdle && !hasLargeText && idleFooter !== undefined && (
        <ScreenFooter>{idleFooter}</ScreenFooter>
      )}
    </>
  );
}

function RecorderActions({ recorder }: { recorder: Recorder }): ReactNode {
  const isPaused = recorder.phase === 'paused';
  const isSaving = !isPaused && recorder.phase !== 'recording';
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={isPaused ? 'Carry on' : 'Pause'}
          icon={isPaused ? Mic : Pause}
          variant="secondary"
          className="min-h-16 grow"
          isDisabled={isSaving}
          onPress={isPaused ? recorder.start : recorder.pause}
        />
        <Button
          label="Finish"
          icon={Check}
          className="min-h-16 grow"
          isBusy={isSaving}
          onPress={recorder.finish}
        />
      </View>
    </ScreenFooter>
  );
}
