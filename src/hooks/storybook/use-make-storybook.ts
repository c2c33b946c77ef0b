import type { TaskOptions } from '@/lib/cancellation';
import type { AppServices } from '@/lib/app-services';
import type {
  StorybookRequest,
  StorybookResult,
} from '@/lib/storybook/make-storybook';
import { useKeepAwake } from '../use-keep-awake';
import { useServices } from '../use-services';
import { useTask } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

export type StorybookTask = ReturnType<
  typeof useTask<StorybookRequest, StorybookResult>
>;

/** The file lives until the task is reset or the screen closes. */
export function useMakeStorybook(): StorybookTask {
  const services = useServices();
  const task = useTask((request: StorybookRequest, options) =>
    loadAndMakeStorybook(services, request, options),
  );
  // A large book takes minutes, and a phone that locks suspends the app.
  useKeepAwake(task.isPending);
  useTemporaryPath(
    task.data?.kind === 'file' ? task.data.file.directory : undefined,
  );
  return task;
}

async function loadAndMakeStorybook(
  services: AppServices,
  request: StorybookRequest,
  options: TaskOptions,
): Promise<StorybookResult> {
  const { makeStorybook } = await import('@/lib/storybook/make-storybook');
  return makeStorybook(services, request, options);
}
