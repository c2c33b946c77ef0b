import type { UseMutationResult } from '@tanstack/react-query';
import { formatCount } from '@/domain/text';
import type { AppServices } from '@/lib/app-services';
import { readBackup, type Backup } from '@/lib/backup/read-backup';
import {
  restoreBackup,
  type RestoreRequest,
} from '@/lib/backup/restore-backup';
import type { TaskOptions } from '@/lib/cancellation';
import { showNotice } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/** The data is null when the user closes the picker. The screen shows `error` itself. */
export function usePickBackup(): UseMutationResult<Backup | null, Error, void> {
  const services = useServices();
  const mutation = useMutation({
    mutationFn: () => pickBackup(services),
    onError: () => undefined,
  });
  useTemporaryPath(mutation.data?.archivePath);
  return mutation;
}

/** The restored story opens, which replaces the screen that asked for it. */
export function useRestoreBackup(): Task<RestoreRequest, undefined> {
  const services = useServices();
  return useTask((request: RestoreRequest, options) =>
    restoreAndNotify(services, request, options),
  );
}

async function pickBackup(services: AppServices): Promise<Backup | null> {
  const file = await services.filePicker.pickFile('any');
  if (!file) return null;
  try {
    return await readBackup(services, file.path);
  } catch (error) {
    await services.fileSystem.deletePath(file.path);
    throw error;
  }
}

async function restoreAndNotify(
  services: AppServices,
  request: RestoreRequest,
  options: TaskOptions,
): Promise<undefined> {
  const { story, missingPhotoCount } = await restoreBackup(
    services,
    request,
    options,
  );
  showNotice(
    missingPhotoCount === 0
      ? `“${story.name}” is restored.`
      : `“${story.name}” is restored, with ${formatCount(missingPhotoCount, 'photo')} missing.`,
  );
  return undefined;
}
