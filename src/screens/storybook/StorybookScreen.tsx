import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BookReview } from '@/components/storybook/BookReview';
import {
  StorybookOptionsForm,
  StorybookSkeleton,
} from '@/components/storybook/StorybookOptionsForm';
import { StorybookPreview } from '@/components/storybook/StorybookPreview';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useMakeStorybook } from '@/hooks/storybook/use-make-storybook';
import { useStorybookOptions } from '@/hooks/storybook/use-storybook-options';

const PROGRESS_TEXTS = {
  review: {
    title: 'Checking your storybook',
    message: 'Looking again at what will print.',
  },
  make: {
    title: 'Making your storybook',
    message:
      'Setting the type and placing each photo. Please keep Heartwood open.',
  },
};

export function StorybookScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Storybook" />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const optionsState = useStorybookOptions();
  const task = useMakeStorybook();
  // Back leads from a result to the options. includesPrivate holds for one book.
  usePreventRemove(task.isSuccess || task.isError, () => {
    if (task.isSuccess && task.data.kind === 'book') {
      optionsState?.setSelection({
        ...task.variables.request.selection,
        includesPrivate: false,
      });
    }
    task.reset();
  });

  if (!optionsState) return <StorybookSkeleton />;
  if (task.isPending || task.isError) {
    return (
      <TaskStatus
        task={task}
        {...PROGRESS_TEXTS[
          task.variables.mode === 'review' ? 'review' : 'make'
        ]}
        errorTitle="The storybook couldn’t be made"
      />
    );
  }
  const { request } = optionsState;
  if (task.isSuccess && task.data.kind === 'book') {
    return (
      <StorybookPreview
        request={task.variables.request}
        volumes={task.data.volumes}
      />
    );
  }
  if (task.isSuccess && task.data.kind === 'review') {
    return (
      <BookReview
        request={request}
        review={task.data.review}
        onAccept={() => task.mutate({ request, mode: 'make' })}
      />
    );
  }
  return (
    <StorybookOptionsForm
      {...optionsState}
      onSubmit={() => task.mutate({ request, mode: 'reviewThenMake' })}
    />
  );
}
