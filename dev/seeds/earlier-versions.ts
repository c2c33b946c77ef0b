import { v4 as createUuid } from 'uuid';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { createStory } from '@/lib/stories/create-story';
import { InMemoryCloudStore } from '../cloud/in-memory-cloud-store';
import { syncOnce } from '../cloud/sync-once';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';

const WORDINGS = [
  { title: 'The fair', text: 'Dad won a coconut.' },
  {
    title: 'The summer fair',
    text: 'Dad won a coconut and carried it round all afternoon like a trophy. We were allowed two goes on the swingboats.',
  },
  {
    title: 'The summer fair on the green',
    text: 'Dad won a coconut. Nobody knew how to open it.',
  },
];

/** A moment that another phone has reworded twice. */
export function seedDevice(device: NodeDevice): Promise<void> {
  const cloud = new InMemoryCloudStore();
  return withTemporaryDevice(async otherPhone => {
    const story = await createStory(otherPhone, 'Margaret’s story');
    const moment = { id: createUuid(), storyId: story.id };
    for (const wording of WORDINGS) {
      await saveMoment(
        otherPhone,
        createMomentInput({
          ...moment,
          ...wording,
          startDate: '1965-01-01',
          precision: 'year',
        }),
      );
      await syncOnce(otherPhone, cloud);
      await syncOnce(device, cloud);
    }
  });
}
