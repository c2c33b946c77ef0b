import { CancelledError } from '@/lib/cancellation';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  listWorkDirectories,
  makeBookFile,
  runMakeStorybook,
} from '../../support/storybook';

async function createFiveDecadeStory() {
  const story = await createTestStory();
  for (const year of [1960, 1970, 1980, 1990, 2000]) {
    await addMoment(story, { startDate: `${year}-01-01` });
  }
  return story;
}

async function createStoryWithPhotos(photoCount: number) {
  const story = await createTestStory();
  for (let count = 0; count < photoCount; count++) {
    await addMoment(story, { photos: [await importTestPhoto(story)] });
  }
  return story;
}

it('flushes a long book before its last page is drawn', async () => {
  const story = await createTestStory();
  for (let count = 0; count < 12; count++) {
    await addMoment(story, { text: 'a\n'.repeat(1000) });
  }
  const appendBytes = jest.spyOn(story.fileSystem, 'appendBytes');
  const appendCounts: number[] = [];

  await makeBookFile(story, {
    onProgress: () => appendCounts.push(appendBytes.mock.calls.length),
  });

  expect(appendCounts.at(-1)).toBeGreaterThan(0);
});

it('does not read a photo into memory at print quality', async () => {
  const story = await createStoryWithPhotos(1);
  const readBytes = jest.spyOn(story.fileSystem, 'readBytes');

  await runMakeStorybook(story);

  expect(readBytes).not.toHaveBeenCalled();
});

it('reports progress that rises to 1', async () => {
  const values: number[] = [];

  await makeBookFile(await createFiveDecadeStory(), {
    onProgress: value => values.push(value),
  });

  expect(values).toEqual(values.toSorted((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

it('reports progress before it reads a font', async () => {
  const story = await createFiveDecadeStory();
  const readAsset = jest.spyOn(story.assetReader, 'readAsset');
  const readCounts: number[] = [];

  await makeBookFile(story, {
    onProgress: () => readCounts.push(readAsset.mock.calls.length),
  });

  expect(readCounts[0]).toBe(0);
});

it.each([0.5, 1])(
  'leaves no file when it is cancelled at progress %d',
  async cancelProgress => {
    const story = await createFiveDecadeStory();
    const controller = new AbortController();

    const making = makeBookFile(story, {
      signal: controller.signal,
      onProgress: progress => progress >= cancelProgress && controller.abort(),
    });

    await expect(making).rejects.toThrow(CancelledError);
    expect(await listWorkDirectories(story)).toEqual([]);
  },
);

it('leaves no file when the disk fills up', async () => {
  const story = await createFiveDecadeStory();
  const error = Object.assign(new Error('disk is full'), { code: 'ENOSPC' });
  jest.spyOn(story.fileSystem, 'appendBytes').mockRejectedValue(error);

  await expect(makeBookFile(story)).rejects.toBe(error);
  expect(await listWorkDirectories(story)).toEqual([]);
});

it('leaves no file when it is cancelled while photos are being resized', async () => {
  const story = await createStoryWithPhotos(6);
  const controller = new AbortController();
  jest
    .spyOn(story.fileSystem, 'appendFile')
    .mockImplementation(async () => controller.abort());

  const making = makeBookFile(story, {
    quality: 'email',
    signal: controller.signal,
  });

  await expect(making).rejects.toThrow(CancelledError);
  expect(await listWorkDirectories(story)).toEqual([]);
});

it.each(['print', 'email'] as const)(
  'leaves nothing beside the PDF at quality %s',
  async quality => {
    const story = await createStoryWithPhotos(2);

    const { directory } = await makeBookFile(story, { quality });

    expect(await story.fileSystem.listDirectory(directory)).toMatchObject([
      { name: 'Margaret’s story.pdf' },
    ]);
  },
);
