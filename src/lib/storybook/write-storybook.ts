import type { StorybookPreferences } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import { readStrippedJpeg } from '../photos/stripped-jpeg';
import { listBookMoments, type BookContent } from './book-content';
import type { FontSet } from './fonts/font-set';
import { layoutStorybook } from './layout/layout-storybook';
import type { BookPhoto, Page } from './layout/page';
import { createPhotoDownsampler } from './pdf/email-photos';
import type { LoadJpeg } from './pdf/jpeg';
import { PdfAssembler } from './pdf/pdf-assembler';
import { PdfCanvas } from './pdf/pdf-canvas';
import { forEachPrefetched } from './prefetch';
import { splitTask } from '../progress';
import type { Steps } from '@/domain/steps';
import { runInSlices, runSlice } from '@/lib/time-slicing';

/** At email quality, each of these photos is being decoded. */
const PHOTO_PREFETCH_COUNT = 3;

type WriteServices = Pick<AppServices, 'fileSystem' | 'imageProcessor'>;

interface WriteRequest {
  content: BookContent;
  fontSet: FontSet;
  preferences: StorybookPreferences;
}

export interface StorybookFile {
  /** Holds the file and nothing else. The caller deletes it. */
  directory: string;
  path: string;
  pageCount: number;
  byteCount: number;
  /** Photos whose files are damaged. Each is printed as a blank panel. */
  damagedPhotoCount: number;
}

/** Writes the PDF into the cache. Failure or cancellation leaves no file. */
export async function writeStorybook(
  services: WriteServices,
  request: WriteRequest,
  task: TaskOptions,
): Promise<StorybookFile> {
  const directory = await createWorkDirectory(services.fileSystem);
  try {
    return await new BookWriter(services, request, directory, task).writePdf();
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}

/** Lays out and draws the pages while the file system copies the photos. */
class BookWriter {
  private readonly path: string;
  private readonly temporaryDirectory: string;
  private readonly photos: BookPhoto[];
  /** The layout has about one step for each moment and each person. */
  private readonly layoutStepCount: number;
  private readonly assembler: PdfAssembler;
  private readonly canvas: PdfCanvas;
  private readonly phases: Record<'text' | 'photos', TaskOptions>;
  /** From 0 to 1: the layout is the first half, and the drawing the second. */
  private textProgress = 0;

  constructor(
    private readonly services: WriteServices,
    private readonly request: WriteRequest,
    private readonly directory: string,
    private readonly task: TaskOptions,
  ) {
    const { content, fontSet, preferences } = request;
    const moments = listBookMoments(content);
    this.path = `${directory}/${toFileName(content.cover.title, 'pdf')}`;
    this.temporaryDirectory = `${directory}/parts`;
    this.photos = moments.flatMap(moment => moment.photos);
    this.layoutStepCount = 1 + moments.length + content.family.nodes.length;
    this.assembler = new PdfAssembler(services.fileSystem, {
      outputPath: this.path,
      temporaryPath: `${this.temporaryDirectory}/pages`,
    });
    this.canvas = new PdfCanvas(fontSet, {
      title: content.cover.title,
      isCompressed: preferences.quality === 'email',
      onData: bytes => this.assembler.queueBytes(bytes),
    });
    this.phases = splitTask(task, {
      text: 2 * this.layoutStepCount,
      photos: this.photos.length,
    });
  }

  async writePdf(): Promise<StorybookFile> {
    const { assembler, canvas, directory, path } = this;
    const { fileSystem } = this.services;
    const { signal } = this.task;
    await fileSystem.createDirectory(this.temporaryDirectory);
    await runInSlices(canvas.addPlaceholders(this.photos), signal);
    assembler.endHead();

    const { pageSteps, loadJpeg } = await this.planWork();
    const damagedPhotoCount = await this.writePhotos(loadJpeg, pageSteps);
    await runInSlices(pageSteps, signal, () => assembler.flushPages());
    await canvas.endDocument();
    const byteCount = await assembler.finish();
    await fileSystem.deletePath(this.temporaryDirectory);
    throwIfCancelled(signal);
    const { pageCount } = canvas;
    return { directory, path, pageCount, byteCount, damagedPhotoCount };
  }

  /** At email quality the layout comes first, because it decides each photo's size. */
  private async planWork(): Promise<{ pageSteps: Steps; loadJpeg: LoadJpeg }> {
    const { services, temporaryDirectory } = this;
    if (this.request.preferences.quality === 'print') {
      return {
        pageSteps: this.layoutAndDrawPages(),
        loadJpeg: ({ path }) => readStrippedJpeg(services.fileSystem, path),
      };
    }
    const pages = await runInSlices(this.layoutPages(), this.task.signal);
    return {
      pageSteps: this.drawPages(pages),
      loadJpeg: createPhotoDownsampler(services, pages, temporaryDirectory),
    };
  }

  /** Spreads `pageSteps` evenly over the copies. Returns the number of damaged photos. */
  private async writePhotos(
    loadJpeg: LoadJpeg,
    pageSteps: Steps,
  ): Promise<number> {
    const { assembler, canvas, photos } = this;
    let finishedCount = 0;
    let damagedCount = 0;
    const isTextAhead = (): boolean =>
      this.textProgress > finishedCount / photos.length;
    await forEachPrefetched(
      photos,
      PHOTO_PREFETCH_COUNT,
      loadJpeg,
      async (photo, jpeg) => {
        if (jpeg) {
          await assembler.appendPhoto(canvas.getObjectNumber(photo), jpeg, () =>
            runSlice(pageSteps, isTextAhead),
          );
          await assembler.flushPages();
        } else {
          damagedCount++;
        }
        this.phases.photos.onProgress(++finishedCount / photos.length);
        throwIfCancelled(this.task.signal);
      },
    );
    return damagedCount;
  }

  private *layoutAndDrawPages(): Steps {
    yield* this.drawPages(yield* this.layoutPages());
  }

  private *layoutPages(): Steps<Page[]> {
    const { content, fontSet, preferences } = this.request;
    const steps = layoutStorybook(content, preferences, (text, style) =>
      fontSet.measureText(text, style),
    );
    for (let stepCount = 1; ; stepCount++) {
      const step = steps.next();
      const progress = step.done ? 1 : stepCount / this.layoutStepCount;
      this.reportTextProgress(Math.min(progress, 1) / 2);
      if (step.done) return step.value;
      yield;
    }
  }

  private *drawPages(pages: Page[]): Steps {
    for (const [index, page] of pages.entries()) {
      this.canvas.drawPage(page);
      this.reportTextProgress((1 + (index + 1) / pages.length) / 2);
      yield;
    }
  }

  private reportTextProgress(progress: number): void {
    this.textProgress = progress;
    this.phases.text.onProgress(progress);
  }
}
