import { v4 as createUuid } from 'uuid';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { createStory } from '@/lib/stories/create-story';
import { InMemoryCloudStore } from '../cloud/in-memory-cloud-store';
import { syncOnce } from '../cloud/sync-once';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';

/** A moment that two phones reworded while apart. */
export function seedDevice(device: NodeDevice): Promise<void> {
  const cloud = new InMemoryCloudStore();
  return withTemporaryDevice(async otherPhone => {
    const story = await createStory(device, 'Margaret’s story');
    const moment = createMomentInput({
      id: createUuid(),
      storyId: story.id,
      title: 'The fair',
      startDate: '1965-01-01',
      precision: 'year',
    });
    await saveMoment(device, moment);
    await syncOnce(device, cloud);
    await syncOnce(otherPhone, cloud);

    await saveMoment(device, {
      ...moment,
      title: 'The summer fair',
      text: 'Dad won a coconut and carried it round all afternoon like a trophy. We were allowed two goes on the swingboats.',
    });
    await saveMoment(otherPhone, {
      ...moment,
      title: 'The summer fair on the green',
      text: 'Dad won a coconut. Nobody knew how to open it.',
    });
    await syncOnce(otherPhone, cloud);
    await syncOnce(device, cloud);
  });
}
