import { v4 as createUuid } from 'uuid';
import { listPhotoHashes } from '@/db/repositories/photo-hashes';
import { getErrorCode } from '@/domain/errors';
import type { PhotoMetadata } from '@/domain/photo';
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
  'assetReader' | 'clock' | 'database' | 'fileSystem' | 'imageProcessor'
> & { photoPicker: Pick<PhotoPicker, 'copyPhotoToCache'> };

/** A photo that is in the story already has only its metadata. */
type ScannedPhoto = CandidatePhoto | PhotoMetadata;

interface KnownHashes {
  stored: Set<string>;
  scanned: Set<string>;
}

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
  const storedHashes = await services.database.read(connection =>
    listPhotoHashes(connection, storyId),
  );
  const knownHashes: KnownHashes = {
    stored: new Set(storedHashes),
    scanned: new Set(),
  };
  const directory = await createWorkDirectory(services.fileSystem);
  const photos: ScannedPhoto[] = [];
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
      else if (result !== 'duplicate') photos.push(result);
      onProgress((index + 1) / pickedPhotos.length);
    }
    const duplicateCount =
      pickedPhotos.length -
      photos.filter(isCandidate).length -
      unreadableFileNames.length;
    return {
      proposals: await proposeMoments(services, photos),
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
  knownHashes: KnownHashes,
): Promise<ScannedPhoto | 'duplicate'> {
  const { fileSystem, imageProcessor, photoPicker } = services;
  const sourcePath = await photoPicker.copyPhotoToCache(picked);
  try {
    const metadata = await readPhotoMetadata(services, sourcePath);
    const sha256 = await fileSystem.computeSha256(sourcePath);
    if (knownHashes.stored.has(sha256)) return metadata;
    if (knownHashes.scanned.has(sha256)) return 'duplicate';
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath: previewPath,
      maxEdge: PREVIEW_EDGE,
      quality: 0.7,
    });
    knownHashes.scanned.add(sha256);
    return { ...picked, ...metadata, previewPath };
  } finally {
    await fileSystem.deletePath(sourcePath);
  }
}

function isCandidate(photo: ScannedPhoto): photo is CandidatePhoto {
  return 'previewPath' in photo;
}

async function proposeMoments(
  services: ScanServices,
  photos: ScannedPhoto[],
): Promise<Proposal[]> {
  const proposals = [];
  for (const group of groupPhotos(photos)) {
    const candidates = group.filter(isCandidate);
    if (candidates.length === 0) continue;
    const place = await findPhotoPlace(services, group);
    const isOccasionInStory = candidates.length < group.length;
    proposals.push(
      createProposal(createUuid(), candidates, place, isOccasionInStory),
    );
  }
  return proposals;
}
