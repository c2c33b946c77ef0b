import { useEffect } from 'react';
import type { TaskOptions } from '@/lib/cancellation';
import type { AppServices } from '@/lib/app-services';
import type {
  StorybookRequest,
  StorybookResult,
} from '@/lib/storybook/make-storybook';
import { showError } from '@/stores/notices';
import { useServices } from '../use-services';
import { useTask } from '../use-task';

export type StorybookTask = ReturnType<
  typeof useTask<StorybookRequest, StorybookResult>
>;

/** The file lives until the task is reset or the screen closes. */
export function useMakeStorybook(): StorybookTask {
  const services = useServices();
  const task = useTask((request: StorybookRequest, options) =>
    loadAndMakeStorybook(services, request, options),
  );

  const { fileSystem } = services;
  const directory =
    task.data?.kind === 'file' ? task.data.file.directory : null;
  useEffect(() => {
    if (directory === null) return;
    return () => void fileSystem.deletePath(directory).catch(showError);
  }, [directory, fileSystem]);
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
