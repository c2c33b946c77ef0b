import { seedDemoStory } from '../demo/demo-story';
import type { NodeDevice } from '../node/node-device';

export function seedDevice(device: NodeDevice): Promise<void> {
  return seedDemoStory(device, { isPremium: false });
}
