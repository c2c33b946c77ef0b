import { seedGeneratedStory } from '../demo/generated-story';
import type { NodeDevice } from '../node/node-device';

export async function seedDevice(device: NodeDevice): Promise<void> {
  await seedGeneratedStory(device, { momentCount: 100 });
}
