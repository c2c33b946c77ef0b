import { formatCount, joinWithAnd } from '@/domain/text';
import type { AppServices } from '@/lib/app-services';
import { readBackup, type Backup } from '@/lib/backup/read-backup';
import {
  restoreBackup,
  type RestoreRequest,
} from '@/lib/backup/restore-backup';
import type { TaskOptions } from '@/lib/cancellation';
import { showNotice } from '@/stores/notices';
import { useFileCheck, type FileCheck } from '../use-file-check';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';

export function useBackupChoice(): FileCheck<Backup> {
  const services = useServices();
  return useFileCheck((path, options) => readBackup(services, path, options));
}

/** The restored story opens, which replaces the screen that asked for it. */
export function useRestoreBackup(): Task<RestoreRequest, undefined> {
  const services = useServices();
  return useTask((request: RestoreRequest, options) =>
    restoreAndNotify(services, request, options),
  );
}

async function restoreAndNotify(
  services: AppServices,
  request: RestoreRequest,
  options: TaskOptions,
): Promise<undefined> {
  const { story, missingPhotoCount, missingRecordingCount } =
    await restoreBackup(services, request, options);
  const missingCounts = [
    missingPhotoCount > 0 && formatCount(missingPhotoCount, 'photo'),
    missingRecordingCount > 0 &&
      formatCount(missingRecordingCount, 'recording'),
  ].filter(text => text !== false);
  showNotice(
    missingCounts.length === 0
      ? `“${story.name}” is restored.`
      : `“${story.name}” is restored, with ${joinWithAnd(missingCounts)} missing.`,
  );
  return undefined;
}
