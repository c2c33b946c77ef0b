import { range } from 'es-toolkit';
import { WHOLE_STORY, type RunScope } from '@/domain/moment-selection/scope';
import { createSelection } from '@/domain/moment-selection/selection';
import { deletePhotoFiles } from '@/lib/photos/photo-files';
import { readSlideContent } from '@/lib/present/read-slide-content';
import { summarizeShareableMoments } from '@/lib/shareable-story';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';

function readSlideshow(
  { database, fileSystem, storyId }: TestStory,
  scope: RunScope = WHOLE_STORY,
) {
  const selection = createSelection(storyId, { scope });
  return database.read(async connection => {
    const summary = await summarizeShareableMoments(connection, selection);
    const slides = await Promise.all(
      range(summary.momentCount).map(index =>
        readSlideContent({ connection, fileSystem }, selection, index),
      ),
    );
    return { summary, slides, titles: slides.map(slide => slide?.title) };
  });
}

it.each([
  [{ kind: 'decade', decade: 1980 }, ['1980-01-01', '1989-12-31']],
  [
    {
      kind: 'dateRange',
      startDate: '1979-01-01',
      endDate: '1989-01-01',
      precision: 'year',
    },
    ['1979-12-31', '1980-01-01', '1989-12-31'],
  ],
  [
    {
      kind: 'dateRange',
      startDate: '1979-12-01',
      endDate: '1979-12-01',
      precision: 'month',
    },
    ['1979-12-31'],
  ],
  [
    {
      kind: 'dateRange',
      startDate: '1980-01-01',
      endDate: '1989-12-30',
      precision: 'day',
    },
    ['1980-01-01'],
  ],
] as const)('%j selects by the start date', async (scope, expectedTitles) => {
  const story = await createTestStory();
  for (const date of ['1990-01-01', '1989-12-31', '1980-01-01', '1979-12-31']) {
    await addMoment(story, {
      title: date,
      startDate: date,
      endDate: '1995-01-01',
    });
  }

  expect((await readSlideshow(story, scope)).titles).toEqual(expectedTitles);
});

it('fromMoment leaves out an earlier moment of the same day', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'A range', endDate: '1990-01-01' });
  const { id: momentId } = await addMoment(story, { title: 'Here' });
  await addMoment(story, { title: 'Later', startDate: '1999-01-01' });

  const { titles } = await readSlideshow(story, {
    kind: 'fromMoment',
    momentId,
  });

  expect(titles).toEqual(['Here', 'Later']);
});

it('a Private moment is counted, and gets no slide', async () => {
  const story = await createTestStory();
  await addMoment(story, { startDate: '1950-01-01', isPrivate: true });
  await addMoment(story, { title: 'Shared', startDate: '1960-01-01' });

  expect(await readSlideshow(story)).toMatchObject({
    titles: ['Shared'],
    summary: { privateMomentCount: 1 },
  });
});

it('a photo whose file is missing is skipped', async () => {
  const story = await createTestStory({ isPremium: true });
  const photos = [await importTestPhoto(story), await importTestPhoto(story)];
  await addMoment(story, { photos });
  await deletePhotoFiles(story.fileSystem, [photos[0].id]);

  expect((await readSlideshow(story)).slides).toMatchObject([
    { photos: [{ id: photos[1].id }] },
  ]);
});
