import { v4 as createUuid } from 'uuid';
import { deleteRecords, insertRecords } from '@/db/records';
import { createStory } from '@/lib/stories/create-story';
import { InMemoryCloudStore } from '../cloud/in-memory-cloud-store';
import { syncOnce } from '../cloud/sync-once';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';

/** An open story that another phone has replaced with a copy, as a restore does. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const cloud = new InMemoryCloudStore();
  const story = await createStory(device, 'Margaret’s story');
  await syncOnce(device, cloud);
  await withTemporaryDevice(async otherPhone => {
    await syncOnce(otherPhone, cloud);
    await otherPhone.database.write(async transaction => {
      await insertRecords(transaction, 'story', [
        { ...story, id: createUuid() },
      ]);
      await deleteRecords(transaction, 'story', [story.id]);
    });
    await syncOnce(otherPhone, cloud);
  });
  await syncOnce(device, cloud);
}
