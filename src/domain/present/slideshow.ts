import { z } from 'zod';
import { COVER_STYLES } from '../cover-style';
import { getCoverText, type BookCoverText } from '../storybook';

export const MIN_SECONDS_PER_SLIDE = 2;
export const MAX_SECONDS_PER_SLIDE = 10;

export const slideshowPreferencesSchema = z.object({
  coverStyle: z.enum(COVER_STYLES),
  /** The time for a slide with one photo, and for each further photo. */
  secondsPerSlide: z
    .number()
    .min(MIN_SECONDS_PER_SLIDE)
    .max(MAX_SECONDS_PER_SLIDE),
  /** Beside photos, as many as can be read in their time. A moment without a photo always shows its words. */
  showsWords: z.boolean().default(true),
  showsCaptions: z.boolean().default(true),
  playsVoice: z.boolean().default(true),
  /** Only the live show repeats. */
  isRepeating: z.boolean().default(false),
});
export type SlideshowPreferences = z.infer<typeof slideshowPreferencesSchema>;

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
