import { useState, type ReactNode } from 'react';
import { SendForm } from '@/components/relatives/SendForm';
import { SendResult } from '@/components/relatives/SendResult';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { NO_MOMENTS } from '@/domain/moment-selection/id-scope';
import { createSelection } from '@/domain/moment-selection/selection';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useActiveStory } from '@/hooks/stories/use-active-story';

export function SendMomentsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Send moments" />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const story = useActiveStory();
  const task = useCreateBackup();
  const [selection, setSelection] = useState(() =>
    createSelection(story.id, { scope: NO_MOMENTS }),
  );

  if (task.isSuccess) return <SendResult file={task.data} />;
  if (!task.isIdle) {
    return (
      <TaskStatus
        task={task}
        title="Packing your moments"
        message="Gathering their photos and recordings. Please keep Heartwood open."
        errorTitle="The file couldn’t be made"
      />
    );
  }
  return (
    <SendForm
      selection={selection}
      onChangeSelection={setSelection}
      onSubmit={senderName =>
        task.mutate({
          story,
          isFamilyCopy: true,
          sending: { selection, senderName },
        })
      }
    />
  );
}
