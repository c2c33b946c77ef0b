import { range } from 'es-toolkit';
import { listPhotos } from '@/db/repositories/photos';
import {
  countDeletedItems,
  listDeletedItems,
} from '@/db/repositories/recently-deleted';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { savePerson } from '@/lib/family/save-person';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveMoment } from '@/lib/moments/save-moment';
import { createStory } from '@/lib/stories/create-story';
import { deleteStory } from '@/lib/stories/manage-stories';
import { ATTACHMENT_PREFIX } from '@/lib/sync/object-keys';
import { createSyncedPhones } from '../../support/cloud';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';

function readItems({ database, storyId }) {
  return database.read(connection => listDeletedItems(connection, storyId));
}

function importTestPhotos(story, photoCount: number) {
  return Promise.all(range(photoCount).map(() => importTestPhoto(story)));
}

describe('a photo that was removed from a moment', () => {
  /** Saves the moment with `before`, then with `after`: both hold indexes into `photos`. */
  async function changePhotos(
    before: number[],
    after: number[],
    isPremium = true,
  ) {
    const story = await createTestStory({ isPremium });
    const photos = await importTestPhotos(
      story,
      Math.max(...before, ...after) + 1,
    );
    const input = await addMoment(story, {
      title: 'Our wedding',
      photos: before.map(index => photos[index]),
    });
    await saveMoment(story, {
      ...input,
      photos: after.map(index => photos[index]),
    });
    const [item] = await readItems(story);
    return { story, photos, momentId: input.id, item };
  }

  it('is listed with its moment’s title', async () => {
    const { photos, item } = await changePhotos([0], []);

    expect(item).toMatchObject({
      kind: 'photo',
      title: 'Photo from “Our wedding”',
      photo: photos[0],
    });
  });

  it('is not counted while its moment is deleted too', async () => {
    const { story, momentId } = await changePhotos([0], []);

    await deleteMoment(story, momentId);

    expect(
      await story.database.read(connection =>
        countDeletedItems(connection, story.storyId),
      ),
    ).toBe(1);
  });

  it('returns to its position', async () => {
    const { story, photos, momentId, item } = await changePhotos(
      [0, 1, 2],
      [0, 2],
    );

    await restoreItem(story, item);

    expect((await readMoment(story, momentId)).photos).toMatchObject(photos);
  });

  it('returns past the free limit', async () => {
    const { story, photos, momentId, item } = await changePhotos(
      [0],
      [1],
      false,
    );

    await restoreItem(story, item);

    expect((await readMoment(story, momentId)).photos).toMatchObject(photos);
  });

  it('does not return to a moment that has four', async () => {
    const { story, item } = await changePhotos([0], [1, 2, 3, 4]);

    await expect(restoreItem(story, item)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Remove one from “Our wedding”'),
    });
  });

  it('leaves the cloud when it is deleted for good', async () => {
    const { cloud, first, moment, syncPhones } = await createSyncedPhones();
    await saveMoment(first, { ...moment, photos: [] });
    const [{ kind, id }] = await readItems(first);

    await purgeDeletedRecords(first, kind, [id]);
    await syncPhones(first);

    expect(
      [...cloud.objects.keys()].filter(key =>
        key.startsWith(ATTACHMENT_PREFIX),
      ),
    ).toEqual([]);
  });
});

describe('restoring a replaced portrait', () => {
  async function restoreFirstPortrait() {
    const story = await createTestStory();
    const [first, second] = await importTestPhotos(story, 2);
    const person = await addTestPerson(story, 'Edith', undefined, {
      portrait: first,
    });
    await savePerson(story, { ...person, portrait: second });
    const [item] = await readItems(story);
    await restoreItem(story, item);
    return { story, person, first, second };
  }

  it('makes it the only portrait', async () => {
    const { story, person, first } = await restoreFirstPortrait();

    expect(
      await story.database.read(connection =>
        listPhotos(connection, [person.id]),
      ),
    ).toMatchObject([first]);
  });

  it('lists the other one', async () => {
    const { story, second } = await restoreFirstPortrait();

    expect(await readItems(story)).toMatchObject([
      { id: second.id, title: 'Photo of Edith' },
    ]);
  });
});

it('tells two deleted stories of one name apart', async () => {
  const story = await createTestStory();
  await addMoment(story);
  story.clock.advanceDays(1);
  const namesake = await createStory(story, 'My story');
  await deleteStory(story, story.storyId);
  story.clock.advanceDays(1);
  await deleteStory(story, namesake.id);

  expect(await readItems(story)).toMatchObject([
    { title: 'My story (2)', momentCount: 0 },
    { title: 'My story (1)', momentCount: 1 },
  ]);
});
