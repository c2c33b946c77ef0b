import type { Steps } from '@/domain/steps';
import type { BookChapter } from '../book-chapters';
import { isTitleOnly } from '../book-moments';
import {
  layoutChapterBanner,
  layoutChapterHeading,
  layoutChapterOpener,
} from './chapter-opener';
import { layoutListRow } from './dated-list';
import { addMoment } from './moment-flow';
import type { LayoutContext, Page } from './page';
import { PageFlow } from './page-flow';

/** Chapters run on from one to the next. Only an opening photo starts a new page. */
export function* layoutChapters(
  chapters: BookChapter[],
  firstPageNumber: number,
  context: LayoutContext,
): Steps<Page[]> {
  const flow = new PageFlow(firstPageNumber, context);
  for (const chapter of chapters) {
    openChapter(flow, chapter, context);
    let followsMoment = false;
    for (const moment of chapter.moments) {
      if (isTitleOnly(moment)) {
        flow.addItems(layoutListRow(moment, { followsMoment }, context));
      } else {
        addMoment(flow, moment, context);
      }
      followsMoment = !isTitleOnly(moment);
      yield;
    }
  }
  return flow.finishPages();
}

function openChapter(
  flow: PageFlow,
  chapter: BookChapter,
  context: LayoutContext,
): void {
  const { openerPhoto } = chapter;
  if (openerPhoto && !flow.isSparse) {
    flow.addPage(pageNumber =>
      layoutChapterOpener(chapter, openerPhoto, pageNumber, context),
    );
    return;
  }
  flow.addItems([layoutChapterHeading(chapter, context)]);
  if (openerPhoto) flow.addItems([layoutChapterBanner(openerPhoto, context)]);
}
