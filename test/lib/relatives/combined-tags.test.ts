import { updateRecords } from '@/db/records';
import { undoReceive } from '@/lib/relatives/undo-receive';
import {
  addMoment,
  createTestStory,
  readMoments,
  type TestStory,
} from '../../support/factories';
import { addTestPerson, readTestFamily } from '../../support/family-factories';
import { receiveBytes, sendMoments } from '../../support/relatives';

/** Both stories have "Whitby", so it is merged by default. Each has tagged one person. */
async function createPair(sentText = 'It rained.') {
  const [sender, receiver] = [await createTestStory(), await createTestStory()];
  const dorothy = await addTestPerson(sender, 'Dorothy Hale');
  const tom = await addTestPerson(receiver, 'Tom Reed');
  const sentMoment = await addMoment(sender, {
    title: 'Whitby',
    text: sentText,
    personIds: [dorothy.id],
  });
  const moment = await addMoment(receiver, {
    title: 'Whitby',
    personIds: [tom.id],
  });
  const bytes = await sendMoments(sender, 'Peter');
  return { sender, receiver, bytes, sentMoment, moment, tom };
}

async function readTaggedNames(story: TestStory) {
  const [{ personIds }] = await readMoments(story);
  const { people } = await readTestFamily(story);
  return personIds.map(id => people.find(person => person.id === id)?.name);
}

it('tags the sender’s people after the moment’s own', async () => {
  const { receiver, bytes } = await createPair();

  await receiveBytes(receiver, bytes);

  expect(await readTaggedNames(receiver)).toEqual(['Tom Reed', 'Dorothy Hale']);
});

it('removes only the added tags on undo', async () => {
  const { receiver, bytes } = await createPair();
  const receipt = await receiveBytes(receiver, bytes);

  await undoReceive(receiver, receiver.storyId, receipt.id);

  expect(await readTaggedNames(receiver)).toEqual(['Tom Reed']);
});

it('adds the tags of a moment that has nothing else only once', async () => {
  const { receiver, bytes } = await createPair('');

  const receipts = [
    await receiveBytes(receiver, bytes),
    await receiveBytes(receiver, bytes),
  ];

  expect(receipts).toMatchObject([{ momentCount: 1 }, null]);
});

it('does not restore a removed tag when the sender’s new words arrive', async () => {
  const { sender, receiver, bytes, sentMoment, moment, tom } =
    await createPair();
  await receiveBytes(receiver, bytes);
  await receiver.database.write(transaction =>
    updateRecords(transaction, 'moment', [moment.id], { personIds: [tom.id] }),
  );
  await sender.database.write(transaction =>
    updateRecords(transaction, 'moment', [sentMoment.id], { text: 'Snow.' }),
  );

  await receiveBytes(receiver, await sendMoments(sender, 'Peter'));

  expect(await readTaggedNames(receiver)).toEqual(['Tom Reed']);
});
