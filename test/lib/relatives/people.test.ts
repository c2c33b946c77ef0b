import { deleteRecords } from '@/db/records';
import { mergePeople } from '@/lib/family/merge-people';
import { backUpStory } from '../../support/backup';
import {
  addMoment,
  createTestStory,
  readMoments,
  type TestStory,
} from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
  readTestFamily,
} from '../../support/family-factories';
import {
  planBytes,
  receiveBytes,
  restoreOnNewPhone,
  sendMoments,
} from '../../support/relatives';

let yearOffset = 0;

/** Sends a moment that is unlike any other, with the person in it. */
async function sendMomentWith(sender: TestStory, personId: string) {
  const { id } = await addMoment(sender, {
    startDate: `${1900 + 5 * yearOffset++}-01-01`,
    personIds: [personId],
  });
  return sendMoments(sender, 'Peter', {
    scope: { kind: 'moments', momentIds: [id] },
  });
}

async function createPair(name: string, overrides = {}) {
  const [sender, receiver] = [await createTestStory(), await createTestStory()];
  const { id: personId } = await addTestPerson(
    sender,
    name,
    undefined,
    overrides,
  );
  return { sender, receiver, personId };
}

async function readNames(story: TestStory) {
  return (await readTestFamily(story)).people.map(({ name }) => name);
}

it('adds a person once when they arrive twice, also after both restored', async () => {
  const { sender, receiver, personId } = await createPair('Dorothy Hale');
  await receiveBytes(receiver, await sendMomentWith(sender, personId));
  const [newSender, newReceiver] = [
    await restoreOnNewPhone(sender),
    await restoreOnNewPhone(receiver),
  ];
  const [{ id }] = (await readTestFamily(newSender)).people;

  await receiveBytes(newReceiver, await sendMomentWith(newSender, id));

  expect(await readNames(newReceiver)).toEqual(['Dorothy Hale']);
});

it.each([
  ['Dorothy Hale', 'Dot Hale'],
  ['Mum', 'Mum'],
  ['Dorothy', 'Dorothy Hale'],
  ['Dorothy Hale', 'Dorothy'],
])('asks whether %s is %s', async (sentName, storedName) => {
  const { sender, receiver, personId } = await createPair(sentName);
  await addTestPerson(receiver, storedName);

  const plan = await planBytes(
    receiver,
    await sendMomentWith(sender, personId),
  );

  expect(plan.people[0].question.storyNode.person.name).toBe(storedName);
});

it('does not ask about a first name that several people have', async () => {
  const { sender, receiver, personId } = await createPair('John');
  await addTestPerson(receiver, 'John Hale');
  await addTestPerson(receiver, 'John Reed');

  const plan = await planBytes(
    receiver,
    await sendMomentWith(sender, personId),
  );

  expect(plan.people).toMatchObject([{ outcome: 'added', question: null }]);
});

it.each([
  [{ name: 'Mum' }, { name: 'Peter’s Mum' }],
  [{ name: 'My dad' }, { name: 'Peter’s dad' }],
  [{ shortName: 'Mum' }, { name: 'Dorothy Hale', shortName: null }],
  [{ shortName: 'Auntie Dot' }, { shortName: null }],
  [{ shortName: 'Dot' }, { shortName: 'Dot' }],
  [{ note: 'My favourite aunt.' }, { note: '' }],
])('adds a backup’s person %j as %j', async (fields, expectedFields) => {
  const { sender, receiver, personId } = await createPair(
    'Dorothy Hale',
    fields,
  );
  await addMoment(sender, { personIds: [personId] });

  await receiveBytes(receiver, (await backUpStory(sender)).bytes);

  expect((await readTestFamily(receiver)).people).toMatchObject([
    expectedFields,
  ]);
});

