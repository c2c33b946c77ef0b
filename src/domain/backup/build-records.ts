import { v4 as createUuid } from 'uuid';
import { UNSET_FLAG, updateFlag } from '../enable-wins-flag';
import type { StoryRecords } from './build-manifest';
import { listManifestIds, type Manifest } from './manifest';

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

/** `manifest` must have been through `repairManifest`. */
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
      categoryId: moment.categoryId && mapId(moment.categoryId),
      personIds: moment.personIds.map(mapId),
      privateFlag: updateFlag(UNSET_FLAG, moment.isPrivate),
    })),
    people: manifest.people.map(rekeyRecord),
    relations: manifest.relations.map(relation => ({
      ...rekeyRecord(relation),
      fromPersonId: mapId(relation.fromPersonId),
      toPersonId: mapId(relation.toPersonId),
    })),
    narrations: manifest.narrations.map(narration => ({
      ...rekeyRecord(narration),
      ownerId: mapId(narration.ownerId),
    })),
    replacedWordings: manifest.replacedWordings.map(wording => ({
      ...rekeyRecord(wording),
      ownerId: mapId(wording.ownerId),
      momentId: wording.momentId && mapId(wording.momentId),
    })),
    photos: [...manifest.moments, ...manifest.people].flatMap(owner =>
      owner.photos.map((photo, order) => ({
        ...rekeyRecord(photo),
        ownerId: mapId(owner.id),
        order,
        adjusted: photo.adjusted && {
          ...photo.adjusted,
          id: mapId(photo.adjusted.id),
        },
        back: photo.back && { ...photo.back, id: mapId(photo.back.id) },
      })),
    ),
  };
}
