import { v4 as createUuid } from 'uuid';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { seedGeneratedStory } from '../demo/generated-story';
import type { NodeDevice } from '../node/node-device';

export async function seedDevice(device: NodeDevice): Promise<void> {
  const story = await seedGeneratedStory(device, { momentCount: 3 });
  const input = createMomentInput({
    id: createUuid(),
    storyId: story.id,
    title: 'A winter in Tbilisi',
    text: 'Everyone greeted us with გამარჯობა.',
    startDate: '1984-01-01',
    precision: 'year',
  });
  await saveMoment(device, input);
}
