import { act, screen, waitFor } from '@testing-library/react-native';
import { setAttachmentStatus } from '@/db/repositories/attachments';
import { deletePhotoFiles } from '@/lib/photos/photo-files';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';
import { addTestSelf, readPortraitIds } from '../support/family-factories';
import { openPersonSheet } from '../support/family-screens';
import {
  editFirstPhoto,
  readFirstPhoto,
  storeAdjustedImage,
  storeTestImage,
} from '../support/photo-images';
import {
  doublePressButton,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function createPhotoMoment(overrides = {}) {
  const story = await createTestStory();
  const photo = await importTestPhoto(story);
  const { id } = await addMoment(story, { photos: [photo], ...overrides });
  return { story, photo, momentId: id };
}

async function openViewer(story) {
  await renderApp(story);
  await pressButton(/^A day at the seaside/);
  await pressButton('Open photo 1 of 1');
}

it('saves the turn and the caption of a new picture from the camera, without its date', async () => {
  const story = await createTestStory();
  story.camera.nextPhotos = [
    await buildJpeg({ takenAt: '2020:01:02 12:00:00' }),
  ];
  await renderApp(story);
  await pressButton('Add a moment');
  await typeText('Title', 'First bicycle');
  await typeText('When year', '1962');

  await pressButton('Take a photo');
  await pressButton('Photo 1');
  await pressButton('Add a caption');
  await typeText('Who or what is in it?', ' Me and\nDad ');
  await pressButton('Done');
  await pressButton('Photo 1');
  await pressButton('Adjust');
  await pressButton('Turn');
  await doublePressButton('Done');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });

  const [{ photos: savedPhotos }] = await readMoments(story);
  expect(savedPhotos).toMatchObject([
    {
      takenAt: null,
      caption: 'Me and Dad',
      adjusted: { width: 48, height: 64 },
    },
  ]);
});

it('goes back to an original that is missing', async () => {
  const { story, photo, momentId } = await createPhotoMoment();
  await editFirstPhoto(story, momentId, {
    adjusted: await storeAdjustedImage(story),
  });
  await deletePhotoFiles(story.fileSystem, [photo.id]);
  await story.database.write(transaction =>
    setAttachmentStatus(transaction, [photo.id], 'missing'),
  );
  await openViewer(story);
  await pressButton('Adjust');
  await screen.findByText('The original isn’t here');

  await pressButton('Back to the original');
  await screen.findByRole('button', { name: 'Caption' });

  const { adjusted } = await act(() => readFirstPhoto(story, momentId));
  expect(adjusted).toBeNull();
});

it('shows the back of a print once it is photographed', async () => {
  const { story } = await createPhotoMoment();
  story.camera.nextPhotos = [await buildJpeg()];
  await openViewer(story);

  await pressButton('The back');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Rotate' })).toBeEnabled();
});

it('offers the system settings when the camera is denied', async () => {
  const { story } = await createPhotoMoment();
  story.camera.failure = 'denied';
  await openViewer(story);
  await pressButton('The back');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  await waitFor(() => expect(story.photoPicker.settingsOpenCount).toBe(1));
});

it('asks before a portrait is cut from a Private moment', async () => {
  const { story } = await createPhotoMoment({ isPrivate: true });
  const self = await addTestSelf(story);
  await openViewer(story);

  await pressButton('Portrait');
  await pressButton('Use this photo');
  await press('radio', /^Margaret Hale/);
  await pressButton('Use as portrait');
  await screen.findByText('Margaret Hale has a new portrait.');

  expect(await act(() => readPortraitIds(story, self.id))).toHaveLength(1);
});

it('saves a portrait that the person editor cut from a photo in the story', async () => {
  const { story } = await createPhotoMoment();
  const self = await addTestSelf(story);
  await renderApp(story);
  await openPersonSheet('Margaret Hale');
  await pressButton('Edit Margaret Hale');

  await pressButton('Add a photo');
  await pressButton('Cut from a photo in the story');
  await pressButton('A day at the seaside, photo 1');
  await pressButton('Use as portrait');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await readPortraitIds(story, self.id)).toHaveLength(1),
  );
});

it('rotates the back of a print', async () => {
  const { story, momentId } = await createPhotoMoment();
  await editFirstPhoto(story, momentId, { back: await storeTestImage(story) });
  await openViewer(story);
  await pressButton('Turn over');

  await pressButton('Rotate');

  await waitFor(async () =>
    expect((await readFirstPhoto(story, momentId)).back).toMatchObject({
      width: 48,
      height: 64,
    }),
  );
  await screen.findByRole('button', { name: 'Rotate', busy: false });
});

it('restores a removed back on Undo', async () => {
  const { story, momentId } = await createPhotoMoment();
  const back = await storeTestImage(story);
  await editFirstPhoto(story, momentId, { back });
  await openViewer(story);
  await pressButton('Turn over');
  await pressButton('Change');
  await pressButton('Remove the back');
  await screen.findByRole('button', { name: 'The back' });

  await pressButton('Undo');

  await screen.findByRole('button', { name: 'Turn over' });
  const photo = await act(() => readFirstPhoto(story, momentId));
  expect(photo.back).toMatchObject(back);
});
