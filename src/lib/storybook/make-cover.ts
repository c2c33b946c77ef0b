import type { CoverSize } from '@/domain/cover-size';
import type { CoverStyle } from '@/domain/cover-style';
import { getCoverInterior, type Interiors } from '@/domain/print-order';
import {
  DEFAULT_STORYBOOK_OPTIONS,
  formatVolumeNote,
} from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import type { TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { splitTask } from '../progress';
import { getBackCoverText } from './back-cover-text';
import { nameBookFile } from './file-name';
import { layoutWraparoundCover } from './layout/wraparound-cover';
import type { MakeServices } from './make-storybook';
import { prepareBook } from './prepare-book';
import type { BookRequest } from './read-book-content';
import { writeStorybook, type StorybookFile } from './write-storybook';

export interface CoverRequest extends Pick<BookRequest, 'story' | 'selection'> {
  coverStyle: CoverStyle;
  order: Interiors;
  volumeIndex: number;
  size: CoverSize;
}

/** `directory` holds the file and nothing else. The caller deletes it. */
export type CoverFile = StorybookFile & { directory: string };

/** Writes one volume's wraparound cover. It takes the page count from `order`, and lays out no interior. */
export async function makeCover(
  services: MakeServices,
  { story, selection, coverStyle, order, volumeIndex, size }: CoverRequest,
  task: TaskOptions,
): Promise<CoverFile> {
  const phases = splitTask(task, { read: 2, write: 1 });
  const { content, fontSet } = await prepareBook(
    services,
    { story, selection, options: DEFAULT_STORYBOOK_OPTIONS },
    phases.read,
  );
  const note = formatVolumeNote(volumeIndex, order.pageCounts.length);
  const cover = { ...content.cover, note };
  const page = layoutWraparoundCover({
    cover,
    backParagraphs: getBackCoverText(content),
    size,
    interior: getCoverInterior(order, volumeIndex),
    theme: COVER_THEMES[coverStyle],
    measureText: (text, style) => fontSet.measureText(text, style),
  });

  const directory = await createWorkDirectory(services.fileSystem);
  try {
    const file = await writeStorybook(
      services,
      {
        ...nameBookFile(cover, 'cover'),
        pages: [page],
        directory,
        fontSet,
        isEmail: false,
      },
      phases.write,
    );
    return { ...file, directory };
  } catch (error) {
    await services.fileSystem.deletePath(directory);
    throw error;
  }
}
