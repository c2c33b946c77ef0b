import {
  makeCover,
  type CoverFile,
  type CoverRequest,
} from '@/lib/storybook/make-cover';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/** The file lives until the task is reset or the screen closes. */
export function useMakeCover(): Task<CoverRequest, CoverFile> {
  const services = useServices();
  const task = useTask((request: CoverRequest, options) =>
    makeCover(services, request, options),
  );
  useTemporaryPath(task.data?.directory);
  return task;
}
