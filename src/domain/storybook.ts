import { z } from 'zod';
import { COVER_STYLES } from './cover-style';

/** The choices that are remembered from one storybook to the next. */
export const storybookPreferencesSchema = z.object({
  coverStyle: z.enum(COVER_STYLES),
  paperSize: z.enum(['a4', 'letter']),
  quality: z.enum(['print', 'email']),
});
export type StorybookPreferences = z.infer<typeof storybookPreferencesSchema>;

export const DEFAULT_STORYBOOK_PREFERENCES: StorybookPreferences = {
  coverStyle: 'forestBrass',
  paperSize: 'a4',
  quality: 'print',
};

export type StorybookOptions = StorybookPreferences & {
  includesPrivate: boolean;
};

/** 25 MB, the usual limit of a message, less the third that base64 adds. */
export const MAX_EMAIL_BYTE_COUNT = 18_000_000;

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
