import { range } from 'es-toolkit';
import { z } from 'zod';
import { listMoments } from '@/db/repositories/moments';
import { writeSetting } from '@/db/repositories/settings';
import type { ShareEntry } from '@/domain/share-queue';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import {
  enqueueShare,
  listQueuedShares,
} from '@/lib/shared-photos/share-queue';
import { createStory } from '@/lib/stories/create-story';
import { deleteStory } from '@/lib/stories/manage-stories';
import { queueExtensionShare } from '../../../dev/demo/queue-extension-share';
import { setPremium } from '../../../dev/demo/set-premium';
import { injectFailure, readActiveRecords } from '../../support/backup';
import {
  addMoments,
  buildJpeg,
  createTestStory,
  readMoments,
  writeCacheFile,
  type TestStory,
} from '../../support/factories';

function buildJpegs(photoCount: number) {
  return Promise.all(
    range(photoCount).map(n =>
      buildJpeg({ width: 60 + n, takenAt: '2019:08:17 15:20:00' }),
    ),
  );
}

async function shareFiles(
  story: TestStory,
  files: Uint8Array[],
  details: Partial<ShareEntry> = {},
) {
  const paths = await Promise.all(
    files.map(bytes => writeCacheFile(story, bytes)),
  );
  await enqueueShare(
    story,
    { storyId: story.storyId, ...details },
    paths.map(path => ({ path, fileName: '' })),
  );
}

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

it('imports an entry as the Share Extension writes it', async () => {
  const story = await createTestStory();
  const { fileSystem, storyId } = story;
  const directory = `${await story.shareInbox.getDirectory()}/E621E1F8-C36C-495A-93FC-0C247A3E6E5F`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBytes(`${directory}/0`, await buildJpeg());
  await fileSystem.writeBytes(
    `${directory}/entry.json`,
    Buffer.from(
      `{"photoCount":1,"sharedAt":1084363200000,"version":1,"storyId":"${storyId}"}`,
    ),
  );

  await importShareQueue(story);

  expect(await readMoments(story)).toMatchObject([
    { title: expect.stringMatching(/May 2004$/), categoryId: null },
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

describe('the stored format', () => {
  it('writes exactly the shape of version 1', async () => {
    const story = await createTestStory();
    const details = { title: 'Whitby', categoryId: 'category-id' };
    await shareFiles(story, await buildJpegs(2), details);

    const [{ directory }] = await listQueuedShares(story);
    const bytes = await story.fileSystem.readBytes(`${directory}/entry.json`);

    expect(JSON.parse(Buffer.from(bytes).toString())).toStrictEqual({
      version: 1,
      storyId: story.storyId,
      categoryId: 'category-id',
      title: 'Whitby',
      sharedAt: expect.any(Number),
      photoCount: 2,
    });
  });

  it('truncates a stored title that exceeds the limit of the form', async () => {
    const story = await createTestStory();
    await shareFiles(story, await buildJpegs(1), { title: 'a'.repeat(500) });

    await importShareQueue(story);

    expect(await readMoments(story)).toMatchObject([
      { title: 'a'.repeat(120) },
    ]);
  });

  it('resumes after the file count that format 1 stored', async () => {
    const story = await createTestStory();
    await shareFiles(story, await buildJpegs(3));
    const [{ id }] = await listQueuedShares(story);
    const setting = { key: 'importedShareFileCounts', schema: z.unknown() };
    await story.database.write(transaction =>
      writeSetting(transaction, setting, { [id]: 2 }),
    );

    await importShareQueue(story);

    expect(await readMoments(story)).toMatchObject([
      { photos: [{ width: 62 }] },
    ]);
  });
});

describe('exactly once', () => {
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
});
