import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/text';
import { formatTimestamp } from '@/domain/time-text';
import {
  useOtherChoice,
  type RecoverySources,
} from '@/hooks/recovery/use-recovery-choices';
import { useServices } from '@/hooks/use-services';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Every recovery source except the snapshot. */
export function OtherChoices({
  sources,
}: {
  sources: RecoverySources;
}): ReactNode {
  const { clock } = useServices();
  const choose = useOtherChoice(sources);
  const { snapshot, cloudKind, foundPhotoCount } = sources;
  return (
    <View className="gap-2">
      <ListGroup title={snapshot ? 'Other ways back' : 'Ways back'}>
        <ListRow
          title={
            cloudKind === 'icloud' ? 'From iCloud' : 'From a family server'
          }
          subtitle={describeCloud(sources, clock.getTime())}
          icon={Cloud}
          onPress={() => choose('cloud')}
        />
        <ListRow
          title="From a backup file"
          subtitle="One story with its photos, as it was when you made the file."
          icon={ArchiveRestore}
          onPress={() => choose('backup')}
        />
        {foundPhotoCount > 0 && (
          <ListRow
            title="From the photos on this phone"
            subtitle={`${formatCount(foundPhotoCount, 'photo')} in a new story, without words or dates.`}
            icon={Images}
            onPress={() => choose('photos')}
          />
        )}
      </ListGroup>
      <Button
        label="Start a new story"
        variant="mutedText"
        size="compact"
        onPress={() => choose('newStory')}
      />
    </View>
  );
}

function describeCloud(
  { cloudKind, lastSyncAt }: RecoverySources,
  currentTime: number,
): string {
  if (cloudKind === 'none') {
    return 'Everything it holds, if you used one. You’ll need your 12 words.';
  }
  return lastSyncAt === null
    ? 'Everything it holds, if this phone or another has saved there.'
    : `Everything it holds. Last known to be up to date: ${formatTimestamp(lastSyncAt, currentTime)}.`;
}
