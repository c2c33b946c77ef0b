import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DeviceNarration } from '@/domain/narration';
import {
  useSpokenLanguage,
  useTranscription,
} from '@/hooks/recording/use-transcription';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SpokenLanguageButton } from './SpokenLanguageButton';

const STOPPED_MESSAGES = {
  downloading:
    'Your phone needs to download this language before it can write out the words.',
  unavailable:
    'This phone can’t write out what you say. Your recording is safe, and you can type the words yourself.',
  failed:
    'The words couldn’t be written out this time. Your recording is safe.',
  noWords:
    'No words could be made out. Your recording is safe, and you can type the words yourself.',
};

/** Shows the progress of a recording's transcript, or why it has none. */
export function TranscriptStatus({
  narration,
}: {
  narration: DeviceNarration;
}): ReactNode {
  const { id, recording, status, text } = narration;
  if (!recording || status !== 'local' || text !== '') return null;
  return <JobStatus narrationId={id} durationMs={recording.durationMs} />;
}

function JobStatus({
  narrationId,
  durationMs,
}: {
  narrationId: string;
  durationMs: number;
}): ReactNode {
  const { job, queueJob, dismissJob } = useTranscription(narrationId);
  const { language } = useSpokenLanguage();
  if (!job) {
    return (
      language && (
        <Button
          label="Write out the words"
          variant="secondary"
          size="compact"
          onPress={queueJob}
        />
      )
    );
  }
  if (job.status === 'pending') {
    return (
      <View className="gap-2">
        <Text variant="secondary">Writing out the words on this phone…</Text>
        <ProgressBar
          label="Writing out the words"
          progress={job.completedMs / durationMs}
        />
      </View>
    );
  }
  return (
    <Callout icon={Info} message={STOPPED_MESSAGES[job.status]}>
      {job.status === 'unavailable' ? (
        <Button
          label="Got it"
          variant="text"
          size="compact"
          onPress={dismissJob}
        />
      ) : (
        <Button
          label="Try again"
          variant="text"
          size="compact"
          onPress={queueJob}
        />
      )}
      <SpokenLanguageButton />
    </Callout>
  );
}
