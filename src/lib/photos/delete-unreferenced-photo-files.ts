import { millisecondsInDay } from 'date-fns/constants';
import { listDraftPhotoIds } from '@/db/repositories/drafts';
import { filterStoredPhotoIds } from '@/db/repositories/photos';
import { PHOTO_DIRECTORY } from '@/domain/photo';
import type { AppServices } from '../app-services';

/** Files are written before their row, so a recent one may be about to get it. */
const MIN_AGE_MS = millisecondsInDay;

/** Deletes the files that an abandoned edit or an interrupted import left behind. */
export async function deleteUnreferencedPhotoFiles({
  clock,
  database,
  fileSystem,
}: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>): Promise<void> {
  const directory = `${fileSystem.documentsDirectory}/${PHOTO_DIRECTORY}`;
  const fileNames = (await fileSystem.listDirectory(directory))
    .filter(file => clock.getTime() - file.modifiedAt > MIN_AGE_MS)
    .map(file => file.name);
  const referencedIds = await database.read(
    async connection =>
      new Set([
        ...(await filterStoredPhotoIds(connection, fileNames.map(getPhotoId))),
        ...(await listDraftPhotoIds(connection)),
      ]),
  );

  for (const fileName of fileNames) {
    if (!referencedIds.has(getPhotoId(fileName))) {
      await fileSystem.deletePath(`${directory}/${fileName}`);
    }
  }
}

function getPhotoId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
