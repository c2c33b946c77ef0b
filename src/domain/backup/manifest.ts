// The schema of backup.json, which docs/backup-format.md describes.
import { z } from 'zod';
import { categorySchema } from '../category';
import { buildFamilyGraph, type FamilyGraph } from '../family/graph';
import { momentSchema } from '../moment';
import { personSchema, relationSchema } from '../person';
import { photoSchema, type PhotoSize } from '../photo';
import { storySchema } from '../story';

export const BACKUP_FORMAT = 'heartwood-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'backup.json';

const backupPhotoSchema = photoSchema.omit({
  storyId: true,
  ownerId: true,
  order: true,
});
export type BackupPhoto = z.infer<typeof backupPhotoSchema>;

const backupMomentSchema = momentSchema
  .omit({ storyId: true, privateFlag: true })
  .extend({ isPrivate: z.boolean(), photos: z.array(backupPhotoSchema) });
export type BackupMoment = z.infer<typeof backupMomentSchema>;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime({ offset: true }),
  isFamilyCopy: z.boolean(),
  story: storySchema
    .omit({ uncategorizedUnsearchableFlag: true })
    .extend({ isUncategorizedSearchable: z.boolean() }),
  categories: z.array(
    categorySchema
      .omit({ storyId: true, unsearchableFlag: true })
      .extend({ isSearchable: z.boolean() }),
  ),
  moments: z.array(backupMomentSchema),
  people: z.array(
    personSchema
      .omit({ storyId: true })
      .extend({ photos: z.array(backupPhotoSchema) }),
  ),
  relations: z.array(relationSchema.omit({ storyId: true })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface BackupCounts {
  momentCount: number;
  privateMomentCount: number;
  personCount: number;
  photoCount: number;
}

/** The name of a photo's file in the archive. A UUID cannot hold a path. */
export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}.${size}.jpg`;
}

export function listManifestPhotos(manifest: Manifest): BackupPhoto[] {
  return [...manifest.moments, ...manifest.people].flatMap(
    owner => owner.photos,
  );
}

export function listManifestIds(manifest: Manifest): string[] {
  const { story, categories, moments, people, relations } = manifest;
  const photos = listManifestPhotos(manifest);
  return [
    story,
    ...categories,
    ...moments,
    ...people,
    ...relations,
    ...photos,
  ].map(({ id }) => id);
}

export function countManifest(manifest: Manifest): BackupCounts {
  const { moments, people } = manifest;
  return {
    momentCount: moments.length,
    privateMomentCount: moments.filter(moment => moment.isPrivate).length,
    personCount: people.filter(person => !person.isPlaceholder).length,
    photoCount: listManifestPhotos(manifest).length,
  };
}

export function buildManifestGraph(manifest: Manifest): FamilyGraph {
  const storyId = manifest.story.id;
  return buildFamilyGraph(
    manifest.people.map(person => ({ ...person, storyId })),
    manifest.relations,
  );
}
