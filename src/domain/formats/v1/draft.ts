// A draft holds any input, valid or not, so it has none of the form's limits.
import { z } from 'zod';
import { flag, id, moment, photo as storedPhoto } from './contents';

const dateInput = z.object({
  day: z.string(),
  month: z.number().nullable(),
  year: z.string(),
});

/** The label is not trimmed, as the user may be between two words. */
export const place = moment.shape.place
  .unwrap()
  .extend({ label: z.string() })
  .nullable();

export const photo = storedPhoto.omit({
  storyId: true,
  ownerId: true,
  order: true,
  excludeFromPresent: true,
});

/** The editor's whole form, with no format number. */
export const draft = z.object({
  id,
  storyId: id,
  prompt: z.object({ id: z.string(), question: z.string() }).optional(),
  title: z.string(),
  text: z.string(),
  startDate: dateInput,
  endDate: dateInput.nullable(),
  precision: moment.shape.precision,
  isApproximate: z.boolean(),
  isDateSetByUser: z.boolean(),
  place,
  categoryId: id.nullable(),
  personIds: z.array(id),
  isPrivate: z.boolean(),
  photos: z.array(photo),
  /** Absent for a new moment. */
  editBase: z.object({ privateFlag: flag, photoIds: z.array(id) }).optional(),
});
