import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinWithAnd } from '@/domain/text';
import { formatTimestamp } from '@/domain/time-text';
import { useRestoreSnapshot } from '@/hooks/recovery/use-recovery-choices';
import { useServices } from '@/hooks/use-services';
import type { SnapshotSummary } from '@/lib/recovery/find-snapshot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SnapshotCardProps {
  snapshot: SnapshotSummary;
  hasCloud: boolean;
}

export function SnapshotCard({
  snapshot,
  hasCloud,
}: SnapshotCardProps): ReactNode {
  const { clock } = useServices();
  const restoreSnapshot = useRestoreSnapshot(snapshot);
  const time = formatTimestamp(snapshot.takenAt, clock.getTime());
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={History} />
        <Text variant="label" className="flex-1 text-primary">
          Spare copy on this phone
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="cardTitle">{describeContents(snapshot)}</Text>
        <Text variant="secondary">
          {`Everything as it was ${time.startsWith('today') ? time : `on ${time}`}. `}
          {hasCloud
            ? 'Your cloud then adds anything newer that it has.'
            : 'What you wrote after that isn’t in it.'}
        </Text>
      </View>
      <Button label="Bring my story back" onPress={restoreSnapshot} />
    </Card>
  );
}

function describeContents(snapshot: SnapshotSummary): string {
  const { storyCount, momentCount, personCount, photoCount } = snapshot;
  return joinWithAnd(
    [
      storyCount > 1 && formatCount(storyCount, 'story', 'stories'),
      formatCount(momentCount, 'moment'),
      personCount > 0 && formatCount(personCount, 'person', 'people'),
      photoCount > 0 && formatCount(photoCount, 'photo'),
    ]
      .filter(part => part !== false)
      // A no-break space joins each number to its noun.
      .map(part => part.replace(' ', '\u00A0')),
  );
}
