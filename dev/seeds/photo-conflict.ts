import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { v4 as createUuid } from 'uuid';
import { setAttachmentStatus } from '@/db/repositories/attachments';
import { NO_ADJUSTMENT } from '@/domain/adjustment/edit-adjustment';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { importPhoto } from '@/lib/photos/import-photo';
import { deletePhotoFiles } from '@/lib/photos/photo-files';
import { renderAdjustedImage } from '@/lib/photos/render-adjusted-image';
import { recordReplacedCaption } from '@/lib/photos/save-photo-edit';
import { editPhoto } from '@/lib/photos/write-photos';
import { createStory } from '@/lib/stories/create-story';
import type { NodeDevice } from '../node/node-device';
import { PROJECT_DIRECTORY } from '../project-directory';

/** An adjusted photo that two phones captioned, and whose original has not arrived. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const { database, fileSystem } = device;
  const { id: storyId } = await createStory(device, 'Margaret’s story');
  const sourcePath = `${fileSystem.cacheDirectory}/harbour.jpg`;
  await fileSystem.writeBytes(
    sourcePath,
    await readFile(
      path.join(PROJECT_DIRECTORY, 'dev/demo/illustrations/harbour.jpg'),
    ),
  );
  const photo = await importPhoto(device, sourcePath);
  const adjusted = await renderAdjustedImage(device, photo, {
    ...NO_ADJUSTMENT,
    isRevived: true,
  });
  const moment = createMomentInput({
    id: createUuid(),
    storyId,
    title: 'The harbour',
    startDate: '1965-01-01',
    precision: 'year',
    photos: [{ ...photo, adjusted, caption: 'Dad’s boat' }],
  });
  await saveMoment(device, moment);

  const caption = 'The Provider, the summer before Dad sold her';
  await database.write(async transaction => {
    await recordReplacedCaption(transaction, photo.id, { base: '', caption });
    await editPhoto(
      transaction,
      { id: photo.id, storyId, ownerId: moment.id },
      { caption },
    );
    await setAttachmentStatus(transaction, [photo.id], 'downloading');
  });
  await deletePhotoFiles(fileSystem, [photo.id]);
}
