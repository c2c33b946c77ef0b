import { v4 as createUuid } from 'uuid';
import { listPhotoHashes } from '@/db/repositories/photo-hashes';
import { getErrorCode } from '@/domain/errors';
import { groupPhotos } from '@/domain/photo-import/group-photos';
import {
  createProposal,
  type CandidatePhoto,
  type Proposal,
} from '@/domain/photo-import/proposal';
import type { PhotoPicker, PickedPhoto } from '@/services/photos';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import { findPhotoPlace } from '../places/find-photo-place';

const PREVIEW_EDGE = 320;

type ScanServices = Pick<
  AppServices,
  'assetReader' | 'database' | 'fileSystem' | 'imageProcessor'
> & { photoPicker: Pick<PhotoPicker, 'copyPhotoToCache'> };

export interface ScanResult {
  proposals: Proposal[];
  /** Photos that are in the story already, or were picked twice. */
  duplicateCount: number;
  unreadableFileNames: string[];
  /** Holds the previews. The caller deletes it. */
  directory: string;
}

/** Reads one photo at a time, and keeps only its metadata and a small preview on disk. */
export async function scanPhotos(
  services: ScanServices,
  request: { storyId: string; pickedPhotos: PickedPhoto[] },
  { signal, onProgress }: TaskOptions,
): Promise<ScanResult> {
  const { storyId, pickedPhotos } = request;
  const knownHashes = new Set(
    await services.database.read(connection =>
      listPhotoHashes(connection, storyId),
    ),
  );
  const directory = await createWorkDirectory(services.fileSystem);
  const candidates: CandidatePhoto[] = [];
  const unreadableFileNames: string[] = [];

  try {
    for (const [index, picked] of pickedPhotos.entries()) {
      throwIfCancelled(signal);
      const result = await scanPhoto(
        services,
        picked,
        `${directory}/${index}.jpg`,
        knownHashes,
      ).catch(toUnreadable);
      if (result === 'unreadable') unreadableFileNames.push(picked.fileName);
      else if (result !== 'duplicate') candidates.push(result);
      onProgress((index + 1) / pickedPhotos.length);
    }
    const duplicateCount =
      pickedPhotos.length - candidates.length - unreadableFileNames.length;
    return {
      proposals: await proposeMoments(services, candidates),
      duplicateCount,
      unreadableFileNames,
      directory,
    };
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}

/** A full disk would fail every later photo too, so it stops the import. */
export function toUnreadable(error: unknown): 'unreadable' {
  if (getErrorCode(error) === 'ENOSPC') throw error;
  return 'unreadable';
}

async function scanPhoto(
  services: ScanServices,
  picked: PickedPhoto,
  previewPath: string,
  knownHashes: Set<string>,
): Promise<CandidatePhoto | 'duplicate'> {
  const { fileSystem, imageProcessor, photoPicker } = services;
  const sourcePath = await photoPicker.copyPhotoToCache(picked);
  try {
    const metadata = await readPhotoMetadata(services, sourcePath);
    const sha256 = await fileSystem.computeSha256(sourcePath);
    if (knownHashes.has(sha256)) return 'duplicate';
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath: previewPath,
      maxEdge: PREVIEW_EDGE,
      quality: 0.7,
    });
    knownHashes.add(sha256);
    return { ...picked, ...metadata, previewPath };
  } finally {
    await fileSystem.deletePath(sourcePath);
  }
}

async function proposeMoments(
  services: ScanServices,
  candidates: CandidatePhoto[],
): Promise<Proposal[]> {
  const proposals = [];
  for (const photos of groupPhotos(candidates)) {
    proposals.push(
      createProposal(
        createUuid(),
        photos,
        await findPhotoPlace(services, photos),
      ),
    );
  }
  return proposals;
}
