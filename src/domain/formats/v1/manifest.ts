import { z } from 'zod';
import { category, moment, person, photo, relation, story } from './contents';

const photos = z.array(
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
  categories: z.array(
    category
      .omit({ storyId: true, unsearchableFlag: true })
      .extend({ isSearchable: z.boolean() }),
  ),
  moments: z.array(
    moment
      .omit({ storyId: true, privateFlag: true })
      .extend({ isPrivate: z.boolean(), photos }),
  ),
  people: z.array(person.omit({ storyId: true }).extend({ photos })),
  relations: z.array(relation.omit({ storyId: true })),
});
