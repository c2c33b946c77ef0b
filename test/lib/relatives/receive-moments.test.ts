import { mapValues, omitBy } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { LimitReachedError } from '@/domain/limits';
import { isPrivate } from '@/domain/moment';
import {
  createReceiveChoices,
  skipPastCapacity,
} from '@/domain/relatives/choices';
import { getRecordingPath } from '@/lib/narrations/recording-files';
import { receiveMoments } from '@/lib/relatives/receive-moments';
import {
  backUpStory,
  createTaskOptions,
  editManifest,
  injectFailure,
  readActiveRecords,
} from '../../support/backup';
import {
  addMoment,
  addMoments,
  createTestStory,
  importTestPhoto,
  readMoments,
  type TestStory,
} from '../../support/factories';
import { buildTaggedM4a } from '../../support/m4a';
import { addNarration } from '../../support/narrations';
import {
  createPremiumStory,
  createReceiveRequest,
  planBytes,
  readMomentSummaries,
  receiveBytes,
  sendMoments,
} from '../../support/relatives';

function importPhotos(story: TestStory, colors: string[]) {
  return Promise.all(colors.map(color => importTestPhoto(story, { color })));
}

/** A file from Peter with one moment, "Whitby". */
async function sendWhitby(colors: string[] = [], overrides = {}) {
  const sender = await createPremiumStory();
  const photos = await importPhotos(sender, colors);
  await addMoment(sender, {
    title: 'Whitby',
    text: 'It rained.',
    photos,
    ...overrides,
  });
  return sendMoments(sender, 'Peter', { includesPrivate: true });
}

it('adds a moment with the sender’s words as their narration', async () => {
  const receiver = await createTestStory();

  await receiveBytes(receiver, await sendWhitby(['red']));

  expect(await readMomentSummaries(receiver)).toEqual([
    {
      title: 'Whitby',
      text: '',
      narrations: ['Peter: It rained.'],
      photoCount: 1,
    },
  ]);
});

it('stores a recording', async () => {
  const [sender, receiver] = [await createTestStory(), await createTestStory()];
  const { id } = await addMoment(sender);
  await addNarration(sender, id, { audioBytes: buildTaggedM4a() });

  await receiveBytes(receiver, await sendMoments(sender, 'Peter'));

  const [narration] = (await readActiveRecords(receiver)).narrations;
  expect(
    await receiver.fileSystem.computeSha256(
      getRecordingPath(receiver.fileSystem, narration.id),
    ),
  ).toBe(narration.recording.checksum.sha256);
});

describe('suggesting a moment', () => {
  it.each([
    ['Holiday in Whitby', '1987-06-14', 'day', true],
    ['Whitby', '1987-01-01', 'year', true],
    ['Whitby', '1988-01-01', 'year', false],
    ['At the seaside', '1987-06-14', 'day', false],
    ['Whitby', '1999-01-01', 'year', undefined],
    ['A new car', '1987-01-01', 'year', undefined],
  ] as const)(
    'rates %s of %s (%s) as likely: %s',
    async (title, startDate, precision, isLikely) => {
      const receiver = await createTestStory();
      await addMoment(receiver, { title, startDate, precision });

      const plan = await planBytes(receiver, await sendWhitby());

      expect(plan.moments[0].arrival.suggestion?.isLikely).toBe(isLikely);
    },
  );

  it('adds their words beside the storyteller’s', async () => {
    const receiver = await createTestStory();
    await addMoment(receiver, { title: 'Whitby', text: 'It was sunny.' });

    await receiveBytes(receiver, await sendWhitby());

    expect(await readMomentSummaries(receiver)).toMatchObject([
      { text: 'It was sunny.', narrations: ['Peter: It rained.'] },
    ]);
  });
});

describe('photos that do not fit', () => {
  it('become another moment', async () => {
    const receiver = await createPremiumStory();
    await addMoment(receiver, {
      title: 'Whitby',
      photos: await importPhotos(receiver, ['white', 'black', 'gray']),
    });

    await receiveBytes(receiver, await sendWhitby(['red', 'green', 'blue']));

    expect(await readMomentSummaries(receiver)).toMatchObject([
      { photoCount: 4 },
      { photoCount: 2 },
    ]);
  });

  it('become a moment each in a free story', async () => {
    const receiver = await createTestStory();

    await receiveBytes(receiver, await sendWhitby(['red', 'green', 'blue']));

    expect(
      (await readMomentSummaries(receiver)).map(moment => moment.photoCount),
    ).toEqual([1, 1, 1]);
  });

  it('stay Private beside a Private moment', async () => {
    const receiver = await createTestStory();
    await addMoment(receiver, { title: 'Whitby', isPrivate: true });

    await receiveBytes(receiver, await sendWhitby(['red', 'green']));

    expect((await readMoments(receiver)).map(isPrivate)).toEqual([true, true]);
  });
});

