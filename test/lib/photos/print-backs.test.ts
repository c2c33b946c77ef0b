import {
  countDeletedItems,
  listDeletedItems,
} from '@/db/repositories/recently-deleted';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  editFirstPhoto,
  readFirstPhoto,
  storeAdjustedImage,
  storeTestImage,
} from '../../support/photo-images';

async function createPrint() {
  const story = await createTestStory();
  const back = await storeTestImage(story);
  const adjusted = await storeAdjustedImage(story);
  const { id: momentId } = await addMoment(story, {
    photos: [{ ...(await importTestPhoto(story)), back, adjusted }],
  });
  return { story, momentId, back };
}

it('lists a removed back in Recently deleted, but not a dropped adjustment', async () => {
  const { story, momentId, back } = await createPrint();

  await editFirstPhoto(story, momentId, { back: null, adjusted: null });

  expect(
    await story.database.read(async connection => ({
      items: await listDeletedItems(connection, story.storyId),
      itemCount: await countDeletedItems(connection, story.storyId),
    })),
  ).toMatchObject({
    items: [{ kind: 'photoImage', id: back.id }],
    itemCount: 1,
  });
});

it('restores a replaced back in place of the newer one', async () => {
  const { story, momentId, back } = await createPrint();
  story.clock.advanceDays(1);
  await editFirstPhoto(story, momentId, { back: await storeTestImage(story) });

  await restoreItem(story, { kind: 'photoImage', id: back.id });

  expect((await readFirstPhoto(story, momentId)).back.id).toBe(back.id);
});
