import { deleteRecords } from '@/db/records';
import { listMoments } from '@/db/repositories/moments';
import { listPeople } from '@/db/repositories/people';
import { findActiveStory } from '@/db/repositories/stories';
import { createStory } from '@/lib/stories/create-story';
import { deleteStory, switchStory } from '@/lib/stories/manage-stories';
import type { NodeDevice } from '../node/node-device';
import { seedDevice as seedDemo } from './demo';

export async function seedDevice(device: NodeDevice): Promise<void> {
  await seedDemo(device);
  const story = await device.database.read(findActiveStory);
  if (!story) throw new Error('seed demo created no story');
  const storyId = story.id;

  await createStory(device, 'Arthur Hale: the years at sea, 1944 to 1962');
  await createStory(device, story.name);
  await deleteStory(device, (await createStory(device, 'A first try')).id);
  await deleteStory(device, (await createStory(device, 'A first try')).id);
  await switchStory(device, storyId);
  await device.database.write(async transaction => {
    const people = await listPeople(transaction, storyId);
    const personIds = people.slice(-1).map(({ id }) => id);
    await deleteRecords(transaction, 'person', personIds);
    const moments = await listMoments(transaction, { storyId });
    const momentIds = moments.slice(0, 2).map(({ id }) => id);
    await deleteRecords(transaction, 'moment', momentIds);
    const photos = moments.slice(2).flatMap(moment => moment.photos);
    const photoIds = photos.slice(0, 1).map(({ id }) => id);
    await deleteRecords(transaction, 'photo', photoIds);
  });
}
