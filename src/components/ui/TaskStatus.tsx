import type { ReactNode } from 'react';
import type { useTask } from '@/hooks/use-task';
import { CancelledError } from '@/lib/cancellation';
import { ErrorState } from './ErrorState';
import { ProgressState } from './ProgressState';
import { ScreenBody } from './Screen';

interface TaskStatusProps<Input, Output> {
  task: ReturnType<typeof useTask<Input, Output>>;
  title: string;
  message: string;
  errorTitle: string;
}

/** The body of a screen once its task has started: the progress, or the failure. */
export function TaskStatus<Input, Output>({
  task,
  title,
  message,
  errorTitle,
}: TaskStatusProps<Input, Output>): ReactNode {
  return (
    <ScreenBody>
      {task.isError && !(task.error instanceof CancelledError) ? (
        <ErrorState
          title={errorTitle}
          error={task.error}
          onRetry={() => task.mutate(task.variables)}
        />
      ) : (
        <ProgressState
          title={title}
          message={message}
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
    </ScreenBody>
  );
}
