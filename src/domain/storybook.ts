import { z } from 'zod';
import { COVER_STYLES } from './cover-style';
import { BLEED_STYLES, TRIM_SIZES } from './print-shop';

/** The choices that are remembered from one storybook to the next. */
export const storybookPreferencesSchema = z.object({
  coverStyle: z.enum(COVER_STYLES),
  paperSize: z.enum(['a4', 'letter']),
  /** `print` is for printing at home. */
  quality: z.enum(['print', 'email', 'printShop']),
  // The defaults read preferences that were stored before these fields existed.
  trimSize: z.enum(TRIM_SIZES).default('6x9'),
  bleedStyle: z.enum(BLEED_STYLES).default('allEdges'),
});
export type StorybookPreferences = z.infer<typeof storybookPreferencesSchema>;

export const DEFAULT_STORYBOOK_PREFERENCES: StorybookPreferences =
  storybookPreferencesSchema.parse({
    coverStyle: 'forestBrass',
    paperSize: 'a4',
    quality: 'print',
  });

export type StorybookOptions = StorybookPreferences & {
  /** The photo that opens a chapter, by the chapter's id. An absent or unknown photo gives the default. */
  openerPhotoIds: Record<string, string>;
};

export const DEFAULT_STORYBOOK_OPTIONS: StorybookOptions = {
  ...DEFAULT_STORYBOOK_PREFERENCES,
  openerPhotoIds: {},
};

/** 25 MB, the usual limit of a message, less the third that base64 adds. */
export const MAX_EMAIL_BYTE_COUNT = 18_000_000;

/** Returns null for a book of one volume. */
export function formatVolumeNote(
  volumeIndex: number,
  volumeCount: number,
): string | null {
  return volumeCount > 1 ? `Volume ${volumeIndex + 1} of ${volumeCount}` : null;
}

export interface BookCoverText {
  eyebrow: string;
  title: string;
  footnote?: string;
}

export function getCoverText(
  storyName: string,
  subtitle: string | null,
): BookCoverText {
  return {
    eyebrow: 'A life in moments',
    title: storyName,
    footnote: subtitle ?? undefined,
  };
}

export function getClosingText(storyName: string): BookCoverText {
  return {
    eyebrow: 'The story continues',
    title: storyName,
    footnote: 'Made with Heartwood',
  };
}
