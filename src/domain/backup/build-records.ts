import { v4 as createUuid } from 'uuid';
import { UNSET_FLAG, updateFlag } from '../enable-wins-flag';
import { getOriginId, getPersonOrigin } from '../relatives/origins';
import type { StoryRecords } from './build-manifest';
import { listManifestIds, type BackupPhoto, type Manifest } from './manifest';

export type IdMapper = (backupId: string) => string;

/** The new ids sort as the old ones do, because ids break ties in every list. */
export function createIdMapper(manifest: Manifest): IdMapper {
  const backupIds = listManifestIds(manifest).sort();
  const newIds = backupIds.map(() => createUuid()).sort();
  const idMap = new Map(backupIds.map((id, index) => [id, newIds[index]]));
  return backupId => {
    const newId = idMap.get(backupId);
    if (!newId) throw new Error(`backupId ${backupId} is not in the manifest`);
    return newId;
  };
}

/** `manifest` must have been through `repairManifest`. Origins survive, so a relative's file is still recognized. */
export function buildRecords(
  manifest: Manifest,
  mapId: IdMapper,
): StoryRecords {
  const { isUncategorizedSearchable, ...story } = manifest.story;
  const storyId = mapId(story.id);
  const rekeyRecord = <T extends { id: string }>(
    record: T,
  ): T & { storyId: string } => ({ ...record, id: mapId(record.id), storyId });

  return {
    story: {
      ...story,
      id: storyId,
      coverPhotoId: story.coverPhotoId && mapId(story.coverPhotoId),
      uncategorizedUnsearchableFlag: updateFlag(
        UNSET_FLAG,
        !isUncategorizedSearchable,
      ),
    },
    categories: manifest.categories.map(category => ({
      ...rekeyRecord(category),
      unsearchableFlag: updateFlag(UNSET_FLAG, !category.isSearchable),
    })),
    moments: manifest.moments.map(moment => ({
      ...rekeyRecord(moment),
      sourceId: getOriginId(moment),
      categoryId: moment.categoryId && mapId(moment.categoryId),
      personIds: moment.personIds.map(mapId),
      privateFlag: updateFlag(UNSET_FLAG, moment.isPrivate),
    })),
    people: manifest.people.map(person => ({
      ...rekeyRecord(person),
      importId: getPersonOrigin(person),
    })),
    relations: manifest.relations.map(relation => ({
      ...rekeyRecord(relation),
      fromPersonId: mapId(relation.fromPersonId),
      toPersonId: mapId(relation.toPersonId),
    })),
    narrations: manifest.narrations.map(narration => ({
      ...rekeyRecord(narration),
      sourceId: getOriginId(narration),
      ownerId: mapId(narration.ownerId),
    })),
    replacedWordings: manifest.replacedWordings.map(wording => ({
      ...rekeyRecord(wording),
      ownerId: mapId(wording.ownerId),
      momentId: wording.momentId && mapId(wording.momentId),
    })),
    photos: [...manifest.moments, ...manifest.people].flatMap(owner =>
      owner.photos.map((photo, order) => ({
        ...rekeyPhoto(photo, mapId),
        storyId,
        ownerId: mapId(owner.id),
        order,
      })),
    ),
  };
}

export function rekeyPhoto(photo: BackupPhoto, mapId: IdMapper): BackupPhoto {
  const { adjusted, back } = photo;
  return {
    ...photo,
    id: mapId(photo.id),
    adjusted: adjusted && { ...adjusted, id: mapId(adjusted.id) },
    back: back && { ...back, id: mapId(back.id) },
  };
}
