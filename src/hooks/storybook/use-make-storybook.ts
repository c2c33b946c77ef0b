import {
  makeStorybook,
  type StorybookRequest,
  type StorybookResult,
} from '@/lib/storybook/make-storybook';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/** The files live until the task is reset or the screen closes. */
export function useMakeStorybook(): Task<StorybookRequest, StorybookResult> {
  const services = useServices();
  const task = useTask((request: StorybookRequest, options) =>
    makeStorybook(services, request, options),
  );

  useTemporaryPath(
    task.data?.kind === 'volumes' ? task.data.directory : undefined,
  );
  return task;
}
