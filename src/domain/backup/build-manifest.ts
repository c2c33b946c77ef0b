import { groupBy } from 'es-toolkit';
import type { Category } from '../category';
import { isFlagSet } from '../enable-wins-flag';
import { isPrivate, type Moment } from '../moment';
import type { Narration } from '../narration';
import type { Person, Relation } from '../person';
import type { ImportedPhoto, Photo } from '../photo';
import type { ReplacedWording } from '../replaced-wording';
import type { Story } from '../story';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  manifestSchema,
  type Manifest,
} from './manifest';
import { dropUnknownPeople } from './repair-manifest';

/** Every record of one story. Each owner's photos are in their order. */
export interface StoryRecords {
  story: Story;
  categories: Category[];
  moments: Moment[];
  people: Person[];
  relations: Relation[];
  photos: (Photo & ImportedPhoto)[];
  narrations: Narration[];
  replacedWordings: ReplacedWording[];
}

export function buildManifest(
  records: StoryRecords,
  {
    isFamilyCopy,
    senderName = null,
    time,
  }: { isFamilyCopy: boolean; senderName?: string | null; time: number },
): Manifest {
  const { story, categories, moments, people, relations, photos } = records;
  const photosByOwner = groupBy(photos, photo => photo.ownerId);
  // Parsing strips the columns that belong to sync and to the device.
  const manifest = manifestSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(time).toISOString(),
    isFamilyCopy,
    senderName,
    story: {
      ...story,
      isUncategorizedSearchable: !isFlagSet(
        story.uncategorizedUnsearchableFlag,
      ),
    },
    categories: categories.map(category => ({
      ...category,
      isSearchable: !isFlagSet(category.unsearchableFlag),
    })),
    moments: moments.map(moment => ({
      ...moment,
      isPrivate: isPrivate(moment),
      photos: photosByOwner[moment.id] ?? [],
    })),
    people: people.map(person => ({
      ...person,
      photos: photosByOwner[person.id] ?? [],
    })),
    relations,
    narrations: records.narrations,
    replacedWordings: records.replacedWordings,
  } satisfies Manifest);
  // A person in Recently deleted keeps their tags and relations.
  return dropUnknownPeople(manifest);
}
