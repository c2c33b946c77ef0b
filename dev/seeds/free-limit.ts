import { seedGeneratedStory } from '../demo/generated-story';
import { setPremium } from '../demo/set-premium';
import { FREE_LIMITS } from '@/domain/limits';
import type { NodeDevice } from '../node/node-device';

export async function seedDevice(device: NodeDevice): Promise<void> {
  await seedGeneratedStory(device, { momentCount: FREE_LIMITS.moments });
  await setPremium(device, false);
}
