import { z } from 'zod';
import { momentSchema } from './schemas/moment';
import { importedPhotoSchema } from './schemas/photo';

/** What a caller provides to save a moment. Its id makes a repeated save harmless. */
export const momentInputSchema = momentSchema
  .omit({ privateFlag: true, sourceId: true, createdAt: true })
  .extend({
    isPrivate: z.boolean(),
    photos: z.array(importedPhotoSchema),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    {
      path: ['endDate'],
      error: 'The end date can’t be before the start date.',
    },
  );
export type MomentInput = z.infer<typeof momentInputSchema>;

type RequiredField = 'id' | 'storyId' | 'title' | 'startDate' | 'precision';

/** Fills the optional fields of a moment with their empty values. */
export function createMomentInput(
  fields: Pick<MomentInput, RequiredField> & Partial<MomentInput>,
): MomentInput {
  return {
    text: '',
    endDate: null,
    isApproximate: false,
    isSeasonal: false,
    place: null,
    categoryId: null,
    personIds: [],
    isPrivate: false,
    photos: [],
    ...fields,
  };
}
