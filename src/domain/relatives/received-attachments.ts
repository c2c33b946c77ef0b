import type { StoryRecords } from '../backup/build-manifest';
import { rekeyPhoto } from '../backup/build-records';
import type { BackupPhoto, Manifest } from '../backup/manifest';
import type { Narration } from '../narration';
import { listImages, type StoredImage } from '../photo-image';
import { getSentTextHash } from './memories';
import type { PlannedMoment } from './plan-moments';
import type { ReceiveTarget } from './receive-target';
import type { IdDeriver } from './received-ids';

/** From the id of an image or a narration in the file to the id that it is stored under. */
export type AttachmentIdMap = Map<string, string>;

export interface RecordContext {
  manifest: Manifest;
  target: ReceiveTarget;
  senderName: string;
  deriveId: IdDeriver;
  time: number;
  /** Filled as the records are built. */
  attachmentIdMap: AttachmentIdMap;
}

export function buildNarrations(
  { memories }: PlannedMoment,
  ownerId: string,
  { target, senderName, deriveId, attachmentIdMap, time }: RecordContext,
): Narration[] {
  return memories.map((memory, index) => {
    const { text, recording } = memory;
    const id = deriveId(
      'narration',
      ownerId,
      memory.id,
      text,
      recording?.checksum.sha256 ?? '',
    );
    attachmentIdMap.set(memory.id, id);
    return {
      id,
      storyId: target.storyId,
      ownerId,
      narratorName: memory.narratorName ?? senderName,
      text,
      recording,
      sourceId: memory.originId,
      sourceTextHash: getSentTextHash(memory),
      createdAt: time + index,
    };
  });
}

export function buildPhotos(
  photos: BackupPhoto[],
  ownerId: string,
  firstOrder: number,
  { target, deriveId, attachmentIdMap }: RecordContext,
): StoryRecords['photos'] {
  return photos.map((photo, index) => {
    const images = listImages<StoredImage>(photo);
    // A file is immutable under its id, so the id depends on the checksums.
    const hashes = images.map(({ checksums }) => checksums?.full.sha256 ?? '');
    const mapId = (fileId: string): string => {
      const id = deriveId('image', ownerId, fileId, ...hashes);
      attachmentIdMap.set(fileId, id);
      return id;
    };
    return {
      ...rekeyPhoto(photo, mapId),
      storyId: target.storyId,
      ownerId,
      order: firstOrder + index,
    };
  });
}
