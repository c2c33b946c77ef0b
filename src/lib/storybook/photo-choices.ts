import type { TaskOptions } from '../cancellation';
import { listBookMoments } from './book-content';
import type { MomentPhoto } from './book-moments';
import { listOpenerCandidates } from './choose-photos';
import {
  readBookContent,
  type BookRequest,
  type ContentServices,
} from './read-book-content';

export interface PhotoChoice {
  /** The user's choice, or else the default. */
  photo: MomentPhoto | null;
  candidates: MomentPhoto[];
}

export interface PhotoChoices {
  cover: PhotoChoice;
  /** Only the chapters that open on a photo. `chapterId` is the key in `openerPhotoIds`. */
  openers: (PhotoChoice & { chapterId: string; chapterTitle: string })[];
}

/** Reads which photo the cover and each chapter opener use, and which they could. It loads no font. */
export async function readPhotoChoices(
  services: ContentServices,
  request: BookRequest,
  task: TaskOptions,
): Promise<PhotoChoices> {
  const content = await readBookContent(services, request, task);
  return {
    cover: {
      photo: content.cover.photo,
      candidates: [
        ...listBookMoments(content).flatMap(({ photos }) => photos),
        ...content.portraitsByPersonId.values(),
      ],
    },
    openers: content.chapters
      .filter(({ openerPhoto }) => openerPhoto !== null)
      .map(chapter => ({
        chapterId: chapter.id,
        chapterTitle: chapter.title,
        photo: chapter.openerPhoto,
        candidates: listOpenerCandidates(chapter),
      })),
  };
}
