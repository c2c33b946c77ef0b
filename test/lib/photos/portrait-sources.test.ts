import { listPortraitSources } from '@/db/repositories/portrait-sources';
import { deleteMoment } from '@/lib/moments/edit-moment';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { addTestSelf } from '../../support/family-factories';

async function createStoryWithSelf() {
  const story = await createTestStory();
  const self = await addTestSelf(story);
  return {
    story,
    self,
    addPhotoMoment: async overrides =>
      addMoment(story, {
        photos: [await importTestPhoto(story)],
        ...overrides,
      }),
    listSources: () =>
      story.database.read(connection =>
        listPortraitSources(connection, story.storyId, self.id),
      ),
  };
}

it('lists the moments that tag the person before earlier ones', async () => {
  const { self, addPhotoMoment, listSources } = await createStoryWithSelf();
  await addPhotoMoment({ title: 'Early', startDate: '1950-01-01' });
  await addPhotoMoment({ title: 'Tagged', personIds: [self.id] });

  expect(await listSources()).toMatchObject([
    { momentTitle: 'Tagged', isTagged: true },
    { momentTitle: 'Early', isTagged: false },
  ]);
});

it('marks the photo of a Private moment', async () => {
  const { addPhotoMoment, listSources } = await createStoryWithSelf();
  await addPhotoMoment({ isPrivate: true });

  expect(await listSources()).toMatchObject([{ isPrivate: true }]);
});

it('leaves out the photos of a deleted moment', async () => {
  const { story, addPhotoMoment, listSources } = await createStoryWithSelf();
  await deleteMoment(story, (await addPhotoMoment({})).id);

  expect(await listSources()).toEqual([]);
});
