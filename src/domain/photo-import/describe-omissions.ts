import { MAX_PHOTO_MEGABYTES } from '../photo';
import { formatCount, joinWithAnd } from '../text';

const MAX_NAMED_FILE_COUNT = 3;

export interface DuplicateCounts {
  /** Photos that the story has already. */
  storedCount: number;
  /** Further copies of a photo that was chosen more than once. */
  repeatedCount: number;
}

export interface Omissions extends DuplicateCounts {
  unreadableFileNames: string[];
  oversizedFileNames: string[];
}

/** Says which of the picked photos will not be saved. Returns an empty string for none. */
export function describeOmissions(
  omissions: Omissions & { undatedCount: number },
): string {
  const { undatedCount, unreadableFileNames, oversizedFileNames } = omissions;
  return [
    undatedCount > 0 &&
      `${formatCount(undatedCount, 'moment below needs', 'moments below need')} a year.`,
    ...describeDuplicates(omissions),
    unreadableFileNames.length > 0 &&
      `${formatFileNames(unreadableFileNames)} couldn’t be opened, and may be damaged or incomplete.`,
    oversizedFileNames.length > 0 &&
      `${formatFileNames(oversizedFileNames)} ${oversizedFileNames.length === 1 ? 'is' : 'are'} too large. Heartwood takes photos of up to ${MAX_PHOTO_MEGABYTES} MB.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns a sentence for each count above zero. `noun` names a stored photo. */
export function describeDuplicates(
  { storedCount, repeatedCount }: DuplicateCounts,
  noun = 'photo',
): string[] {
  return [
    storedCount > 0 &&
      `${formatCount(storedCount, `${noun} is`, `${noun}s are`)} already in this story.`,
    repeatedCount > 0 &&
      `${formatCount(repeatedCount, 'extra copy of a photo is', 'extra copies of photos are')} left out.`,
  ].filter(sentence => sentence !== false);
}

function formatFileNames(fileNames: string[]): string {
  const otherCount = fileNames.length - MAX_NAMED_FILE_COUNT;
  return joinWithAnd([
    ...fileNames.slice(0, MAX_NAMED_FILE_COUNT),
    ...(otherCount > 0 ? [formatCount(otherCount, 'other')] : []),
  ]);
}
