import { importPickedPhoto } from '@/lib/photos/import-photo';
import {
  createFoundPhotoPicker,
  discardImportedOriginals,
  listFoundPhotos,
} from '@/lib/recovery/found-photos';
import { createStory } from '@/lib/stories/create-story';
import { backUpStory, restoreBytes } from '../../support/backup';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { storeAdjustedImage, storeTestImage } from '../../support/photo-images';
import {
  emptyDatabaseFile,
  listPhotoFileNames,
  relaunch,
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

it('does not list a photo whose import is under way', async () => {
  const story = await createTestStory();
  await importTestPhoto(story);

  expect(await listFoundIds(story)).toEqual([]);
});

it('keeps every file while no photo has been imported again', async () => {
  const { phone } = await loseDatabase();

  await discardImportedOriginals(phone);

  expect(listPhotoFileNames(phone)).toHaveLength(4);
});

it('keeps only the photo that has not been imported again', async () => {
  const { phone, laterPhotoId } = await loseDatabase();
  const { id: storyId } = await createStory(phone, 'New');
  const photoPicker = createFoundPhotoPicker(phone);
  const [firstPhoto] = await photoPicker.pickPhotos(1);
  const photo = await importPickedPhoto({ ...phone, photoPicker }, firstPhoto);
  await addMoment({ ...phone, storyId }, { photos: [photo] });

  await discardImportedOriginals(phone);

  expect(await listFoundIds(phone)).toEqual([laterPhotoId]);
});

it('keeps only the photo that a restored backup lacks', async () => {
  const { phone, backupBytes, laterPhotoId } = await loseDatabase();
  await restoreBytes(phone, backupBytes);

  await discardImportedOriginals(phone);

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

  await discardImportedOriginals(phone);

  expect(await listFoundIds(phone)).toEqual([]);
});