describe('a Private moment', () => {
  it('of a backup stays Private', async () => {
    const [sender, receiver] = [
      await createTestStory(),
      await createTestStory(),
    ];
    await addMoment(sender, { isPrivate: true });

    await receiveBytes(receiver, (await backUpStory(sender)).bytes);

    expect((await readMoments(receiver)).map(isPrivate)).toEqual([true]);
  });

  it('is never merged into one that is not', async () => {
    const receiver = await createTestStory();
    const { id: momentId } = await addMoment(receiver, { title: 'Whitby' });

    await receiveBytes(receiver, await sendWhitby([], { isPrivate: true }), {
      byTitle: { Whitby: { kind: 'merge', momentId } },
    });

    expect((await readMoments(receiver)).map(isPrivate)).toEqual([false, true]);
  });
});

describe('the free limit on moments', () => {
  it('refuses more than fit', async () => {
    const receiver = await createTestStory();
    await addMoments(receiver, 49);

    await expect(
      receiveBytes(receiver, await sendWhitby(['red', 'green'])),
    ).rejects.toThrow(LimitReachedError);
  });

  it('keeps the words before further photos', async () => {
    const receiver = await createTestStory();
    const bytes = await sendWhitby(['red', 'green']);
    const { moments } = await planBytes(receiver, bytes);

    await receiveBytes(
      receiver,
      bytes,
      skipPastCapacity(createReceiveChoices('Peter'), moments, 1),
    );

    expect(await readMomentSummaries(receiver)).toMatchObject([
      { narrations: ['Peter: It rained.'], photoCount: 1 },
    ]);
  });
});

describe('an untrusted file', () => {
  it.each([
    ['cut short', (bytes: Uint8Array) => bytes.slice(0, -40), /cut short/],
    [
      'from a newer version',
      (bytes: Uint8Array) =>
        editManifest(unzipSync(bytes), manifest =>
          Object.assign(manifest, { version: 99 }),
        ),
      /newer version/,
    ],
    [
      'with a damaged photo',
      (bytes: Uint8Array) =>
        zipSync(
          mapValues(unzipSync(bytes), (entry, name) =>
            name.endsWith('.jpg') ? entry.slice(0, 50) : entry,
          ),
        ),
      /photos or recordings are damaged/,
    ],
  ])('%s is refused', async (_, damageFile, expectedMessage) => {
    const bytes = damageFile(await sendWhitby(['red']));

    await expect(
      receiveBytes(await createTestStory(), bytes),
    ).rejects.toMatchObject({
      userMessage: expect.stringMatching(expectedMessage),
    });
  });

  it('without a photo lets a later file add it', async () => {
    const receiver = await createTestStory();
    const bytes = await sendWhitby(['red']);
    await receiveBytes(
      receiver,
      zipSync(omitBy(unzipSync(bytes), (_, name) => name.endsWith('.jpg'))),
    );

    await receiveBytes(receiver, bytes);

    expect(await readMomentSummaries(receiver)).toMatchObject([
      { photoCount: 1 },
    ]);
  });
});

it('adds nothing when any file operation fails', async () => {
  const receiver = await createPremiumStory();
  const request = await createReceiveRequest(
    receiver,
    await sendWhitby(['red', 'green']),
  );

  for (let failureIndex = 0; ; failureIndex++) {
    const { archiver, fileSystem } = receiver;
    const removeInjection = injectFailure([archiver, fileSystem], failureIndex);
    const [result] = await Promise.allSettled([
      receiveMoments(receiver, request, createTaskOptions()),
    ]);
    removeInjection();
    if (result.status === 'fulfilled') break;

    expect(await readMomentSummaries(receiver)).toEqual([]);
  }
  expect(await readMomentSummaries(receiver)).toMatchObject([
    { photoCount: 2 },
  ]);
});
