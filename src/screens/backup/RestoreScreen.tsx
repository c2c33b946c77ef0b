import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { RestoreReview } from '@/components/backup/RestoreReview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { Text } from '@/components/ui/Text';
import {
  getUnreadableReason,
  UNREADABLE_BACKUP_TITLE,
} from '@/domain/backup/backup-error';
import {
  useBackupChoice,
  useRestoreBackup,
} from '@/hooks/backup/use-restore-backup';
import type { FileCheck } from '@/hooks/use-file-check';
import type { Backup } from '@/lib/backup/read-backup';
import { CancelledError } from '@/lib/cancellation';

export function RestoreScreen(): ReactNode {
  const choice = useBackupChoice();
  const backup = choice.check.data;
  return (
    <Screen>
      <StackHeader title="Restore" />
      {backup ? (
        <RestoreSteps backup={backup} />
      ) : (
        <ScreenBody>
          <FileChoice {...choice} />
        </ScreenBody>
      )}
    </Screen>
  );
}

function FileChoice({
  pickFile,
  isPicking,
  check,
}: FileCheck<Backup>): ReactNode {
  if (check.isPending) {
    return (
      <ProgressState
        title="Checking the backup"
        message="Making sure that every photo can be read. Nothing changes yet."
        progress={check.progress}
        onCancel={check.cancel}
      />
    );
  }
  if (check.error && !isPicking && !(check.error instanceof CancelledError)) {
    return <UnreadableFile error={check.error} onPick={pickFile} />;
  }
  return <FilePrompt isBusy={isPicking} onPick={pickFile} />;
}

function FilePrompt(props: { isBusy: boolean; onPick: () => void }): ReactNode {
  return (
    <EmptyState
      icon={ArchiveRestore}
      title="Bring a story back"
      message="Look for a zip file with “Heartwood” in its name. You’ll see what it holds before anything changes."
    >
      <Button
        label={props.isBusy ? 'Opening the file' : 'Choose a backup file'}
        isBusy={props.isBusy}
        onPress={props.onPick}
      />
    </EmptyState>
  );
}

function UnreadableFile({
  error,
  onPick,
}: {
  error: Error;
  onPick: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon={FileX}
      title={UNREADABLE_BACKUP_TITLE}
      message={getUnreadableReason(error)}
    >
      <Button label="Choose another file" onPress={onPick} />
      <Text variant="secondary" className="text-center">
        Your stories are just as they were.
      </Text>
    </EmptyState>
  );
}

function RestoreSteps({ backup }: { backup: Backup }): ReactNode {
  const task = useRestoreBackup();

  if (!task.isIdle) {
    return (
      <TaskStatus
        task={task}
        title="Restoring your story"
        message="Putting every moment and photo back. Please keep Heartwood open."
        errorTitle="The story couldn’t be restored"
      />
    );
  }
  return (
    <RestoreReview
      backup={backup}
      onSubmit={replacedStoryId => task.mutate({ backup, replacedStoryId })}
    />
  );
}
