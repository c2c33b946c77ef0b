import { writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import type { NodeDevice } from '../node/node-device';
import { seedDevice as seedEmptyStory } from './empty-story';

export async function seedDevice(device: NodeDevice): Promise<void> {
  await seedEmptyStory(device);
  await device.database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, true),
  );
}