describe('after a "yes"', () => {
  async function confirmMatch() {
    const pair = await createPair('Dorothy Hale', { birth: buildDate('1931') });
    const { sender, receiver, personId } = pair;
    const { id: storyPersonId } = await addTestPerson(receiver, 'Dot Hale');
    const { people } = await readTestFamily(receiver);
    await receiveBytes(receiver, await sendMomentWith(sender, personId), {
      answers: [{ filePersonId: personId, storyPersonId, isSame: true }],
    });
    return { ...pair, storyPersonId, people };
  }

  it('tags the story’s person', async () => {
    const { receiver, storyPersonId } = await confirmMatch();

    expect(await readMoments(receiver)).toMatchObject([
      { personIds: [storyPersonId] },
    ]);
  });

  it('leaves the person as they were', async () => {
    const { receiver, people } = await confirmMatch();

    expect((await readTestFamily(receiver)).people).toEqual(people);
  });

  it('discards the answer once the user has added the person as new', async () => {
    const { sender, receiver, personId } = await confirmMatch();
    await receiveBytes(receiver, await sendMomentWith(sender, personId), {
      people: new Map([[personId, 'added']]),
    });

    const plan = await planBytes(
      receiver,
      await sendMomentWith(sender, personId),
    );

    expect(plan.people[0].storyNode.person.name).toBe('Dorothy Hale');
  });

  it('does not ask again', async () => {
    const { sender, receiver, personId } = await confirmMatch();

    const plan = await planBytes(
      receiver,
      await sendMomentWith(sender, personId),
    );

    expect(plan.people).toMatchObject([{ outcome: 'matched' }]);
  });
});

it('follows a received person who was merged into another', async () => {
  const { sender, receiver, personId } = await createPair('Dorothy Hale');
  await addTestPerson(receiver, 'Auntie');
  await receiveBytes(receiver, await sendMomentWith(sender, personId));
  const [first, second] = (await readTestFamily(receiver)).people;
  await mergePeople(receiver, receiver.storyId, [first.id, second.id], {});

  const plan = await planBytes(
    receiver,
    await sendMomentWith(sender, personId),
  );

  expect(plan.people).toMatchObject([{ outcome: 'matched' }]);
});

it('leaves out a received person who was deleted', async () => {
  const { sender, receiver, personId } = await createPair('Dorothy Hale');
  await receiveBytes(receiver, await sendMomentWith(sender, personId));
  const [{ id }] = (await readTestFamily(receiver)).people;
  await receiver.database.write(transaction =>
    deleteRecords(transaction, 'person', [id]),
  );

  await receiveBytes(receiver, await sendMomentWith(sender, personId));

  expect(await readNames(receiver)).toEqual([]);
});

it('leaves out the people past the free limit', async () => {
  const { sender, receiver, personId } = await createPair('Dorothy Hale');
  for (let index = 0; index < 25; index++)
    await addTestPerson(receiver, `Friend ${index}`);

  await receiveBytes(receiver, await sendMomentWith(sender, personId));

  expect(await readMoments(receiver)).toMatchObject([{ personIds: [] }]);
});

describe('the sender', () => {
  it('is not "you" in a story that has nobody yet, and is not called "Me"', async () => {
    const [sender, receiver] = [
      await createTestStory(),
      await createTestStory(),
    ];
    const { id } = await addTestSelf(sender, { name: 'Me' });

    await receiveBytes(receiver, await sendMomentWith(sender, id));

    expect((await readTestFamily(receiver)).people).toMatchObject([
      { name: 'Peter', isSelf: false },
    ]);
  });

  it('is offered as the receiver’s brother, even as "Me"', async () => {
    const [sender, receiver] = [
      await createTestStory(),
      await createTestStory(),
    ];
    const { id } = await addTestSelf(sender, { name: 'Me' });
    await addTestPerson(receiver, 'Peter Hale');

    const plan = await planBytes(receiver, await sendMomentWith(sender, id));

    expect(plan.people[0].question.storyNode.person.name).toBe('Peter Hale');
  });

  it('is not matched to "you", however alike', async () => {
    const [sender, receiver] = [
      await createTestStory(),
      await createTestStory(),
    ];
    const birth = buildDate('1950-03-02');
    const { id } = await addTestSelf(sender, { birth });
    await addTestSelf(receiver, { birth });

    const plan = await planBytes(receiver, await sendMomentWith(sender, id));

    expect(plan.people).toMatchObject([{ outcome: 'added', question: null }]);
  });

  it('is "you" again in a moment that comes back to them', async () => {
    const [sender, receiver] = [
      await createTestStory(),
      await createTestStory(),
    ];
    const self = await addTestSelf(sender);
    await receiveBytes(receiver, await sendMomentWith(sender, self.id));
    const [{ id }] = (await readTestFamily(receiver)).people;

    const plan = await planBytes(sender, await sendMomentWith(receiver, id));

    expect(plan.people[0].storyNode.person.id).toBe(self.id);
  });
});
