// The newest version of backup.json, which docs/backup-format.md describes.
import type { z } from 'zod';
import { buildFamilyGraph, type FamilyGraph } from '../family/graph';
import * as v2 from '../formats/v2/manifest';
import { listImages, type StoredImage } from '../photo-image';

export const BACKUP_FORMAT = 'heartwood-backup';
export const BACKUP_VERSION = 2;
export const MANIFEST_FILE_NAME = 'backup.json';

export const manifestSchema = v2.manifest;
export type Manifest = z.infer<typeof manifestSchema>;
export type BackupMoment = Manifest['moments'][number];
export type BackupPhoto = BackupMoment['photos'][number];
export type BackupNarration = Manifest['narrations'][number];

export interface BackupCounts {
  momentCount: number;
  privateMomentCount: number;
  personCount: number;
  photoCount: number;
}

export function listManifestPhotos(manifest: Manifest): BackupPhoto[] {
  return [...manifest.moments, ...manifest.people].flatMap(
    owner => owner.photos,
  );
}

/** Lists everything that has image files: originals, adjusted versions and backs. */
export function listManifestImages(manifest: Manifest): StoredImage[] {
  return listManifestPhotos(manifest).flatMap(listImages<StoredImage>);
}

export function listManifestIds(manifest: Manifest): string[] {
  const { story, categories, moments, people, relations } = manifest;
  return [
    story,
    ...categories,
    ...moments,
    ...people,
    ...relations,
    ...listManifestImages(manifest),
    ...manifest.narrations,
    ...manifest.replacedWordings,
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
