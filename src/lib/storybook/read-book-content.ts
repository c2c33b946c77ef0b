import { getLocalDate } from '@/domain/dates';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { getPhotoFileName } from '@/domain/photo';
import type { StorybookOptions } from '@/domain/storybook';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { getAttachmentDirectory, getPhotoPath } from '../photos/photo-files';
import {
  listShareableMoments,
  listShareableNarrations,
  readFamilyAndTaggedFriends,
} from '../shareable-story';
import { runInSlices } from '../time-slicing';
import {
  buildBookContent,
  type BookContent,
  type BookSource,
  type BookStory,
} from './book-content';

/** Everything that the user chooses about a book. */
export interface BookRequest {
  story: BookStory;
  selection: MomentSelection;
  options: StorybookOptions;
}

export type ContentServices = Pick<
  AppServices,
  'clock' | 'database' | 'fileSystem'
>;

export async function readBookContent(
  { clock, database, fileSystem }: ContentServices,
  { story, selection, options }: BookRequest,
  task: TaskOptions,
): Promise<BookContent> {
  const records = await database.read(async connection => {
    const moments = await listShareableMoments(connection, selection, task);
    return {
      moments,
      narrations: await listShareableNarrations(connection, moments),
      ...(await readFamilyAndTaggedFriends(
        connection,
        selection.storyId,
        moments,
      )),
    };
  });
  const steps = buildBookContent({
    ...records,
    story,
    openerPhotoIds: options.openerPhotoIds,
    findPhoto: await createPhotoFinder(fileSystem),
    today: getLocalDate(clock.getTime()),
  });
  return runInSlices(steps, task.signal);
}

/** Only a full-size file is printed: a thumbnail would be blurred on paper. */
async function createPhotoFinder(
  fileSystem: FileSystem,
): Promise<BookSource['findPhoto']> {
  const entries = await fileSystem.listDirectory(
    getAttachmentDirectory(fileSystem),
  );
  const byteCountsByName = new Map(
    entries.map(({ name, size }) => [name, size]),
  );
  return ({ id: imageId, recordId, width, height, blurhash, caption }) => {
    const byteCount = byteCountsByName.get(getPhotoFileName(imageId, 'full'));
    if (byteCount === undefined) return null;
    const path = getPhotoPath(fileSystem, imageId, 'full');
    return {
      id: recordId,
      imageId,
      path,
      byteCount,
      width,
      height,
      blurhash,
      caption: caption.trim(),
    };
  };
}
