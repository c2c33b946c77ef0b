import { v4 as createUuid } from 'uuid';
import { createMomentInput } from '@/domain/moment-input';
import { saveMoment } from '@/lib/moments/save-moment';
import { createStory } from '@/lib/stories/create-story';
import type { NodeDevice } from '../node/node-device';

const MOMENTS = [
  {
    title: 'Our wedding day',
    label: 'Whitby, North Yorkshire',
    lat: 54.488,
    lng: -0.615,
  },
  {
    title: 'Fishing off the pier',
    label: 'Whitby, North Yorkshire',
    lat: 54.488,
    lng: -0.615,
  },
  {
    title: 'A week in Lisbon',
    label: 'Lisbon, Portugal',
    lat: 38.717,
    lng: -9.133,
  },
  {
    title: 'Across the date line',
    label: 'Taveuni, Fiji',
    lat: -16.8,
    lng: 179.99,
  },
  {
    title: 'The northern voyage',
    label: 'The Bering Strait',
    lat: 65.76,
    lng: -168.95,
  },
  {
    title: 'The cottage by the brook',
    label: 'Gran’s cottage',
    lat: null,
    lng: null,
  },
];

export async function seedDevice(device: NodeDevice): Promise<void> {
  const story = await createStory(device, 'A travelling life');
  for (const [index, { title, ...place }] of MOMENTS.entries()) {
    await saveMoment(
      device,
      createMomentInput({
        id: createUuid(),
        storyId: story.id,
        title,
        startDate: `${1980 + index}-01-01`,
        precision: 'year',
        place: { ...place, source: place.lat === null ? 'typed' : 'search' },
      }),
    );
  }
}
