import type { ReactNode } from 'react';
import { BackupOptions } from '@/components/backup/BackupOptions';
import { BackupResult } from '@/components/backup/BackupResult';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useActiveStory } from '@/hooks/stories/use-active-story';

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
  if (!task.isIdle) {
    return (
      <TaskStatus
        task={task}
        title="Packing your story"
        message="Gathering every moment and photo, then checking the file. Please keep Heartwood open."
        errorTitle="The backup couldn’t be made"
      />
    );
  }
  return (
    <BackupOptions
      storyName={story.name}
      onSubmit={isFamilyCopy => task.mutate({ story, isFamilyCopy })}
    />
  );
}
