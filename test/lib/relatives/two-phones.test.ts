import { restoreRecords, updateRecords } from '@/db/records';
import { listStoryContents } from '@/db/repositories/story-contents';
import { listAttachmentFiles } from '@/lib/photos/discarded-files';
import { receiveMoments } from '@/lib/relatives/receive-moments';
import { undoReceive } from '@/lib/relatives/undo-receive';
import { createTaskOptions, readActiveRecords } from '../../support/backup';
import { createSyncedPhones } from '../../support/cloud';
import {
  addMoment,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { buildTaggedM4a } from '../../support/m4a';
import { addNarration } from '../../support/narrations';
import { editFirstPhoto } from '../../support/photo-images';
import {
  createPremiumStory,
  createReceiveRequest,
  readMomentSummaries,
  receiveBytes,
  sendMoments,
} from '../../support/relatives';

/** The phones are free, so the second photo becomes another moment. `second` acts a day after `first`. */
async function createPhonesAndFile() {
  const peter = await createPremiumStory();
  const person = await addTestPerson(peter, 'Dorothy Hale');
  const { id } = await addMoment(peter, {
    title: 'Whitby',
    text: 'It rained.',
    personIds: [person.id],
    photos: [
      await importTestPhoto(peter, { color: 'red' }),
      await importTestPhoto(peter, { color: 'blue' }),
    ],
  });
  await addNarration(peter, id, {
    text: 'We had chips.',
    audioBytes: buildTaggedM4a(),
  });
  const phones = await createSyncedPhones();
  const { first, second, syncPhones } = phones;
  first.clock.advanceDays(1);
  second.clock.advanceDays(2);
  return {
    ...phones,
    peter,
    fileMomentId: id,
    filePersonId: person.id,
    bytes: await sendMoments(peter, 'Peter'),
    syncBoth: () => syncPhones(first, second, first),
  };
}

async function listRecordIds(phone: TestStory) {
  const { moments, narrations, photos, people } =
    await readActiveRecords(phone);
  return [...moments, ...narrations, ...photos, ...people]
    .map(({ id }) => id)
    .sort();
}

async function findTaggedMoment(phone: TestStory) {
  const { moments } = await readActiveRecords(phone);
  return moments.find(({ personIds }) => personIds.length > 0);
}

async function listNarrationTexts(phone: TestStory) {
  const { narrations } = await readActiveRecords(phone);
  return narrations.map(({ text }) => text).sort();
}

it('keeps one copy of a file that two phones received before they synced', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  await receiveBytes(first, bytes);
  const expectedIds = await listRecordIds(first);
  await receiveBytes(second, bytes);

  await syncBoth();

  expect(await listRecordIds(first)).toEqual(expectedIds);
  expect(await listRecordIds(second)).toEqual(expectedIds);
});

it('keeps an edit made before the second phone received the file', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  await receiveBytes(first, bytes);
  const { id } = await findTaggedMoment(first);
  const changes = { title: 'The seaside', text: 'It was sunny.' };
  await first.database.write(transaction =>
    updateRecords(transaction, 'moment', [id], changes),
  );
  await receiveBytes(second, bytes);

  await syncBoth();

  expect(await findTaggedMoment(second)).toMatchObject(changes);
});

it('keeps a caption written before the second phone received the file', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  await receiveBytes(first, bytes);
  const { id } = await findTaggedMoment(first);
  await editFirstPhoto(first, id, { caption: 'On the pier' });
  await receiveBytes(second, bytes);

  await syncBoth();

  expect((await readActiveRecords(second)).photos).toContainEqual(
    expect.objectContaining({ caption: 'On the pier' }),
  );
});

it('keeps a tag that the other phone left out', async () => {
  const { first, second, bytes, filePersonId, syncBoth } =
    await createPhonesAndFile();
  await receiveBytes(first, bytes);
  await receiveBytes(second, bytes, {
    people: new Map([[filePersonId, 'leftOut']]),
  });

  await syncBoth();

  expect(await findTaggedMoment(second)).toMatchObject({ title: 'Whitby' });
});

