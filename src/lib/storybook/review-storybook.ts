import type { TaskOptions } from '../cancellation';
import { listBookMoments, type BookContent } from './book-content';
import type { MomentPhoto } from './book-moments';
import type { Omissions } from './find-omissions';
import type { Page } from './layout/page';
import { getPhotoPpi, SHARP_PHOTO_PPI } from './layout/photo-crop';
import { getVolumeLimit } from './layout/volume-limits';
import { layoutBook, prepareBook, type PrepareServices } from './prepare-book';
import type { BookRequest } from './read-book-content';

export interface SoftPhoto {
  photo: MomentPhoto;
  momentId: string;
  momentTitle: string;
  /** Where the book prints it largest. It is never below `MIN_PHOTO_PPI`. */
  ppi: number;
}

export interface StorybookReview {
  omissions: Omissions | null;
  /** In the book's order. Empty for an email, which is read on a screen. */
  softPhotos: SoftPhoto[];
  /** One for each volume. */
  pageCounts: number[];
}

/** Lays the book out without writing a file, for the user to check before the export. */
export async function reviewStorybook(
  services: PrepareServices,
  request: BookRequest,
  task: TaskOptions,
): Promise<StorybookReview> {
  const book = await prepareBook(services, request, task);
  const volumes = await layoutBook(
    book,
    getVolumeLimit(request.options),
    task.signal,
  );
  return {
    omissions: book.omissions,
    softPhotos:
      request.options.quality === 'email'
        ? []
        : listSoftPhotos(
            book.content,
            volumes.flatMap(({ pages }) => pages),
          ),
    pageCounts: volumes.map(({ pages }) => pages.length),
  };
}

function listSoftPhotos(content: BookContent, pages: Page[]): SoftPhoto[] {
  const ppisByPath = new Map<string, number>();
  for (const element of pages.flatMap(({ elements }) => elements)) {
    if (element.kind !== 'photo') continue;
    const { path } = element.photo;
    ppisByPath.set(
      path,
      Math.min(getPhotoPpi(element), ppisByPath.get(path) ?? Infinity),
    );
  }
  return listBookMoments(content).flatMap(({ id, title, photos }) =>
    photos.flatMap(photo => {
      const ppi = Math.round(ppisByPath.get(photo.path) ?? Infinity);
      return ppi < SHARP_PHOTO_PPI
        ? { photo, momentId: id, momentTitle: title, ppi }
        : [];
    }),
  );
}
