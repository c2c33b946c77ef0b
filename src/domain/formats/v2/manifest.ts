import { z } from 'zod';
import { createListSchema } from '../list';
import * as v1 from '../v1/manifest';
import {
  ADDED_FIELDS,
  moment,
  narration,
  nestedImages,
  NO_NESTED_IMAGES,
  person,
  photo,
  relation,
  replacedWording,
  story,
} from './contents';

const photos = createListSchema(
  photo
    .omit({ storyId: true, ownerId: true, order: true })
    .extend(nestedImages.shape),
);

export const manifest = v1.manifest.extend({
  version: z.literal(2),
  senderName: z.string().nullable(),
  story: story
    .omit({ uncategorizedUnsearchableFlag: true })
    .extend({ isUncategorizedSearchable: z.boolean() }),
  moments: createListSchema(
    moment
      .omit({ storyId: true, privateFlag: true })
      .extend({ isPrivate: z.boolean(), photos }),
  ),
  people: createListSchema(person.omit({ storyId: true }).extend({ photos })),
  relations: createListSchema(relation.omit({ storyId: true })),
  narrations: createListSchema(narration.omit({ storyId: true })),
  replacedWordings: createListSchema(replacedWording.omit({ storyId: true })),
});

type PreviousManifest = z.infer<typeof v1.manifest>;

export function upgradeManifest(
  previous: PreviousManifest,
): z.infer<typeof manifest> {
  return {
    ...previous,
    version: 2,
    senderName: null,
    story: { ...previous.story, ...ADDED_FIELDS.story },
    moments: previous.moments.map(item => ({
      ...item,
      ...ADDED_FIELDS.moment,
      photos: upgradePhotos(item.photos),
    })),
    people: previous.people.map(item => ({
      ...item,
      ...ADDED_FIELDS.person,
      photos: upgradePhotos(item.photos),
    })),
    relations: previous.relations.map(item => ({
      ...item,
      ...ADDED_FIELDS.relation,
    })),
    narrations: [],
    replacedWordings: [],
  };
}

function upgradePhotos(
  previous: PreviousManifest['moments'][number]['photos'],
): z.infer<typeof photos> {
  return previous.map(item => ({
    ...item,
    ...ADDED_FIELDS.photo,
    ...NO_NESTED_IMAGES,
  }));
}
