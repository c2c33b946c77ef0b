import { MAX_PHOTO_MEGABYTES } from '../photo';
import { formatCount, joinWithAnd } from '../text';

const MAX_NAMED_FILE_COUNT = 3;

interface Omissions {
  duplicateCount: number;
  unreadableFileNames: string[];
  undatedCount: number;
}

/** Says which of the picked photos will not be saved. Returns an empty string for none. */
export function describeOmissions({
  duplicateCount,
  unreadableFileNames,
  undatedCount,
}: Omissions): string {
  const otherCount = unreadableFileNames.length - MAX_NAMED_FILE_COUNT;
  const names = [
    ...unreadableFileNames.slice(0, MAX_NAMED_FILE_COUNT),
    ...(otherCount > 0 ? [formatCount(otherCount, 'other')] : []),
  ];
  return [
    undatedCount > 0 &&
      `${formatCount(undatedCount, 'moment below needs', 'moments below need')} a year.`,
    duplicateCount > 0 &&
      `${formatCount(duplicateCount, 'photo is', 'photos are')} already in your story.`,
    names.length > 0 &&
      `${joinWithAnd(names)} couldn’t be opened. Heartwood takes photos of up to ${MAX_PHOTO_MEGABYTES} MB.`,
  ]
    .filter(Boolean)
    .join('\n');
}
