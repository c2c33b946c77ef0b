import type { Steps } from '@/domain/steps';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { toFileName } from '../files/export-files';
import { readStrippedJpeg } from '../photos/stripped-jpeg';
import { splitTask } from '../progress';
import { runInSlices } from '../time-slicing';
import type { FontSet } from './fonts/font-set';
import type { Page } from './layout/page';
import { createPhotoDownsampler } from './pdf/email-photos';
import type { LoadJpeg } from './pdf/jpeg';
import { PdfCanvas } from './pdf/pdf-canvas';
import { PdfFile } from './pdf/pdf-file';
import { PhotoUpdate } from './pdf/photo-update';
import { forEachPrefetched } from './prefetch';

/** For an email, each of these photos is being decoded. */
const PHOTO_PREFETCH_COUNT = 3;

type WriteServices = Pick<AppServices, 'fileSystem' | 'imageProcessor'>;

interface WriteRequest {
  pages: Page[];
  /** The document's title, which a PDF reader shows. */
  title: string;
  /** Without the extension. */
  fileName: string;
  directory: string;
  fontSet: FontSet;
  /** Downsamples the photos and compresses the text. */
  isEmail: boolean;
}

export interface StorybookFile {
  path: string;
  pageCount: number;
  byteCount: number;
  /** Photos whose files are damaged. Each is printed as a blank panel. */
  damagedPhotoCount: number;
}

/** Writes the PDF into `directory`, which the caller deletes after a failure too. */
export async function writeStorybook(
  services: WriteServices,
  { pages, title, fileName, fontSet, directory, isEmail }: WriteRequest,
  task: TaskOptions,
): Promise<StorybookFile> {
  const { fileSystem } = services;
  const path = `${directory}/${toFileName(fileName, 'pdf')}`;
  const photoElements = pages.flatMap(({ elements }) =>
    elements.filter(element => element.kind === 'photo'),
  );
  const phases = splitTask(task, {
    pages: pages.length,
    photos: photoElements.length,
  });
  const file = new PdfFile(fileSystem, path);
  const canvas = new PdfCanvas(fontSet, {
    title,
    isCompressed: isEmail,
    onData: bytes => file.queueBytes(bytes),
  });
  // pdfkit's browser stream has no backpressure, so the file is flushed between slices.
  await runInSlices(drawPages(canvas, pages, phases.pages), task.signal, () =>
    file.flushChunks(),
  );
  await canvas.endDocument();

  const resizeDirectory = `${directory}/photos`;
  await fileSystem.createDirectory(resizeDirectory);
  const loadJpeg: LoadJpeg = isEmail
    ? createPhotoDownsampler(services, photoElements, resizeDirectory)
    : photoPath => readStrippedJpeg(fileSystem, photoPath);
  const damagedPhotoCount = await appendPhotos(
    file,
    canvas,
    loadJpeg,
    phases.photos,
  );
  await file.flushChunks();
  await fileSystem.deletePath(resizeDirectory);
  throwIfCancelled(task.signal);
  const { byteCount } = file;
  const pageCount = pages.length;
  return { path, pageCount, byteCount, damagedPhotoCount };
}

function* drawPages(
  canvas: PdfCanvas,
  pages: Page[],
  { onProgress }: TaskOptions,
): Steps {
  for (const [index, page] of pages.entries()) {
    canvas.drawPage(page);
    onProgress((index + 1) / pages.length);
    yield;
  }
}

/** Returns the number of damaged photos, whose placeholders remain. */
async function appendPhotos(
  file: PdfFile,
  canvas: PdfCanvas,
  loadJpeg: LoadJpeg,
  { signal, onProgress }: TaskOptions,
): Promise<number> {
  const update = new PhotoUpdate(file, canvas.srgbObjectNumber);
  const placeholders = canvas.listPlaceholders();
  let finishedCount = 0;
  let damagedCount = 0;
  await forEachPrefetched(
    placeholders,
    PHOTO_PREFETCH_COUNT,
    ({ path }) => loadJpeg(path),
    async ({ objectNumber }, jpeg) => {
      if (jpeg) await update.appendPhoto(objectNumber, jpeg);
      else damagedCount++;
      onProgress(++finishedCount / placeholders.length);
      throwIfCancelled(signal);
    },
  );
  update.endUpdate();
  return damagedCount;
}
