import { v4 as createUuid } from 'uuid';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { importPhoto } from '@/lib/photos/import-photo';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { createStory } from '@/lib/stories/create-story';
import { importIllustration } from '../demo/import-illustration';
import type { NodeDevice } from '../node/node-device';

const TITLES_BY_ILLUSTRATION = {
  harbour: 'The boats come in',
  fair: 'The hiring fair, and the goldfish that lived eleven years',
  dance: 'A dance at the Spa',
};

/** Each moment's photo is an illustration's thumbnail, which is too small to print sharply. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const story = await createStory(device, 'Margaret’s story');
  for (const [name, title] of Object.entries(TITLES_BY_ILLUSTRATION)) {
    const { id } = await importIllustration(device, name);
    const thumbnailPath = getPhotoPath(device.fileSystem, id, 'thumbnail');
    const input = createMomentInput({
      id: createUuid(),
      storyId: story.id,
      title,
      startDate: '1964-01-01',
      precision: 'year',
      photos: [await importPhoto(device, thumbnailPath)],
    });
    await saveMoment(device, input);
  }
}
