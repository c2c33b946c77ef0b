import type { PictureOrigin } from '@/domain/prints/scan-session';
import type { FileSystem } from '@/services/file-system';
import { getAttachmentDirectory } from '../photos/photo-files';

export interface PictureSource {
  origin: PictureOrigin;
  fileName: string;
  /** Resolves to a file that the caller moves or deletes. */
  copyToCache: () => Promise<string>;
}

/** The file as it was picked. It is named like a photo's files, so it is cleaned up with them. */
export function getPictureSourcePath(
  fileSystem: FileSystem,
  pictureId: string,
): string {
  return `${getAttachmentDirectory(fileSystem)}/${pictureId}.source`;
}

/** False once the session has moved past the picture's last print. */
export async function hasPictureSource(
  fileSystem: FileSystem,
  pictureId: string,
): Promise<boolean> {
  const path = getPictureSourcePath(fileSystem, pictureId);
  return (await fileSystem.getFileInfo(path)) !== null;
}
