import { takeDailySnapshot } from '@/lib/recovery/maintain-database';
import type { NodeDevice } from '../node/node-device';
import { seedDevice as seedDemo } from './demo';

/** The demo story with a snapshot of its database. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  await seedDemo(device);
  await takeDailySnapshot(device);
}
