import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { splitTask } from '../progress';
import { nameBookFile } from './file-name';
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

/** How far below the size of an email a second attempt aims. */
const RETRY_FRACTION = 0.95;

export type MakeServices = PrepareServices &
  Pick<AppServices, 'imageProcessor'>;

export interface Storybook {
  /** Holds the volumes and nothing else. The caller deletes it. */
  directory: string;
  volumes: StorybookFile[];
}

/** Leaves out what `reviewStorybook` lists as omissions. Failure or cancellation leaves no file. */
export async function makeStorybook(
  services: MakeServices,
  request: BookRequest,
  task: TaskOptions,
): Promise<Storybook> {
  const phases = splitTask(task, { read: 1, write: 9 });
  const book = await prepareBook(services, request, phases.read);
  const directory = await createWorkDirectory(services.fileSystem);
  try {
    const limit = getVolumeLimit(request.options);
    const volumes = await writeVolumes(
      services,
      { book, limit, directory },
      phases.write,
    );
    return { directory, volumes };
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
): Promise<StorybookFile[]> {
  const { book, limit, directory } = request;
  const layouts = await layoutBook(book, limit, signal);
  const volumes: StorybookFile[] = [];
  for (const [index, layout] of layouts.entries()) {
    const volume = await writeVolume(services, layout, request, {
      signal,
      onProgress: progress => onProgress((index + progress) / layouts.length),
    });
    const excess = volume.byteCount / MAX_EMAIL_BYTE_COUNT;
    if (book.preferences.quality === 'email' && excess > 1 && layout.canSplit) {
      await services.fileSystem.deletePath(directory);
      await services.fileSystem.createDirectory(directory);
      const maxCost = (layout.cost / excess) * RETRY_FRACTION;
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

function writeVolume(
  services: MakeServices,
  { cover, pages }: VolumeLayout,
  { book: { fontSet, preferences }, directory }: VolumesRequest,
  task: TaskOptions,
): Promise<StorybookFile> {
  const { quality } = preferences;
  return writeStorybook(
    services,
    {
      ...nameBookFile(cover, quality === 'printShop' ? 'interior' : null),
      pages,
      directory,
      fontSet,
      isEmail: quality === 'email',
    },
    task,
  );
}
