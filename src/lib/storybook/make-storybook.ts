import { MIN_INTERIOR_PAGE_COUNT } from '@/domain/print-shop';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import { truncateToLength } from '@/domain/text';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { splitTask } from '../progress';
import type { BookCover } from './book-content';
import type { Omissions } from './find-omissions';
import type { VolumeLayout } from './layout/layout-storybook';
import type { VolumeLimit } from './layout/split-volume';
import { getVolumeLimit } from './layout/volume-limits';
import {
  layoutBook,
  prepareBook,
  type PreparedBook,
  type PrepareServices,
} from './prepare-book';
import type { BookRequest } from './read-book-content';
import { writeStorybook, type StorybookFile } from './write-storybook';

/** Leaves space in a file name for the volume's number. */
const MAX_VOLUME_TITLE_LENGTH = 36;
/** How far below the size of an email a second attempt aims. */
const RETRY_SHARE = 0.95;

type MakeServices = PrepareServices & Pick<AppServices, 'imageProcessor'>;

export interface StorybookRequest extends BookRequest {
  /** Set once the user has seen the omissions and chosen to go on. */
  acceptsOmissions: boolean;
}

interface StorybookVolume extends StorybookFile {
  cover: BookCover;
  /** How many more pages a print shop needs to bind it. Always 0 for another output. */
  missingPageCount: number;
}

export type StorybookResult =
  | { kind: 'omissions'; omissions: Omissions }
  /** `directory` holds the volumes and nothing else. The caller deletes it. */
  | { kind: 'volumes'; directory: string; volumes: StorybookVolume[] };

/** Failure or cancellation leaves no file. This module loads pdfkit and fontkit, so screens import it dynamically. */
export async function makeStorybook(
  services: MakeServices,
  request: StorybookRequest,
  task: TaskOptions,
): Promise<StorybookResult> {
  const phases = splitTask(task, { read: 1, write: 9 });
  const book = await prepareBook(services, request, phases.read);
  const { omissions } = book;
  if (omissions && !request.acceptsOmissions)
    return { kind: 'omissions', omissions };

  const directory = await createWorkDirectory(services.fileSystem);
  try {
    const limit = getVolumeLimit(request.options);
    const volumes = await writeVolumes(
      services,
      { book, limit, directory },
      phases.write,
    );
    return { kind: 'volumes', directory, volumes };
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}

interface VolumesRequest {
  book: PreparedBook;
  limit: VolumeLimit;
  directory: string;
}

/** An email's size is estimated, so the work restarts with a lower limit when a volume is too large. */
async function writeVolumes(
  services: MakeServices,
  request: VolumesRequest,
  { signal, onProgress }: TaskOptions,
): Promise<StorybookVolume[]> {
  const { book, limit, directory } = request;
  const layouts = await layoutBook(book, limit, signal);
  const volumes: StorybookVolume[] = [];
  for (const [index, layout] of layouts.entries()) {
    const volume = await writeVolume(services, layout, request, {
      signal,
      onProgress: progress => onProgress((index + progress) / layouts.length),
    });
    const excess = volume.byteCount / MAX_EMAIL_BYTE_COUNT;
    if (book.preferences.quality === 'email' && excess > 1 && layout.canSplit) {
      await services.fileSystem.deletePath(directory);
      await services.fileSystem.createDirectory(directory);
      const maxCost = (layout.cost / excess) * RETRY_SHARE;
      return writeVolumes(
        services,
        { ...request, limit: { ...limit, maxCost } },
        { signal, onProgress },
      );
    }
    volumes.push(volume);
  }
  return volumes;
}

async function writeVolume(
  services: MakeServices,
  { cover, pages }: VolumeLayout,
  { book: { fontSet, preferences }, directory }: VolumesRequest,
  task: TaskOptions,
): Promise<StorybookVolume> {
  const { quality } = preferences;
  const title =
    cover.note === null
      ? cover.title
      : `${truncateToLength(cover.title, MAX_VOLUME_TITLE_LENGTH)}, ${cover.note}`;
  const file = await writeStorybook(
    services,
    {
      pages,
      title,
      fileName: title,
      directory,
      fontSet,
      isEmail: quality === 'email',
    },
    task,
  );
  const minPageCount = quality === 'printShop' ? MIN_INTERIOR_PAGE_COUNT : 0;
  return {
    ...file,
    cover,
    missingPageCount: Math.max(minPageCount - pages.length, 0),
  };
}
