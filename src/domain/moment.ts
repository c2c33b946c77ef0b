import type { z } from 'zod';
import type { Category } from './category';
import { isFlagSet } from './enable-wins-flag';
import type { DevicePhoto } from './photo';
import type { momentSchema } from './schemas/moment';

export const MAX_TITLE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;

export type Moment = z.infer<typeof momentSchema>;

/** A moment with what it refers to. A deleted or unknown category reads as null. */
export type MomentDetails = Moment & {
  category: Category | null;
  photos: DevicePhoto[];
};

export function isPrivate(moment: Pick<Moment, 'privateFlag'>): boolean {
  return isFlagSet(moment.privateFlag);
}

/** Saving keeps such a text whole as a narration, and leaves the moment's own text empty. */
export function isLongText(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH;
}
