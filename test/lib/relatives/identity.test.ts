import { deleteRecords, updateRecords } from '@/db/records';
import { backUpStory, readActiveRecords } from '../../support/backup';
import { createSyncedPhones } from '../../support/cloud';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';
import { buildTaggedM4a } from '../../support/m4a';
import { addNarration } from '../../support/narrations';
import {
  createPremiumStory,
  planBytes,
  readMomentSummaries,
  receiveBytes,
  restoreOnNewPhone,
  sendMoments,
} from '../../support/relatives';

/** Peter's story: one moment with words, a recording and two photos. */
async function createPeter() {
  const peter = await createPremiumStory();
  const { id } = await addMoment(peter, {
    title: 'Whitby',
    text: 'It rained.',
    photos: [
      await importTestPhoto(peter, { color: 'red' }),
      await importTestPhoto(peter, { color: 'blue' }),
    ],
  });
  await addNarration(peter, id, {
    text: 'We had chips.',
    audioBytes: buildTaggedM4a(),
  });
  return peter;
}

async function transferMoments(
  sender: TestStory,
  senderName: string,
  receiver: TestStory,
) {
  return receiveBytes(receiver, await sendMoments(sender, senderName));
}

/** Margaret's free story has received Peter's, so his second photo is another moment. */
async function createPair() {
  const [peter, margaret] = [await createPeter(), await createTestStory()];
  await transferMoments(peter, 'Peter', margaret);
  return { peter, margaret };
}

async function editFirst(
  story: TestStory,
  kind: 'moment' | 'narration',
  text: string,
) {
  const [{ id }] = (await readActiveRecords(story))[`${kind}s`];
  await story.database.write(transaction =>
    updateRecords(transaction, kind, [id], { text }),
  );
}

async function deleteAll(story: TestStory, kind: 'moment' | 'narration') {
  const ids = (await readActiveRecords(story))[`${kind}s`].map(({ id }) => id);
  await story.database.write(transaction =>
    deleteRecords(transaction, kind, ids),
  );
}

describe.each([
  ['as they are', async (story: TestStory) => story],
  ['after both restored a backup', restoreOnNewPhone],
])('with both stories %s', (_, prepareStory) => {
  async function createPreparedPair() {
    const { peter, margaret } = await createPair();
    return {
      peter: await prepareStory(peter),
      margaret: await prepareStory(margaret),
    };
  }

  it('adds nothing of a moment that is sent again', async () => {
    const { peter, margaret } = await createPreparedPair();

    expect(await transferMoments(peter, 'Peter', margaret)).toBeNull();
  });

  it('adds nothing of it after the receiver corrected its words', async () => {
    const { peter, margaret } = await createPreparedPair();
    await editFirst(margaret, 'narration', 'It rained all day.');

    expect(await transferMoments(peter, 'Peter', margaret)).toBeNull();
  });

  it('adds the sender’s new words to the moment that was received', async () => {
    const { peter, margaret } = await createPreparedPair();
    await editFirst(peter, 'moment', 'It snowed.');

    await transferMoments(peter, 'Peter', margaret);

    expect(
      (await readMomentSummaries(margaret)).map(({ narrations }) =>
        narrations.sort(),
      ),
    ).toEqual([
      ['Peter: It rained.', 'Peter: It snowed.', 'Peter: We had chips.'],
      [],
    ]);
  });

  it('adds nothing of one’s own moment sent back, even once it is reworded', async () => {
    const { peter, margaret } = await createPreparedPair();
    await editFirst(peter, 'moment', 'It snowed.');

    expect(await transferMoments(margaret, 'Margaret', peter)).toBeNull();
  });

  it('adds only what the relative wrote on one’s own moment', async () => {
    const { peter, margaret } = await createPreparedPair();
    await editFirst(margaret, 'moment', 'It was sunny.');

    await transferMoments(margaret, 'Margaret', peter);

    expect(await readMomentSummaries(peter)).toEqual([
      {
        title: 'Whitby',
        text: 'It rained.',
        narrations: ['null: We had chips.', 'Margaret: It was sunny.'],
        photoCount: 2,
      },
    ]);
  });

  it('adds nothing of one’s own moment forwarded through a third person', async () => {
    const { peter, margaret } = await createPreparedPair();
    const claire = await createPremiumStory();
    await transferMoments(margaret, 'Margaret', claire);

    expect(await transferMoments(claire, 'Claire', peter)).toBeNull();
  });
});

