import { findActiveStory } from '@/db/repositories/stories';
import { queueExtensionShare } from '../demo/queue-extension-share';
import { SHARED_PHOTO_NAMES } from '../demo/shared-photo-names';
import type { NodeDevice } from '../node/node-device';
import { StandInShareInbox } from '../stand-in-share-inbox';
import { seedDevice as seedSharedPhotos } from './shared-photos';

/** The demo story, and a share that the iOS Share Extension has queued for it. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const { database, fileSystem } = device;
  await seedSharedPhotos(device);
  const story = await database.read(findActiveStory);
  if (!story) throw new Error('the shared-photos seed has no story');
  await queueExtensionShare(
    { ...device, shareInbox: new StandInShareInbox(fileSystem) },
    { storyId: story.id },
    SHARED_PHOTO_NAMES.map(name => `${fileSystem.cacheDirectory}/${name}`),
  );
}
