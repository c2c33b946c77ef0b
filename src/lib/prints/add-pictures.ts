import { insertFileDeletions } from '@/db/repositories/file-deletions';
import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import type { Omissions } from '@/domain/photo-import/describe-omissions';
import { createOutlines, type Picture } from '@/domain/prints/scan-session';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createOmissions, recordFailedFile } from '../photo-import/omissions';
import { importPhoto } from '../photos/import-photo';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import type { TransformServices } from '../photos/store-transformed-image';
import { findPrints } from './find-prints';
import { getPictureSourcePath, type PictureSource } from './picture-source';

/** Finds the prints in each of `sources`, and adds it to the story's session. A cancelled run keeps those added. */
export async function addPictures(
  services: TransformServices,
  { storyId, sources }: { storyId: string; sources: PictureSource[] },
  { signal, onProgress }: TaskOptions,
): Promise<Omissions> {
  const omissions = createOmissions();
  for (const [index, source] of sources.entries()) {
    throwIfCancelled(signal);
    try {
      const isAdded = await addPicture(services, storyId, source, signal);
      if (!isAdded) omissions.repeatedCount++;
    } catch (error) {
      recordFailedFile(omissions, source.fileName, error);
    }
    onProgress((index + 1) / sources.length);
  }
  return omissions;
}

/** Returns false for a file that the session has already. */
async function addPicture(
  services: TransformServices,
  storyId: string,
  { origin, copyToCache }: PictureSource,
  signal: AbortSignal,
): Promise<boolean> {
  const { database, fileSystem } = services;
  const path = await copyToCache();
  try {
    // Refuses an oversized file before it is decoded.
    await readPhotoMetadata(services, path);
    const sha256 = await fileSystem.computeSha256(path);
    const { pictures } = await database.read(connection =>
      readScanSession(connection, storyId),
    );
    if (pictures.some(picture => picture.sha256 === sha256)) return false;

    const { quads, sourceSize } = await findPrints(services, path, signal);
    // The screen shows this copy. It is stored last, so that a cancelled search leaves none.
    const { id } = await importPhoto(services, path);
    await fileSystem.moveFile(path, getPictureSourcePath(fileSystem, id));
    await appendPicture(services, storyId, {
      id,
      origin,
      sha256,
      size: sourceSize,
      foundCount: quads.length,
      outlines: createOutlines(quads),
      isConfirmed: false,
    });
    return true;
  } finally {
    await fileSystem.deletePath(path);
  }
}

function appendPicture(
  { database }: TransformServices,
  storyId: string,
  picture: Picture,
): Promise<void> {
  return database.write(async transaction => {
    await updateScanSession(transaction, storyId, session => ({
      ...session,
      pictures: [...session.pictures, picture],
    }));
    // The files are due for deletion as soon as no session needs them.
    await insertFileDeletions(transaction, [picture.id], 0);
  });
}