it('adds only the one further moment of a later file', async () => {
  const { peter, margaret } = await createPair();
  await addMoment(peter, { title: 'Whitby again', text: 'We went back.' });

  await transferMoments(peter, 'Peter', margaret);

  expect(
    (await readMomentSummaries(margaret)).map(({ title }) => title),
  ).toEqual(['Whitby', 'Whitby', 'Whitby again']);
});

it('adds nothing on a second phone that has synced', async () => {
  const { first, second, syncPhones } = await createSyncedPhones();
  const bytes = await sendMoments(await createPeter(), 'Peter');
  await receiveBytes(first, bytes);
  await syncPhones(first, second);

  expect(await receiveBytes(second, bytes)).toBeNull();
});

it('keeps the first narrator’s name on forwarded words', async () => {
  const { margaret } = await createPair();
  const claire = await createPremiumStory();

  await transferMoments(margaret, 'Margaret', claire);

  expect((await readMomentSummaries(claire))[0].narrations).toEqual([
    'Peter: It rained.',
    'Peter: We had chips.',
  ]);
});

it('adds a later transcript without its recording again', async () => {
  const [peter, margaret] = [await createTestStory(), await createTestStory()];
  const { id } = await addMoment(peter);
  await addNarration(peter, id, { text: '', audioBytes: buildTaggedM4a() });
  await transferMoments(peter, 'Peter', margaret);
  await editFirst(peter, 'narration', 'We had chips.');

  await transferMoments(peter, 'Peter', margaret);

  const { narrations } = await readActiveRecords(margaret);
  expect(
    narrations.map(({ text, recording }) => [text, recording !== null]),
  ).toEqual([
    ['', true],
    ['We had chips.', false],
  ]);
});

it('adds nothing of one’s own backup, even once a moment is reworded', async () => {
  const peter = await createPeter();
  const { bytes } = await backUpStory(peter);
  await editFirst(peter, 'moment', 'It snowed.');

  expect(await receiveBytes(peter, bytes)).toBeNull();
});

describe('a moment that was merged into an unlike one', () => {
  async function mergeInto(peter: TestStory) {
    const margaret = await createPremiumStory();
    const { id: momentId } = await addMoment(margaret, {
      title: 'Our holiday',
      text: 'It was sunny.',
      startDate: '1960-08-01',
    });
    await receiveBytes(margaret, await sendMoments(peter, 'Peter'), {
      byTitle: { Whitby: { kind: 'merge', momentId } },
    });
    return margaret;
  }

  it('adds nothing when it is received again', async () => {
    const peter = await createPeter();
    const margaret = await mergeInto(peter);

    expect(await transferMoments(peter, 'Peter', margaret)).toBeNull();
  });

  it('adds nothing again when it has only a photo', async () => {
    const peter = await createPremiumStory();
    await addMoment(peter, {
      title: 'Whitby',
      photos: [await importTestPhoto(peter)],
    });
    const margaret = await mergeInto(peter);

    expect(await transferMoments(peter, 'Peter', margaret)).toBeNull();
  });

  it('brings only the relative’s words when it is sent back', async () => {
    const peter = await createPeter();

    await transferMoments(await mergeInto(peter), 'Margaret', peter);

    expect(await readMomentSummaries(peter)).toMatchObject([
      {
        narrations: ['null: We had chips.', 'Margaret: It was sunny.'],
        photoCount: 2,
      },
    ]);
  });
});

describe('what the receiver deleted', () => {
  it('is skipped, and named as deleted, for a moment', async () => {
    const { peter, margaret } = await createPair();
    await deleteAll(margaret, 'moment');

    const plan = await planBytes(margaret, await sendMoments(peter, 'Peter'));

    expect(plan.moments).toMatchObject([
      { kind: 'skip', arrival: { status: 'deleted' } },
    ]);
  });

  it('is added whole when they choose it', async () => {
    const { peter, margaret } = await createPair();
    const expectedSummaries = await readMomentSummaries(margaret);
    await deleteAll(margaret, 'moment');

    await receiveBytes(margaret, await sendMoments(peter, 'Peter'), {
      byTitle: { Whitby: { kind: 'add' } },
    });

    expect(await readMomentSummaries(margaret)).toEqual(expectedSummaries);
  });

  it('is not brought back to a moment that they kept', async () => {
    const { peter, margaret } = await createPair();
    await deleteAll(margaret, 'narration');

    expect(await transferMoments(peter, 'Peter', margaret)).toBeNull();
  });
});
