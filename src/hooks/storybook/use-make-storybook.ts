import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  runStorybookJob,
  type StorybookJob,
  type StorybookOutcome,
} from '@/lib/storybook/storybook-job';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/**
 * The files live until the task is reset or the screen closes. A review runs
 * again when the screen regains focus, since the user left it to edit something.
 */
export function useMakeStorybook(): Task<StorybookJob, StorybookOutcome> {
  const services = useServices();
  const navigation = useNavigation();
  const task = useTask((job: StorybookJob, options) =>
    runStorybookJob(services, job, options),
  );
  const { data, variables, mutate } = task;
  useTemporaryPath(data?.kind === 'book' ? data.directory : undefined);

  useEffect(() => {
    if (data?.kind !== 'review' || !variables) return;
    return navigation.addListener('focus', () =>
      mutate({ ...variables, mode: 'review' }),
    );
  }, [data, variables, mutate, navigation]);
  return task;
}
