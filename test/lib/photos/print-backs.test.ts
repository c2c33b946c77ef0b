import { setAttachmentStatus } from '@/db/repositories/attachments';
import {
  countDeletedItems,
  listDeletedItems,
} from '@/db/repositories/recently-deleted';
import { UserFacingError } from '@/domain/errors';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { savePhotoEdit } from '@/lib/photos/save-photo-edit';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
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
  return { story, momentId, back, adjusted };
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

it('restores a dropped adjustment whose original is missing', async () => {
  const { story, momentId, adjusted } = await createPrint();
  const { id } = await readFirstPhoto(story, momentId);
  await story.database.write(transaction =>
    setAttachmentStatus(transaction, [id], 'missing'),
  );
  await editFirstPhoto(story, momentId, { adjusted: null });

  await restoreItem(story, { kind: 'photoImage', id: adjusted.id });

  expect((await readFirstPhoto(story, momentId)).adjusted).toMatchObject(
    adjusted,
  );
});

it('refuses a back for a photo that was purged in the meantime', async () => {
  const { story, momentId } = await createPrint();
  const photo = await readFirstPhoto(story, momentId);
  const back = await storeTestImage(story);
  await deleteMoment(story, momentId);
  await purgeDeletedRecords(story, 'moment', [momentId]);

  await expect(savePhotoEdit(story, photo, { back })).rejects.toThrow(
    UserFacingError,
  );
});

it('leaves no file of a present or replaced image after a purge', async () => {
  const { story, momentId } = await createPrint();
  await editFirstPhoto(story, momentId, {
    back: await storeTestImage(story),
    adjusted: null,
  });

  await deleteMoment(story, momentId);
  await purgeDeletedRecords(story, 'moment', [momentId]);

  expect(await story.fileSystem.listDirectory('/documents/photos')).toEqual([]);
});
