import { readPhotoChoices } from '@/lib/storybook/photo-choices';
import { reviewStorybook } from '@/lib/storybook/review-storybook';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { buildBookArguments } from '../../support/storybook';

/** Gives the 1980s a moment with a photo for each of `colors`. */
async function createStoryWithPhotos(colors: string[]) {
  const story = await createTestStory();
  const photoIds = [];
  for (const [index, color] of colors.entries()) {
    const photo = await importTestPhoto(story, {
      width: 900,
      height: 600,
      color,
    });
    await addMoment(story, { startDate: `198${index}-01-01`, photos: [photo] });
    photoIds.push(photo.id);
  }
  return { story, photoIds };
}

describe('a chapter', () => {
  it('of two moments opens on no photo', async () => {
    const { story } = await createStoryWithPhotos(['red', 'green']);

    const { openers } = await readPhotoChoices(
      story,
      ...buildBookArguments(story),
    );

    expect(openers).toEqual([]);
  });

  it('opens on a photo that is neither the cover’s nor its first moment’s', async () => {
    const { story, photoIds } = await createStoryWithPhotos([
      'red',
      'green',
      'blue',
    ]);

    const { openers } = await readPhotoChoices(
      story,
      ...buildBookArguments(story, { coverPhotoId: photoIds[1] }),
    );

    expect(openers).toMatchObject([
      { chapterTitle: '1980s', photo: { id: photoIds[2] } },
    ]);
  });

  it('opens on the photo that the user chose', async () => {
    const { story, photoIds } = await createStoryWithPhotos([
      'red',
      'green',
      'blue',
    ]);
    const openerPhotoIds = { 1980: photoIds[0] };

    const { openers } = await readPhotoChoices(
      story,
      ...buildBookArguments(story, { openerPhotoIds }),
    );

    expect(openers[0].photo?.id).toBe(photoIds[0]);
  });
});

it('keeps a chosen cover photo off the cover once its moment is Private', async () => {
  const story = await createTestStory();
  const photo = await importTestPhoto(story, { width: 600, height: 900 });
  await addMoment(story, { photos: [photo], isPrivate: true });

  const { cover } = await readPhotoChoices(
    story,
    ...buildBookArguments(story, { coverPhotoId: photo.id }),
  );

  expect(cover).toEqual({ photo: null, candidates: [] });
});

it('lists only the photos that would print soft', async () => {
  const story = await createTestStory();
  for (const [title, width] of [
    ['Small', 300],
    ['Large', 2400],
  ] as const) {
    const photos = [
      await importTestPhoto(story, { width, height: width / 1.5 }),
    ];
    await addMoment(story, { title, photos });
  }

  const { softPhotos } = await reviewStorybook(
    story,
    ...buildBookArguments(story),
  );

  expect(softPhotos).toMatchObject([{ momentTitle: 'Small', ppi: 150 }]);
});
