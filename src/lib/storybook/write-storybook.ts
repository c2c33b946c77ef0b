import { chunk } from 'es-toolkit';
import type { StorybookPreferences } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import type { BookContent } from './book-content';
import type { FontSet } from './fonts/font-set';
import { layoutStorybook } from './layout/layout-storybook';
import type { Page } from './layout/page';
import { computeEmailDpi, downsamplePhoto } from './pdf/email-photos';
import { readStrippedJpeg } from './pdf/jpeg';
import { PdfCanvas, type PhotoPlaceholder } from './pdf/pdf-canvas';
import { PdfFile } from './pdf/pdf-file';
import { PhotoUpdate } from './pdf/photo-update';
import { forEachPrefetched } from './prefetch';
import { runInSlices } from './time-slicing';

const PAGES_PER_FLUSH = 16;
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

/** The PDF being written. Each page and each photo is one step. */
interface Output {
  file: PdfFile;
  directory: string;
  finishStep: () => void;
}

/** Writes the PDF into the cache. Failure or cancellation leaves no file. */
export async function writeStorybook(
  services: WriteServices,
  request: WriteRequest,
  task: TaskOptions,
): Promise<StorybookFile> {
  const directory = await createWorkDirectory(services.fileSystem);
  try {
    return await writePdf(services, request, directory, task);
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}

async function writePdf(
  services: WriteServices,
  { content, fontSet, preferences }: WriteRequest,
  directory: string,
  task: TaskOptions,
): Promise<StorybookFile> {
  const path = `${directory}/${toFileName(content.cover.title, 'pdf')}`;
  const file = new PdfFile(services.fileSystem, path);
  const canvas = new PdfCanvas(fontSet, {
    title: content.cover.title,
    isCompressed: preferences.quality === 'email',
    onData: bytes => file.queueBytes(bytes),
  });
  await runInSlices(canvas.prepareFonts(), task.signal);
  const pages = await runInSlices(
    layoutStorybook(content, preferences, (text, style) =>
      canvas.measureText(text, style),
    ),
    task.signal,
  );

  const output = { file, directory, finishStep: trackProgress(pages, task) };
  await writePages(canvas, pages, output, task.signal);
  const damagedPhotoCount = await writePhotos(
    services,
    canvas.placeholders,
    preferences,
    output,
  );
  await file.verifySize();
  throwIfCancelled(task.signal);
  return {
    directory,
    path,
    pageCount: pages.length,
    byteCount: file.byteCount,
    damagedPhotoCount,
  };
}

function trackProgress(
  pages: Page[],
  { signal, onProgress }: TaskOptions,
): Output['finishStep'] {
  const photos = pages.flatMap(page =>
    page.elements.filter(({ kind }) => kind === 'photo'),
  );
  const stepCount = pages.length + photos.length;
  let finishedCount = 0;
  return () => {
    // Whole percents spare the screen a render for each of thousands of steps.
    onProgress(Math.floor((100 * ++finishedCount) / stepCount) / 100);
    throwIfCancelled(signal);
  };
}

/** pdfkit's browser stream has no backpressure, so the pages are flushed in batches. */
async function writePages(
  canvas: PdfCanvas,
  pages: Page[],
  { file, finishStep }: Output,
  signal: AbortSignal,
): Promise<void> {
  function* drawPages(batch: Page[]): Generator<void, void> {
    for (const page of batch) {
      canvas.drawPage(page);
      finishStep();
      yield;
    }
  }
  for (const batch of chunk(pages, PAGES_PER_FLUSH)) {
    await runInSlices(drawPages(batch), signal);
    await file.flushChunks();
  }
  await canvas.endDocument();
}

/** Returns the number of damaged photos, whose placeholders stay. */
async function writePhotos(
  services: WriteServices,
  placeholders: PhotoPlaceholder[],
  { quality }: StorybookPreferences,
  { file, directory, finishStep }: Output,
): Promise<number> {
  const { fileSystem } = services;
  const dpi = computeEmailDpi(placeholders.map(({ element }) => element));
  const resizedDirectory = `${directory}/resized`;
  await fileSystem.createDirectory(resizedDirectory);
  const update = await PhotoUpdate.start(file);
  let damagedPhotoCount = 0;
  await forEachPrefetched(
    placeholders,
    PHOTO_PREFETCH_COUNT,
    ({ element, objectNumber }) =>
      quality === 'email'
        ? downsamplePhoto(services, element, {
            dpi,
            outputPath: `${resizedDirectory}/${objectNumber}.jpg`,
          })
        : readStrippedJpeg(fileSystem, element.photo.path),
    async ({ objectNumber }, jpeg) => {
      if (jpeg) await update.replaceImage(objectNumber, jpeg);
      else damagedPhotoCount++;
      finishStep();
    },
  );
  await update.finish();
  await fileSystem.deletePath(resizedDirectory);
  return damagedPhotoCount;
}
