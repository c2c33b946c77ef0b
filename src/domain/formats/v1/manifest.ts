import { z } from 'zod';
import { createListSchema } from '../list';
import { category, moment, person, photo, relation, story } from './contents';

const photos = createListSchema(
  photo.omit({ storyId: true, ownerId: true, order: true }),
);

export const manifest = z.object({
  format: z.literal('heartwood-backup'),
  version: z.literal(1),
  exportedAt: z.iso.datetime({ offset: true }),
  isFamilyCopy: z.boolean(),
  story: story
    .omit({ uncategorizedUnsearchableFlag: true })
    .extend({ isUncategorizedSearchable: z.boolean() }),
  categories: createListSchema(
    category
      .omit({ storyId: true, unsearchableFlag: true })
      .extend({ isSearchable: z.boolean() }),
  ),
  moments: createListSchema(
    moment
      .omit({ storyId: true, privateFlag: true })
      .extend({ isPrivate: z.boolean(), photos }),
  ),
  people: createListSchema(person.omit({ storyId: true }).extend({ photos })),
  relations: createListSchema(relation.omit({ storyId: true })),
});
