import { seedGeneratedFamily } from '../demo/generated-family';
import { seedGeneratedStory } from '../demo/generated-story';
import type { NodeDevice } from '../node/node-device';

export async function seedDevice(device: NodeDevice): Promise<void> {
  const story = await seedGeneratedStory(device, { momentCount: 20 });
  await seedGeneratedFamily(device, { storyId: story.id, personCount: 2000 });
}
