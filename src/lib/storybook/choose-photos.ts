// The cover and the chapter openers are the only places that crop a photo.
import { maxBy } from 'es-toolkit';
import { BEFORE_CHAPTER_ID, type BookChapter } from './book-chapters';
import { isTitleOnly, type MomentPhoto } from './book-moments';

/** A chapter with fewer moments that are more than a title opens with a heading. */
const MIN_FULL_CHAPTER_MOMENT_COUNT = 3;
/** In pixels, of the shorter edge. A smaller photo would be lost on a page of its own. */
const MIN_FEATURE_EDGE = 600;
/** In pixels, of the shorter edge. This fills an A4 opener, so more is no better. */
const MAX_USEFUL_FEATURE_EDGE = 1500;

function canFeaturePhoto({ width, height }: MomentPhoto): boolean {
  return Math.min(width, height) >= MIN_FEATURE_EDGE;
}

/** Empty for a chapter below MIN_FULL_CHAPTER_MOMENT_COUNT. */
export function listOpenerCandidates({ moments }: BookChapter): MomentPhoto[] {
  const fullMoments = moments.filter(moment => !isTitleOnly(moment));
  return fullMoments.length < MIN_FULL_CHAPTER_MOMENT_COUNT
    ? []
    : fullMoments.flatMap(({ photos }) => photos).filter(canFeaturePhoto);
}

/** The default is the sharpest photo that is neither on the cover nor repeated on the next page. */
export function chooseOpenerPhoto(
  chapter: BookChapter,
  chosenId: string | undefined,
  coverPhoto: MomentPhoto | null,
): MomentPhoto | null {
  const candidates = listOpenerCandidates(chapter);
  const firstPhotos = chapter.moments.find(
    ({ photos }) => photos.length > 0,
  )?.photos;
  // A portrait is often a second import of a moment's photo, with another id.
  const unrepeated = candidates.filter(
    photo =>
      photo.blurhash !== coverPhoto?.blurhash && !firstPhotos?.includes(photo),
  );
  return (
    candidates.find(({ id }) => id === chosenId) ??
    findLargestPhoto(unrepeated) ??
    findLargestPhoto(candidates) ??
    null
  );
}

/** The storyteller's portrait, or else an upright photo of their life, which the arch crops least. */
export function getDefaultCoverPhoto(
  chapters: BookChapter[],
  selfPortrait: MomentPhoto | undefined,
): MomentPhoto | null {
  if (selfPortrait && canFeaturePhoto(selfPortrait)) return selfPortrait;
  const candidates = chapters
    .filter(({ id }) => id !== BEFORE_CHAPTER_ID)
    .flatMap(({ moments }) => moments.flatMap(({ photos }) => photos))
    .filter(canFeaturePhoto);
  const upright = candidates.filter(({ width, height }) => height >= width);
  return findLargestPhoto(upright) ?? findLargestPhoto(candidates) ?? null;
}

function findLargestPhoto(photos: MomentPhoto[]): MomentPhoto | undefined {
  return maxBy(photos, ({ width, height }) =>
    Math.min(width, height, MAX_USEFUL_FEATURE_EDGE),
  );
}
