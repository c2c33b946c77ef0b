import { deleteMoment } from '@/lib/moments/edit-moment';
import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import { createStory } from '@/lib/stories/create-story';
import { injectFailure, readActiveRecords } from '../../support/backup';
import {
  addMoments,
  createTestStory,
  readMoments,
} from '../../support/factories';
import { buildJpegs, shareFiles } from '../../support/share-queue';

it('imports once when two imports overlap', async () => {
  const story = await createTestStory();
  await shareFiles(story, await buildJpegs(1));

  await Promise.all([importShareQueue(story), importShareQueue(story)]);

  expect(await readMoments(story)).toHaveLength(1);
});

it('does not import a photo again after its moment is deleted', async () => {
  const story = await createTestStory();
  await addMoments(story, 49);
  await shareFiles(story, await buildJpegs(2));
  const { addedMoments } = await importShareQueue(story);
  await deleteMoment(story, addedMoments[0].id);

  await importShareQueue(story);

  const photos = (await readMoments(story)).flatMap(moment => moment.photos);
  expect(photos).toMatchObject([{ width: 61 }]);
});

it('imports each photo once after a failure at any step', async () => {
  const story = await createTestStory();
  const files = await buildJpegs(2);

  let failureCount = 0;
  for (; ; failureCount++) {
    await story.fileSystem.deletePath(await story.shareInbox.getDirectory());
    const { id: storyId } = await createStory(story, 'A story');
    await shareFiles(story, files, { storyId });
    const removeInjection = injectFailure(
      [story.fileSystem, story.imageProcessor, story.database],
      failureCount,
    );
    await Promise.allSettled([importShareQueue(story)]);
    if (!removeInjection()) break;

    await importShareQueue(story);

    const { photos } = await readActiveRecords(story);
    expect(photos.map(({ width }) => width).sort()).toEqual([60, 61]);
  }
  expect(failureCount).toBeGreaterThan(20);
});
