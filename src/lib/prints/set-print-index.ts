import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { listNeededPictureIds } from '@/domain/prints/scan-session';
import type { AppServices } from '../app-services';
import { deleteDiscardedFiles } from '../photos/discarded-files';
import type { PrintKey } from './open-print';

/** Makes `printIndex` the current print, and deletes each picture whose prints all precede it. */
export async function setPrintIndex(
  services: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>,
  { storyId, printIndex }: PrintKey,
): Promise<void> {
  const hasFinishedPicture = await services.database.write(
    async transaction => {
      const before = await readScanSession(transaction, storyId);
      const after = { ...before, printIndex };
      await updateScanSession(transaction, storyId, () => after);
      return (
        listNeededPictureIds(after).length < listNeededPictureIds(before).length
      );
    },
  );
  if (hasFinishedPicture) await deleteDiscardedFiles(services);
}
