import type { ReactNode } from 'react';
import { BackupOptions } from '@/components/backup/BackupOptions';
import { BackupResult } from '@/components/backup/BackupResult';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CancelledError } from '@/lib/cancellation';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Back up" />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const story = useActiveStory();
  const task = useCreateBackup();

  if (task.isSuccess) return <BackupResult file={task.data} />;
  if (task.isPending) {
    return (
      <ScreenBody>
        <ProgressState
          title="Packing your story"
          message="Gathering every moment and photo, then checking the file. Please keep Heartwood open."
          progress={task.progress}
          onCancel={task.cancel}
        />
      </ScreenBody>
    );
  }
  if (task.isError && !(task.error instanceof CancelledError)) {
    return (
      <ScreenBody>
        <ErrorState
          title="The backup couldn’t be made"
          error={task.error}
          onRetry={() => task.mutate(task.variables)}
        />
      </ScreenBody>
    );
  }
  return (
    <BackupOptions
      storyName={story.name}
      onSubmit={isFamilyCopy => task.mutate({ story, isFamilyCopy })}
    />
  );
}
