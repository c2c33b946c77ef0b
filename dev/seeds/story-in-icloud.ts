import { createICloudStore } from '@/lib/cloud/icloud-store';
import { createDirectoryICloudDrive } from '../cloud/directory-icloud-drive';
import { syncOnce } from '../cloud/sync-once';
import { seedDemoStory } from '../demo/demo-story';
import { withTemporaryDevice, type NodeDevice } from '../node/node-device';

/** A new phone, whose iCloud holds the story that an older phone uploaded. */
export function seedDevice({ fileSystem }: NodeDevice): Promise<void> {
  const drive = createDirectoryICloudDrive(fileSystem);
  return withTemporaryDevice(async olderPhone => {
    await seedDemoStory(olderPhone, { isPremium: false });
    await syncOnce(
      olderPhone,
      createICloudStore(drive, fileSystem, 'margaret'),
    );
  });
}
