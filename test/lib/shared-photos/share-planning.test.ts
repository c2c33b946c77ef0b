import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import { listQueuedShares } from '@/lib/shared-photos/share-queue';
import { createStory } from '@/lib/stories/create-story';
import { queueExtensionShare } from '../../../dev/demo/queue-extension-share';
import {
  addMoments,
  buildJpeg,
  createTestStory,
  readMoments,
  writeCacheFile,
  type TestStory,
} from '../../support/factories';
import { buildJpegs, shareFiles } from '../../support/share-queue';

describe('grouping', () => {
  it('gives photos of different years their own date and place', async () => {
    const story = await createTestStory({ isPremium: true });
    const location = { lat: 38.7139, lng: -9.1394 };
    await shareFiles(story, [
      await buildJpeg({ takenAt: '2022:01:03 10:00:00' }),
      await buildJpeg({ takenAt: '1979:06:01 10:00:00' }),
      await buildJpeg({ takenAt: '2004:05:12 10:00:00', location }),
    ]);

    await importShareQueue(story);

    expect(await readMoments(story)).toMatchObject([
      { startDate: '1979-06-01', place: null },
      { startDate: '2004-05-12', place: location },
      { startDate: '2022-01-03', place: null },
    ]);
  });

  it('gives the photos of a holiday one moment with a range', async () => {
    const story = await createTestStory({ isPremium: true });
    const location = { lat: 38.7139, lng: -9.1394 };
    await shareFiles(story, [
      await buildJpeg({ takenAt: '2004:05:13 10:00:00', location }),
      await buildJpeg({ takenAt: '2004:05:12 10:00:00', location }),
    ]);

    await importShareQueue(story);

    expect(await readMoments(story)).toMatchObject([
      { startDate: '2004-05-12', endDate: '2004-05-13' },
    ]);
  });
});

describe('duplicates', () => {
  it('makes one moment of a photo that is in two shares', async () => {
    const story = await createTestStory();
    await shareFiles(story, await buildJpegs(1));
    await shareFiles(story, await buildJpegs(1));

    const result = await importShareQueue(story);

    expect(result).toMatchObject({ addedMoments: [{}], storedCount: 1 });
  });

  it('makes one moment of a photo that is twice in one share', async () => {
    const story = await createTestStory();
    await shareFiles(story, [await buildJpeg(), await buildJpeg()]);

    const result = await importShareQueue(story);

    expect(result).toMatchObject({ addedMoments: [{}], repeatedCount: 1 });
  });

  it('does not hold back a duplicate for a full story', async () => {
    const story = await createTestStory();
    await addMoments(story, 49);
    await shareFiles(story, await buildJpegs(1));
    await shareFiles(story, await buildJpegs(1));

    await importShareQueue(story);

    expect(await listQueuedShares(story)).toEqual([]);
  });
});

describe('a share from the Share Extension', () => {
  async function queueFiles(story: TestStory, files: Uint8Array[]) {
    const paths = await Promise.all(
      files.map(bytes => writeCacheFile(story, bytes)),
    );
    await queueExtensionShare(story, { storyId: story.storyId }, paths);
  }

  it.each([
    ['becomes several moments', false, () => buildJpegs(2)],
    ['holds a duplicate', true, () => Promise.all([buildJpeg(), buildJpeg()])],
  ])('waits for a review when it %s', async (_, isPremium, buildFiles) => {
    const story = await createTestStory({ isPremium });
    await queueFiles(story, await buildFiles());
    await importShareQueue(story);

    const result = await importShareQueue(story);

    expect(result.sharesToReview).toHaveLength(1);
    expect(await readMoments(story)).toEqual([]);
  });

  it('is imported at once when its photos become one moment', async () => {
    const story = await createTestStory({ isPremium: true });
    await queueFiles(story, await buildJpegs(2));

    await importShareQueue(story);

    expect(await readMoments(story)).toMatchObject([{ photos: [{}, {}] }]);
  });

  it('is not offered for review while another story is open', async () => {
    const story = await createTestStory();
    await queueFiles(story, await buildJpegs(2));
    await createStory(story, 'Opened later');

    const result = await importShareQueue(story);

    expect(result.sharesToReview).toEqual([]);
    expect(await listQueuedShares(story)).toHaveLength(1);
  });
});
