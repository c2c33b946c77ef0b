import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DeviceNarration } from '@/domain/narration';
import { useNarrator } from '@/hooks/narrations/use-narrator';
import { PersonAvatar } from '../family/PersonAvatar';
import { RecordingPlayer } from '../recording/RecordingPlayer';
import { TranscriptStatus } from '../recording/TranscriptStatus';
import { ReplacedWordingCallout } from '../sync/ReplacedWordingCallout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { NarrationMenu } from './NarrationMenu';
import { NarrationText } from './NarrationText';

interface NarrationCardProps {
  narration: DeviceNarration;
  /** The people who are tagged in the narration's moment. */
  personIds: string[];
}

export function NarrationCard({
  narration,
  personIds,
}: NarrationCardProps): ReactNode {
  const { byline, avatarName, portrait } = useNarrator(narration, personIds);
  return (
    <Card testID="narration-card" className="gap-2 px-4 pb-4 pt-2.5">
      <View className="flex-row items-center gap-3">
        <PersonAvatar
          person={{ name: avatarName, isPlaceholder: false }}
          portrait={portrait}
          size={36}
        />
        <Text role="heading" className="flex-1 font-sans-semibold">
          {byline}
        </Text>
        <NarrationMenu narration={narration} byline={byline} />
      </View>
      <RecordingPlayer narration={narration} />
      <TranscriptStatus narration={narration} />
      <ReplacedWordingCallout ownerId={narration.id} />
      {narration.text !== '' && <NarrationText text={narration.text} />}
    </Card>
  );
}
