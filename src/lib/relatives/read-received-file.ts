import type { FileVariant } from '@/domain/attachment';
import { UnreadableBackupError } from '@/domain/backup/backup-error';
import {
  listManifestPhotos,
  type BackupPhoto,
  type Manifest,
} from '@/domain/backup/manifest';
import {
  getEntryPath,
  type BackupArchive,
  type PhotoServices,
} from '../backup/extract-attachments';
import { readBackup } from '../backup/read-backup';
import type { TaskOptions } from '../cancellation';

/** Its manifest lists only the photos and recordings that the archive holds. */
export interface ReceivedFile extends BackupArchive {
  /** Those that were not on the sender's phone. A later file can still add them. */
  absentPhotoCount: number;
  absentRecordingCount: number;
}

/** Validates as a restore does, but refuses any damage: the sender can send the file again. */
export async function readReceivedFile(
  services: PhotoServices,
  archivePath: string,
  options: TaskOptions,
): Promise<ReceivedFile> {
  const backup = await readBackup(services, archivePath, options);
  const manifest = dropAbsentFiles(backup);
  const absentRecordingCount =
    countRecordings(backup.manifest) - countRecordings(manifest);
  const damagedCount =
    backup.damagedPhotoCount +
    backup.unusableRecordingCount -
    absentRecordingCount;
  if (damagedCount > 0) {
    throw new UnreadableBackupError(
      `${damagedCount} attachments of archivePath ${archivePath} are damaged`,
      'Some of its photos or recordings are damaged. Ask for the file to be sent again.',
    );
  }
  return {
    ...backup,
    manifest,
    absentRecordingCount,
    absentPhotoCount:
      listManifestPhotos(backup.manifest).length -
      listManifestPhotos(manifest).length,
  };
}

function dropAbsentFiles(archive: BackupArchive): Manifest {
  const { manifest, entryPaths } = archive;
  const hasEntry = (id: string, variant: FileVariant): boolean =>
    entryPaths.has(getEntryPath(archive, id, variant));
  const selectImage = <Image extends { id: string }>(
    image: Image | null,
  ): Image | null => (image && hasEntry(image.id, 'full') ? image : null);
  const selectPhotos = <Owner extends { photos: BackupPhoto[] }>(
    owner: Owner,
  ): Owner => ({
    ...owner,
    photos: owner.photos.filter(selectImage).map(photo => ({
      ...photo,
      adjusted: selectImage(photo.adjusted),
      back: selectImage(photo.back),
    })),
  });
  return {
    ...manifest,
    moments: manifest.moments.map(selectPhotos),
    people: manifest.people.map(selectPhotos),
    narrations: manifest.narrations.map(narration =>
      hasEntry(narration.id, 'audio')
        ? narration
        : { ...narration, recording: null },
    ),
  };
}

function countRecordings({ narrations }: Manifest): number {
  return narrations.filter(({ recording }) => recording).length;
}

/** Holds the thumbnails that a review has extracted. The caller deletes it. */
export function getPreviewDirectory({ archivePath }: BackupArchive): string {
  return `${archivePath}.preview`;
}
