import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import {
  useAddFoundRecordings,
  useFoundRecordingCount,
} from '@/hooks/recovery/use-found-recordings';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function FoundRecordingsCallout(): ReactNode {
  const recordingCount = useFoundRecordingCount();
  const { mutate, isPending } = useAddFoundRecordings();
  if (recordingCount === 0) return null;
  return (
    <Callout
      icon={Mic}
      title={`${formatCount(recordingCount, 'recording is', 'recordings are')} in no story`}
      message="When your story couldn’t be read, every recording was kept. Each comes back as a Private moment, to name and date."
    >
      <Button
        label="Add to my story"
        variant="text"
        size="compact"
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </Callout>
  );
}
