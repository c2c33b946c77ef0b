import { writeSetting } from '@/db/repositories/settings';
import type { ExportOutcome, FileExporter } from '@/services/file-exchange';
import type { AppServices } from '../app-services';
import type { BackupFile } from './create-backup';
import { getLastBackupSetting } from './last-backup';

/** A story counts as backed up only once a full backup has left the app. */
export async function exportBackup(
  { database, fileExporter }: Pick<AppServices, 'database' | 'fileExporter'>,
  file: BackupFile,
  method: keyof FileExporter,
): Promise<ExportOutcome> {
  const outcome = await fileExporter[method]({
    path: file.path,
    mimeType: 'application/zip',
  });
  if (outcome === 'completed' && !file.isFamilyCopy) {
    const setting = getLastBackupSetting(file.story.id);
    await database.write(transaction =>
      writeSetting(transaction, setting, file.createdAt),
    );
  }
  return outcome;
}
