import { listMoments } from '@/db/repositories/moments';
import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import {
  enqueueShare,
  listQueuedShares,
} from '@/lib/shared-photos/share-queue';
import { createStory } from '@/lib/stories/create-story';
import { deleteStory } from '@/lib/stories/manage-stories';
import { setPremium } from '../../../dev/demo/set-premium';
import { readActiveRecords } from '../../support/backup';
import {
  addMoments,
  buildJpeg,
  createTestStory,
  readMoments,
  writeCacheFile,
} from '../../support/factories';
import { buildJpegs, shareFiles } from '../../support/share-queue';

it('makes a moment with the chosen title and category', async () => {
  const story = await createTestStory();
  const [{ id: categoryId }] = (await readActiveRecords(story)).categories;
  await shareFiles(story, await buildJpegs(1), { title: 'Whitby', categoryId });

  await importShareQueue(story);

  expect(await readMoments(story)).toMatchObject([
    { title: 'Whitby', categoryId, photos: [{ width: 60 }] },
  ]);
});

it('guesses the date of an undated photo from its file name', async () => {
  const story = await createTestStory();
  const path = await writeCacheFile(story, await buildJpeg());
  await enqueueShare(story, { storyId: story.storyId }, [
    { path, fileName: 'IMG-20190714-WA0003.jpg' },
  ]);

  await importShareQueue(story);

  expect(await readMoments(story)).toMatchObject([
    { startDate: '2019-07-14', isApproximate: true },
  ]);
});

it('takes the date, the default title and the place from the photo', async () => {
  const story = await createTestStory();
  const location = { lat: 54.486, lng: -0.615 };
  await shareFiles(story, [
    await buildJpeg({ takenAt: '1958:07:21 14:30:00', location }),
  ]);

  await importShareQueue(story);

  expect(await readMoments(story)).toMatchObject([
    { title: '21 July 1958', startDate: '1958-07-21', place: location },
  ]);
});

it.each([
  { isPremium: false, expectedCounts: [1, 1, 1, 1, 1] },
  { isPremium: true, expectedCounts: [4, 1] },
])(
  'splits five photos into $expectedCounts when isPremium is $isPremium',
  async ({ isPremium, expectedCounts }) => {
    const story = await createTestStory({ isPremium });
    await shareFiles(story, await buildJpegs(5));

    await importShareQueue(story);

    const moments = await readMoments(story);
    expect(moments.map(({ photos }) => photos.length)).toEqual(expectedCounts);
  },
);

it('imports into the story that was open at the time of the share', async () => {
  const story = await createTestStory();
  await shareFiles(story, await buildJpegs(1));
  await createStory(story, 'Opened later');

  await importShareQueue(story);

  expect(await readMoments(story)).toHaveLength(1);
});

it('imports into the open story when the chosen one was deleted', async () => {
  const story = await createTestStory();
  await shareFiles(story, await buildJpegs(1));
  const { id: storyId } = await createStory(story, 'Opened later');
  await deleteStory(story, story.storyId);

  await importShareQueue(story);

  expect(
    await story.database.read(connection =>
      listMoments(connection, { storyId }),
    ),
  ).toHaveLength(1);
});

it('keeps the share while the device holds no story', async () => {
  const story = await createTestStory();
  await shareFiles(story, await buildJpegs(1));
  await deleteStory(story, story.storyId);

  await importShareQueue(story);

  expect(await listQueuedShares(story)).toHaveLength(1);
});

it('reports a file that is not a picture, and imports the rest', async () => {
  const story = await createTestStory();
  await shareFiles(story, [Buffer.from('Dear Edith'), await buildJpeg()]);

  const result = await importShareQueue(story);

  expect(result).toMatchObject({ skippedFileCount: 1, addedMoments: [{}] });
});

it('holds back what passes the free limit until Premium is unlocked', async () => {
  const story = await createTestStory();
  await addMoments(story, 49);
  await shareFiles(story, await buildJpegs(3));

  const { waitingPhotoCount } = await importShareQueue(story);
  await setPremium(story, true);
  await importShareQueue(story);

  const { photos } = await readActiveRecords(story);
  expect(waitingPhotoCount).toBe(2);
  expect(photos.map(({ width }) => width).sort()).toEqual([60, 61, 62]);
});
