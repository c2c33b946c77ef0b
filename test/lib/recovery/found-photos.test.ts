import { deletePhotoFiles } from '@/lib/photos/photo-files';
import { finishRecovery } from '@/lib/recovery/finish-recovery';
import { takeDailySnapshot } from '@/lib/recovery/maintain-database';
import { importPickedPhoto } from '@/lib/photos/import-photo';
import {
  createFoundPhotoPicker,
  listFoundPhotos,
} from '@/lib/recovery/found-photos';
import { reconcileFoundFiles } from '@/lib/recovery/reconcile-found-files';
import { createStory } from '@/lib/stories/create-story';
import { backUpStory, restoreBytes } from '../../support/backup';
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
import {
  emptyDatabaseFile,
  listPhotoFileNames,
  loseDatabaseAfterMaintenance,
  relaunch,
  restoreOfferedSnapshot,
} from '../../support/recovery';

/** The backup holds the first of two photos. */
async function loseDatabase() {
  const story = await createTestStory();
  await addMoment(story, {
    photos: [await importTestPhoto(story, { color: '#111111' })],
  });
  const { bytes: backupBytes } = await backUpStory(story);
  const laterPhoto = await importTestPhoto(story, { color: '#EEEEEE' });
  await addMoment(story, { photos: [laterPhoto] });
  await emptyDatabaseFile(story);
  return {
    phone: await relaunch(story),
    backupBytes,
    laterPhotoId: laterPhoto.id,
  };
}

async function listFoundIds(phone) {
  return (await listFoundPhotos(phone)).map(({ attachmentId }) => attachmentId);
}

/** Returns the id of the new moment. */
async function importFirstFoundPhoto(phone) {
  const { id: storyId } = await createStory(phone, 'New');
  const photoPicker = createFoundPhotoPicker(phone);
  const [firstPhoto] = await photoPicker.pickPhotos(1);
  const photo = await importPickedPhoto({ ...phone, photoPicker }, firstPhoto);
  return (await addMoment({ ...phone, storyId }, { photos: [photo] })).id;
}

it('does not list a photo whose import is under way', async () => {
  const story = await createTestStory();
  await importTestPhoto(story);

  expect(await listFoundIds(story)).toEqual([]);
});

it('deletes no file while no photo has been imported again', async () => {
  const { phone } = await loseDatabase();

  await reconcileFoundFiles(phone);

  expect(listPhotoFileNames(phone)).toHaveLength(4);
});

it('lists only the photo that has not been imported again', async () => {
  const { phone, laterPhotoId } = await loseDatabase();
  await importFirstFoundPhoto(phone);

  await reconcileFoundFiles(phone);

  expect(await listFoundIds(phone)).toEqual([laterPhotoId]);
});

it('lists only the photo that a restored backup lacks', async () => {
  const { phone, backupBytes, laterPhotoId } = await loseDatabase();
  await restoreBytes(phone, backupBytes);

  await reconcileFoundFiles(phone);

  expect(await listFoundIds(phone)).toEqual([laterPhotoId]);
});

it('does not list the adjusted version or the back of a photo that a backup restored', async () => {
  const story = await createTestStory();
  const adjusted = await storeAdjustedImage(story, '#222222');
  const back = await storeTestImage(story, '#888888');
  await addMoment(story, {
    photos: [{ ...(await importTestPhoto(story)), adjusted, back }],
  });
  const { bytes } = await backUpStory(story);
  await emptyDatabaseFile(story);
  const phone = await relaunch(story);
  await restoreBytes(phone, bytes);

  await reconcileFoundFiles(phone);

  expect(await listFoundIds(phone)).toEqual([]);
});

describe('a photo with a back, and adjusted twice after the snapshot', () => {
  async function loseEditedPhoto() {
    const story = await createTestStory();
    const photo = await importTestPhoto(story);
    const { id: momentId } = await addMoment(story, { photos: [photo] });
    await takeDailySnapshot(story);
    const replaced = await storeAdjustedImage(story, '#111111');
    const adjusted = await storeAdjustedImage(story, '#222222');
    const back = await storeTestImage(story, '#888888');
    await editFirstPhoto(story, momentId, { adjusted: replaced });
    await editFirstPhoto(story, momentId, { adjusted, back });
    const phone = await loseDatabaseAfterMaintenance(story);
    return { phone, momentId, photoId: photo.id, adjusted, back };
  }

  it('is listed once, as its original', async () => {
    const { phone, photoId } = await loseEditedPhoto();

    expect(await listFoundIds(phone)).toEqual([photoId]);
  });

  it('gets its newest adjustment and its back when it is imported', async () => {
    const { phone, adjusted, back } = await loseEditedPhoto();
    const momentId = await importFirstFoundPhoto(phone);

    await reconcileFoundFiles(phone);

    expect(await readFirstPhoto(phone, momentId)).toMatchObject({
      adjusted,
      back,
    });
  });

  it('leaves no found photo after its import', async () => {
    const { phone } = await loseEditedPhoto();
    await importFirstFoundPhoto(phone);

    await reconcileFoundFiles(phone);

    expect(await listFoundIds(phone)).toEqual([]);
  });

  it('gets its newest adjustment and its back when the snapshot is restored', async () => {
    const { phone, momentId, adjusted, back } = await loseEditedPhoto();
    const restored = await restoreOfferedSnapshot(phone);

    await finishRecovery(restored, 'snapshotRestored');

    expect(await readFirstPhoto(restored, momentId)).toMatchObject({
      adjusted,
      back,
    });
  });

  it('is listed as its other images when the original is missing', async () => {
    const { phone, photoId, adjusted, back } = await loseEditedPhoto();
    await deletePhotoFiles(phone.fileSystem, [photoId]);

    expect(await listFoundIds(phone)).toEqual(
      expect.arrayContaining([adjusted.id, back.id]),
    );
  });
});
