import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { formatByteCount } from '@/domain/byte-count';
import {
  useRevealPhrase,
  useServerUsage,
} from '@/hooks/sync/use-server-account';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RecoveryWords } from './RecoveryWords';

interface ServerDetailsProps {
  serverUrl: string;
  isDeletingData: boolean;
  onDisconnect: () => void;
  onDeleteData: () => void;
}

export function ServerDetails({
  serverUrl,
  isDeletingData,
  onDisconnect,
  onDeleteData,
}: ServerDetailsProps): ReactNode {
  const usage = useServerUsage(serverUrl);
  const {
    data: phrase,
    mutate: revealPhrase,
    reset,
  } = useRevealPhrase(serverUrl);
  return (
    <>
      <ListGroup
        title="Your server"
        footer="Your story is locked with your 12 words before it leaves this phone. Even whoever runs the server can’t read it."
      >
        {usage && (
          <ListRow
            title="Space used"
            icon={HardDrive}
            value={`${formatByteCount(usage.usedBytes)} of ${formatByteCount(usage.quotaBytes)}`}
          />
        )}
        <ListRow
          title="Show my 12 words"
          icon={KeyRound}
          onPress={revealPhrase}
        />
        <ListRow
          title="Disconnect this phone"
          icon={Unplug}
          tone="action"
          onPress={onDisconnect}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title={
            isDeletingData ? 'Deleting…' : 'Delete my data from the server'
          }
          icon={Trash}
          tone="destructive"
          onPress={isDeletingData ? undefined : onDeleteData}
        />
      </ListGroup>
      <Sheet
        isOpen={Boolean(phrase)}
        onClose={reset}
        title="Your 12 words"
        hasCloseButton={false}
      >
        <Text className="text-center text-muted-foreground">
          Use these to join from another phone. Anyone who has them can read
          your story.
        </Text>
        {phrase && <RecoveryWords phrase={phrase} serverUrl={serverUrl} />}
        <Button label="Done" onPress={reset} />
      </Sheet>
    </>
  );
}
