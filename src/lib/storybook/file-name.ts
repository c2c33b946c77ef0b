import { compact } from 'es-toolkit';
import { truncateToLength } from '@/domain/text';
import type { BookCover } from './book-content';

/** Leaves space in a file name for the volume's number and the part. */
const MAX_SUFFIXED_TITLE_LENGTH = 32;

/** `part` tells apart the two files that a print shop takes. */
export function nameBookFile(
  { title, note }: BookCover,
  part: 'interior' | 'cover' | null,
): { title: string; fileName: string } {
  const appendSuffixes = (suffixes: string[]): string =>
    suffixes.length === 0
      ? title
      : [truncateToLength(title, MAX_SUFFIXED_TITLE_LENGTH), ...suffixes].join(
          ', ',
        );
  return {
    title: appendSuffixes(compact([note])),
    fileName: appendSuffixes(compact([note, part])),
  };
}
