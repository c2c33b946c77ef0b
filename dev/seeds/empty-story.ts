import { DEFAULT_STORY_NAME } from '@/domain/story';
import { createStory } from '@/lib/stories/create-story';
import type { NodeDevice } from '../node/node-device';

export async function seedDevice(device: NodeDevice): Promise<void> {
  await createStory(device, DEFAULT_STORY_NAME);
}
