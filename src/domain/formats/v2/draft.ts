import { z } from 'zod';
import { flag, id } from '../v1/contents';
import * as v1 from '../v1/draft';
import { nestedImages, photo } from './contents';

const ids = z.array(id);
const photoEdit = nestedImages.extend({ caption: photo.shape.caption });
const wording = z.object({ base: z.string(), value: z.string() });

/** Only the fields that the user changed: see `MomentChanges`. */
export const draft = z.object({
  format: z.literal(2),
  prompt: v1.draft.shape.prompt,
  changes: z
    .object({
      title: wording,
      text: wording,
      dates: v1.draft
        .pick({
          startDate: true,
          endDate: true,
          precision: true,
          isApproximate: true,
        })
        .extend({ isSeasonal: z.boolean(), isDateFromPhoto: z.boolean() }),
      place: z.object({
        place: v1.place,
        pinnedPlace: v1.place,
        isPlaceFromPhoto: z.boolean(),
      }),
      categoryId: id.nullable(),
      privateFlag: flag,
      people: z.object({
        addedIds: ids,
        removedIds: ids,
        newPeople: z.array(z.object({ id, name: z.string() })),
      }),
      photos: z.object({
        added: z.array(
          v1.photo.extend({
            checksums: photo.shape.checksums,
            ...photoEdit.shape,
          }),
        ),
        editsById: z.record(id, photoEdit.partial()),
        removedIds: ids,
        orderedIds: ids,
      }),
    })
    .partial(),
});
