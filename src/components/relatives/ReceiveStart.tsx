import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import History from 'lucide-react-native/icons/history';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { getUnreadableReason } from '@/domain/backup/backup-error';
import { formatDay } from '@/domain/backup/backup-text';
import { getTopicId, getTopicTitle } from '@/domain/relatives/ask';
import { formatCount } from '@/domain/text';
import { useAskedTopics } from '@/hooks/relatives/use-ask-relative';
import {
  useLatestReceipt,
  useUndoReceive,
} from '@/hooks/relatives/use-receive-moments';
import type { FileCheck } from '@/hooks/use-file-check';
import { CancelledError } from '@/lib/cancellation';
import { confirmAction } from '@/stores/confirmation-store';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressState } from '../ui/ProgressState';
import { ScreenBody } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

/** What the screen shows until it has a readable file. */
export function ReceiveStart(props: FileCheck<unknown>): ReactNode {
  return (
    <>
      <StackHeader title="From a relative" />
      <ScreenBody>
        <FileState {...props} />
      </ScreenBody>
    </>
  );
}

function FileState({
  pickFile,
  isPicking,
  check,
}: FileCheck<unknown>): ReactNode {
  if (check.isPending) {
    return (
      <ProgressState
        title="Opening the file"
        message="Checking its photos and recordings. Nothing is added yet."
        progress={check.progress}
        onCancel={check.cancel}
      />
    );
  }
  if (check.error && !isPicking && !(check.error instanceof CancelledError)) {
    return (
      <EmptyState
        icon={FileX}
        title="This file can’t be read"
        message={getUnreadableReason(check.error)}
      >
        <Button label="Choose another file" onPress={pickFile} />
        <Text variant="secondary" className="text-center">
          Nothing has been added or changed.
        </Text>
      </EmptyState>
    );
  }
  return (
    <>
      <EmptyState
        icon={MailOpen}
        title="Add a relative’s memories"
        message="Choose the moments they sent you, or their family copy or backup. You’ll see what it holds before anything is added."
      >
        <Button
          label="Choose their file"
          isBusy={isPicking}
          onPress={pickFile}
        />
      </EmptyState>
      <ReceiptCallout />
      <AskedTopics />
    </>
  );
}

function AskedTopics(): ReactNode {
  const navigation = useNavigation();
  const topics = useAskedTopics() ?? [];
  if (topics.length === 0) return null;
  return (
    <ListGroup title="Waiting for a reply">
      {topics.map(topic => (
        <ListRow
          key={getTopicId(topic)}
          icon={MessageCircle}
          title={getTopicTitle(topic)}
          onPress={() =>
            navigation.navigate(
              'AskRelative',
              'moment' in topic ? { momentId: topic.moment.id } : topic,
            )
          }
        />
      ))}
    </ListGroup>
  );
}

/** Offers Undo after its notice has gone. */
function ReceiptCallout(): ReactNode {
  const receipt = useLatestReceipt();
  const { mutate: undoReceipt, isPending } = useUndoReceive();
  if (!receipt) return null;

  async function confirmUndo(receiptId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Take out what was added?',
      message:
        'Their words, photos and people are removed for good, unless you open their file again. Anything you have written or changed since stays.',
      confirmLabel: 'Take it out',
      isDestructive: true,
    });
    if (isConfirmed) undoReceipt(receiptId);
  }
  return (
    <Callout
      icon={History}
      message={`On ${formatDay(receipt.receivedAt)} you added ${formatCount(receipt.momentCount, 'moment')} from a relative.`}
    >
      <Button
        label="Undo it"
        variant="text"
        size="compact"
        isBusy={isPending}
        onPress={() => void confirmUndo(receipt.id)}
      />
    </Callout>
  );
}
