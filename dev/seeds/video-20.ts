import { seedVideoStory } from '../demo/video-story';
import type { NodeDevice } from '../node/node-device';

export function seedDevice(device: NodeDevice): Promise<void> {
  return seedVideoStory(device, 20);
}
