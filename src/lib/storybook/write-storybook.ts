import type { StorybookPreferences } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import type { BookContent } from './book-content';
import type { FontSet } from './fonts/font-set';
import { layoutStorybook } from './layout/layout-storybook';
import {
  computeEmailDpi,
  listPhotoElements,
  readPageImages,
} from './pdf/page-images';
import { PdfCanvas } from './pdf/pdf-canvas';
import { PdfFileWriter } from './pdf/pdf-file-writer';
import { runInSlices } from './time-slicing';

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
  /** Photos whose files are damaged. Each is printed as an empty frame. */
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
  { signal, onProgress }: TaskOptions,
): Promise<StorybookFile> {
  const canvas = new PdfCanvas(content.cover.title, fontSet);
  const pages = await runInSlices(
    layoutStorybook(content, preferences, (text, style) =>
      canvas.measureText(text, style),
    ),
    signal,
  );
  const downsampling =
    preferences.quality === 'email'
      ? { dpi: computeEmailDpi(pages), scratchPath: `${directory}/photo.jpg` }
      : null;

  const path = `${directory}/${toFileName(content.cover.title, 'pdf')}`;
  const writer = new PdfFileWriter(canvas.document, services.fileSystem, path);
  let damagedPhotoCount = 0;
  for (const [index, page] of pages.entries()) {
    throwIfCancelled(signal);
    const images = await readPageImages(services, page, downsampling);
    damagedPhotoCount += listPhotoElements(page).length - images.size;
    canvas.drawPage(page, images);
    await writer.flushChunks();
    // Whole percents spare the screen a render for each of thousands of pages.
    onProgress(Math.floor((100 * (index + 1)) / pages.length) / 100);
  }
  await writer.finishFile();
  throwIfCancelled(signal);
  const { byteCount } = writer;
  return {
    directory,
    path,
    pageCount: pages.length,
    byteCount,
    damagedPhotoCount,
  };
}
