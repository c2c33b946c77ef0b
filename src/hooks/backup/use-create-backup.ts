import type { UseMutationResult } from '@tanstack/react-query';
import { formatDay } from '@/domain/backup/backup-text';
import {
  createBackup,
  type BackupFile,
  type BackupRequest,
} from '@/lib/backup/create-backup';
import { exportBackup } from '@/lib/backup/export-backup';
import { getLastBackupSetting } from '@/lib/backup/last-backup';
import type { ExportOutcome, FileExporter } from '@/services/file-exchange';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/** The file lives until the task is reset or the screen closes. */
export function useCreateBackup(): Task<BackupRequest, BackupFile> {
  const services = useServices();
  const task = useTask((request: BackupRequest, options) =>
    createBackup(services, request, options),
  );
  useTemporaryPath(task.data?.directory);
  return task;
}

export function useExportBackup(
  file: BackupFile,
  onCompleted: () => void,
): UseMutationResult<ExportOutcome, Error, keyof FileExporter> {
  const services = useServices();
  return useMutation({
    mutationFn: (method: keyof FileExporter) =>
      exportBackup(services, file, method),
    onSuccess: outcome => {
      if (outcome === 'completed') onCompleted();
    },
  });
}

/** Returns undefined until the setting is read. */
export function useLastBackupText(): string | undefined {
  const time = useSetting(getLastBackupSetting(useActiveStory().id));
  if (time === undefined) return undefined;
  return time === null ? 'No backup yet' : `Last backup ${formatDay(time)}`;
}