it('does not restore a tag removed before the second phone received the file', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  await receiveBytes(first, bytes);
  const { id } = await findTaggedMoment(first);
  await first.database.write(transaction =>
    updateRecords(transaction, 'moment', [id], { personIds: [] }),
  );
  await receiveBytes(second, bytes);

  await syncBoth();

  expect(await findTaggedMoment(first)).toBeUndefined();
});

it('keeps both results when one phone adds a moment and the other merges it', async () => {
  const { first, second, moment, bytes, syncBoth } =
    await createPhonesAndFile();
  await receiveBytes(first, bytes);
  await receiveBytes(second, bytes, {
    byTitle: { Whitby: { kind: 'merge', momentId: moment.id } },
  });

  await syncBoth();

  const summaries = await readMomentSummaries(first);
  expect(
    summaries.filter(({ narrations }) => narrations.length === 2),
  ).toHaveLength(2);
});

it('keeps both texts when the phones receive different versions of a moment', async () => {
  const { first, second, peter, fileMomentId, bytes, syncBoth } =
    await createPhonesAndFile();
  await peter.database.write(transaction =>
    updateRecords(transaction, 'moment', [fileMomentId], {
      text: 'It snowed.',
    }),
  );
  await receiveBytes(first, bytes);
  await receiveBytes(second, await sendMoments(peter, 'Peter'));

  await syncBoth();

  expect(await listNarrationTexts(first)).toEqual([
    'It rained.',
    'It snowed.',
    'We had chips.',
  ]);
});

it.each(['first', 'second'] as const)(
  'removes the merged copy when the %s phone undoes',
  async name => {
    const phones = await createPhonesAndFile();
    const { first, second, bytes, syncBoth, syncPhones } = phones;
    const expectedIds = await listRecordIds(first);
    const receipts = {
      first: await receiveBytes(first, bytes),
      second: await receiveBytes(second, bytes),
    };
    await syncBoth();

    await undoReceive(phones[name], first.storyId, receipts[name].id);
    await syncPhones(second, first);

    expect(await listRecordIds(first)).toEqual(expectedIds);
  },
);

it('leaves a restorable moment when one phone undoes before it has synced', async () => {
  const { first, second, bytes, syncBoth, syncPhones } =
    await createPhonesAndFile();
  const receipt = await receiveBytes(first, bytes);
  const expectedSummaries = await readMomentSummaries(first);
  await undoReceive(first, first.storyId, receipt.id);
  await receiveBytes(second, bytes);
  await syncBoth();
  await syncPhones(second, first);

  await second.database.write(async transaction => {
    const { moments } = await listStoryContents(transaction, second.storyId);
    const ids = moments.map(({ id }) => id);
    await restoreRecords(transaction, 'moment', ids);
  });

  expect(await readMomentSummaries(second)).toEqual(expectedSummaries);
});

it('keeps one copy when both phones receive the file again after an undo', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  const receipt = await receiveBytes(first, bytes);
  await syncBoth();
  await undoReceive(first, first.storyId, receipt.id);
  await syncBoth();
  await receiveBytes(first, bytes);
  const expectedIds = await listRecordIds(first);
  await receiveBytes(second, bytes);

  await syncBoth();

  expect(await listRecordIds(second)).toEqual(expectedIds);
});

it('keeps the files of records that sync delivers during extraction', async () => {
  const { first, second, bytes, syncBoth } = await createPhonesAndFile();
  await receiveBytes(first, bytes);
  const request = await createReceiveRequest(second, bytes);
  const extractArchive = second.archiver.extractArchive.bind(second.archiver);
  jest
    .spyOn(second.archiver, 'extractArchive')
    .mockImplementationOnce(async (...parameters) => {
      await syncBoth();
      return extractArchive(...parameters);
    });

  await expect(
    receiveMoments(second, request, createTaskOptions()),
  ).rejects.toThrow('stored attachments differ');

  expect(await listAttachmentFiles(second.fileSystem)).toHaveLength(
    (await listAttachmentFiles(first.fileSystem)).length,
  );
});
