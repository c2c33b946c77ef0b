import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OmissionsReview } from '@/components/storybook/OmissionsReview';
import { StorybookOptionsForm } from '@/components/storybook/StorybookOptionsForm';
import { StorybookPreview } from '@/components/storybook/StorybookPreview';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { createSelection } from '@/domain/moment-selection/selection';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useMakeStorybook } from '@/hooks/storybook/use-make-storybook';
import { useStorybookOptions } from '@/hooks/storybook/use-storybook-options';

export function StorybookScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Storybook" />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const story = useActiveStory();
  const optionsState = useStorybookOptions(story.id);
  const task = useMakeStorybook();
  // Back leads from a result to the options. The Private tick lasts for one book.
  usePreventRemove(task.isSuccess || task.isError, () => {
    if (task.data?.kind === 'volumes') {
      optionsState?.changeOptions({ includesPrivate: false });
    }
    task.reset();
  });

  if (!optionsState) {
    return (
      <ScreenBody>
        <Skeleton className="h-[238px] w-[190px] self-center" />
        <Skeleton className="h-40" />
      </ScreenBody>
    );
  }
  const { includesPrivate, ...preferences } = optionsState.options;
  const makeStorybook = (acceptsOmissions: boolean): void =>
    task.mutate({
      story,
      selection: createSelection(story.id, { includesPrivate }),
      options: { ...preferences, openerPhotoIds: {} },
      acceptsOmissions,
    });

  if (task.isPending || task.isError) {
    return (
      <TaskStatus
        task={task}
        title="Making your storybook"
        message="Setting the type and placing each photo. Please keep Heartwood open."
        errorTitle="The storybook couldn’t be made"
      />
    );
  }
  if (task.data?.kind === 'volumes')
    return <StorybookPreview volumes={task.data.volumes} />;
  if (task.data?.kind === 'omissions') {
    return (
      <OmissionsReview
        omissions={task.data.omissions}
        onAccept={() => makeStorybook(true)}
        onDecline={task.reset}
      />
    );
  }
  return (
    <StorybookOptionsForm
      {...optionsState}
      storyName={story.name}
      onSubmit={() => makeStorybook(false)}
    />
  );
}
