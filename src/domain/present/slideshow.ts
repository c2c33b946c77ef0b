import { z } from 'zod';
import { COVER_STYLES } from '../cover-style';
import { formatCaptionDate } from '../dates';
import type { MomentDetails } from '../moment';
import type { DevicePhoto } from '../photo';
import { getPlaceLabel } from '../place';
import { getCoverText, type BookCoverText } from '../storybook';
import { formatCount } from '../text';

export const MIN_SECONDS_PER_SLIDE = 2;
export const MAX_SECONDS_PER_SLIDE = 10;

export const slideshowPreferencesSchema = z.object({
  coverStyle: z.enum(COVER_STYLES),
  /** The time for a slide with one photo, and for each further photo. */
  secondsPerSlide: z
    .number()
    .min(MIN_SECONDS_PER_SLIDE)
    .max(MAX_SECONDS_PER_SLIDE),
  /** Beside photos, which then stay for the reading time. A moment without a photo always shows its words. */
  showsWords: z.boolean().default(false),
  showsCaptions: z.boolean().default(true),
  playsVoice: z.boolean().default(true),
});
export type SlideshowPreferences = z.infer<typeof slideshowPreferencesSchema>;

export interface Slide {
  dateText: string;
  title: string;
  placeName: string | null;
  /** Empty for a typographic slide. */
  photos: DevicePhoto[];
}

export function buildSlide(moment: MomentDetails): Slide {
  return {
    dateText: formatCaptionDate(moment),
    title: moment.title,
    placeName: getPlaceLabel(moment.place),
    photos: moment.photos.filter(photo => !photo.excludeFromPresent),
  };
}

export function getOpeningCardText(
  storyName: string,
  scopeName: string | undefined,
  subtitle: string | null,
): BookCoverText {
  const text = getCoverText(storyName, subtitle);
  return scopeName === undefined ? text : { ...text, footnote: scopeName };
}

export function getClosingCardText(storyName: string): BookCoverText {
  return {
    eyebrow: 'Thank you for watching',
    // The no-break space keeps the last word from a line of its own.
    title: 'The story goes\u00A0on',
    footnote: storyName,
  };
}

/** Formats "about 5 minutes". The cover card lasts as long as a slide. */
export function formatRunningTime(
  momentCount: number,
  secondsPerSlide: number,
): string {
  const minutes = ((momentCount + 1) * secondsPerSlide) / 60;
  if (minutes < 1) return 'under a minute';
  return minutes < 90
    ? `about ${formatCount(Math.round(minutes), 'minute')}`
    : `about ${formatCount(Math.round(minutes / 60), 'hour')}`;
}
