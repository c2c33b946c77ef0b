import { CLUSTER_PATTERN } from '@/domain/text';

const INVISIBLE_PATTERN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

/** Every text font covers these, which spares most text the search for a font. */
const PLAIN_TEXT_PATTERN = /^[ -~‘’“”–—·…]*$/;

export function isPlainText(text: string): boolean {
  return PLAIN_TEXT_PATTERN.test(text);
}

/** Splits `text` into the units that one font must draw whole. */
export function splitClusters(text: string): string[] {
  return text.normalize('NFC').match(CLUSTER_PATTERN) ?? [];
}

/** Each word keeps its trailing space. Words are shaped one by one, so that they can be cached. */
export function splitWords(text: string): string[] {
  return text.match(/[^ ]* |[^ ]+/g) ?? [];
}

export function listCodePoints(text: string): number[] {
  return Array.from(text, character => character.codePointAt(0) ?? 0);
}

/** Turns white space into a space, and removes the code points that have no glyph. */
export function toVisibleText(cluster: string): string {
  return cluster
    .replace(/[^\S\u00A0\uFEFF]/g, ' ')
    .replace(INVISIBLE_PATTERN, '');
}

export function isEmoji(cluster: string): boolean {
  return /\p{Emoji_Presentation}|\p{Emoji}\uFE0F/u.test(cluster);
}
