import { formatCount, joinWithAnd } from '@/domain/text';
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

export interface BackupChoice {
  pickFile: () => void;
  isPicking: boolean;
  /** Reads the picked file. The screen shows its `error` itself. */
  check: Task<string, Backup>;
}

export function useBackupChoice(): BackupChoice {
  const services = useServices();
  const check = useTask((path: string, options) =>
    readBackup(services, path, options),
  );
  const pick = useMutation({
    mutationFn: () => services.filePicker.pickFile('any'),
    onSuccess: file => {
      if (file) check.mutate(file.path);
    },
  });
  useTemporaryPath(pick.data?.path);
  return { pickFile: () => pick.mutate(), isPicking: pick.isPending, check };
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
