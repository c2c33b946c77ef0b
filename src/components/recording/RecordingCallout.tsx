import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  useDeleteWaitingRecording,
  useWaitingRecording,
} from '@/hooks/recording/use-waiting-recording';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Offers an unfinished recording, or else a narration whose moment was never saved. */
export function RecordingCallout(): ReactNode {
  const navigation = useNavigation();
  const waiting = useWaitingRecording();
  const deleteRecording = useDeleteWaitingRecording();
  if (!waiting) return null;

  const { momentId, narrationId } = waiting;
  return (
    <View className="px-5 py-2">
      {narrationId === null ? (
        <Callout
          icon={Mic}
          title="You were in the middle of a recording"
          message="Everything you said is still here."
        >
          <Button
            label="Go back to it"
            variant="text"
            size="compact"
            onPress={() =>
              navigation.navigate('Recording', { momentId, isRecovery: true })
            }
          />
        </Callout>
      ) : (
        <Callout
          icon={Mic}
          title="A recording is waiting for its moment"
          message="Give it a title and a date, and it will join your timeline."
        >
          <Button
            label="Finish it"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('MomentEditor', { momentId })}
          />
          <Button
            label="Delete"
            variant="mutedText"
            size="compact"
            className="ml-auto"
            onPress={() => deleteRecording(narrationId)}
          />
        </Callout>
      )}
    </View>
  );
}
