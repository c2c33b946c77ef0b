import { z } from 'zod';
import { writeSetting } from '@/db/repositories/settings';
import { importShareQueue } from '@/lib/shared-photos/import-share-queue';
import { listQueuedShares } from '@/lib/shared-photos/share-queue';
import {
  buildJpeg,
  createTestStory,
  readMoments,
} from '../../support/factories';
import { buildJpegs, shareFiles } from '../../support/share-queue';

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

  expect(await readMoments(story)).toMatchObject([{ title: 'a'.repeat(120) }]);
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

  expect(await readMoments(story)).toMatchObject([{ photos: [{ width: 62 }] }]);
});
