import { v4 as createUuid } from 'uuid';
import type { FileMetadata } from '@/domain/photo-dates/photo-date';
import type { Omissions } from '@/domain/photo-import/describe-omissions';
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
import { readFileMetadata } from '../photos/read-photo-metadata';
import { findPhotoPlace } from '../map/find-photo-place';
import { createDuplicateCheck, type DuplicateCheck } from './duplicate-check';
import { createOmissions, recordFailedFile } from './omissions';

const PREVIEW_EDGE = 320;

type ScanServices = Pick<
  AppServices,
  'assetReader' | 'clock' | 'database' | 'fileSystem' | 'imageProcessor'
> & { photoPicker: Pick<PhotoPicker, 'copyPhotoToCache'> };

/** A photo that is in the story already has only its metadata. */
type ScannedPhoto = CandidatePhoto | FileMetadata;

export interface ScanResult extends Omissions {
  proposals: Proposal[];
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
  const checkDuplicate = await createDuplicateCheck(services, storyId);
  const directory = await createWorkDirectory(services.fileSystem);
  const photos: ScannedPhoto[] = [];
  const omissions = createOmissions();

  try {
    for (const [index, picked] of pickedPhotos.entries()) {
      throwIfCancelled(signal);
      const previewPath = `${directory}/${index}.jpg`;
      try {
        const result = await scanPhoto(
          services,
          picked,
          previewPath,
          checkDuplicate,
        );
        if (result === 'repeated') omissions.repeatedCount++;
        else photos.push(result);
      } catch (error) {
        recordFailedFile(omissions, picked.fileName, error);
      }
      onProgress((index + 1) / pickedPhotos.length);
    }
    const proposals = await proposeMoments(services, photos);
    const storedCount = photos.filter(photo => !isCandidate(photo)).length;
    return { ...omissions, storedCount, proposals, directory };
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}

async function scanPhoto(
  services: ScanServices,
  picked: PickedPhoto,
  previewPath: string,
  checkDuplicate: DuplicateCheck,
): Promise<ScannedPhoto | 'repeated'> {
  const { fileSystem, imageProcessor, photoPicker } = services;
  const sourcePath = await photoPicker.copyPhotoToCache(picked);
  try {
    const metadata = await readFileMetadata(
      services,
      sourcePath,
      picked.fileName,
    );
    const status = await checkDuplicate(sourcePath);
    if (status === 'stored') return metadata;
    if (status === 'repeated') return status;
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath: previewPath,
      maxEdge: PREVIEW_EDGE,
      quality: 0.7,
    });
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
