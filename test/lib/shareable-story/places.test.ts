import type { Place } from '@/domain/place';
import { findShareableMoment } from '@/lib/shareable-story';
import { addMoment, createTestStory } from '../../support/factories';

const COORDINATES = { lat: 54.4863, lng: -0.6133 };

it.each<[Place, Place | null]>([
  [
    { label: 'Whitby', ...COORDINATES, source: 'pin' },
    { label: 'Whitby', ...COORDINATES, source: 'pin' },
  ],
  [
    { label: 'Whitby', ...COORDINATES, source: 'photo' },
    { label: 'Whitby', lat: null, lng: null, source: 'typed' },
  ],
  [{ label: '', ...COORDINATES, source: 'photo' }, null],
])('shares the place %j as %j', async (place, expectedPlace) => {
  const story = await createTestStory();
  const { id } = await addMoment(story, { place });

  const moment = await story.database.read(connection =>
    findShareableMoment(connection, id, { includesPrivate: false }),
  );

  expect(moment?.place).toEqual(expectedPlace);
});
