import { deleteRecords } from '@/db/records';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { listAttachmentFiles } from '@/lib/photos/discarded-files';
import { ATTACHMENT_PREFIX } from '@/lib/sync/object-keys';
import { createSyncedPhones } from '../../support/cloud';
import {
  editFirstPhoto,
  readFirstPhoto,
  storeAdjustedImage,
  storeTestImage,
} from '../../support/photo-images';
import { readAllRecords } from '../../support/sync';

async function syncAdjustedPhoto() {
  const phones = await createSyncedPhones();
  const { first, second, moment, syncPhones } = phones;
  const adjusted = await storeAdjustedImage(first);
  const back = await storeTestImage(first);
  await editFirstPhoto(first, moment.id, { adjusted, back });
  await syncPhones(first, second);
  return { ...phones, adjusted, back };
}

it('copies the original, the adjusted version and the back to the other phone', async () => {
  const { second, moment, adjusted, back } = await syncAdjustedPhoto();

  expect(await readFirstPhoto(second, moment.id)).toMatchObject({
    status: 'local',
    adjusted: { ...adjusted, status: 'local' },
    back: { ...back, status: 'local' },
  });
});

it('keeps a caption from one phone and an adjustment from the other', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  const adjusted = await storeAdjustedImage(first);
  await editFirstPhoto(first, moment.id, { adjusted });
  await editFirstPhoto(second, moment.id, { caption: 'Gran' });

  await syncPhones(first, second, first);

  expect(await readFirstPhoto(first, moment.id)).toMatchObject({
    caption: 'Gran',
    adjusted,
  });
});

it('shows the later of two concurrent adjustments', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await editFirstPhoto(first, moment.id, {
    adjusted: await storeAdjustedImage(first),
  });
  second.clock.advanceDays(1);
  const adjusted = await storeAdjustedImage(second);
  await editFirstPhoto(second, moment.id, { adjusted });

  await syncPhones(second, first);

  expect(await readFirstPhoto(first, moment.id)).toMatchObject({ adjusted });
});

it('returns to the original on both phones after concurrent adjustments', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  for (const phone of [first, second]) {
    await editFirstPhoto(phone, moment.id, {
      adjusted: await storeAdjustedImage(phone),
    });
  }
  await syncPhones(first, second);

  await editFirstPhoto(second, moment.id, { adjusted: null });
  await syncPhones(second, first);

  expect((await readFirstPhoto(first, moment.id)).adjusted).toBeNull();
});

it('keeps the caption that lost to the other phone’s', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await editFirstPhoto(first, moment.id, { caption: 'Gran' });
  second.clock.advanceDays(1);
  await editFirstPhoto(second, moment.id, { caption: 'Nora' });

  await syncPhones(first, second, first);

  const wording = (await readAllRecords(first)).find(
    ({ kind }) => kind === 'replacedWording',
  );
  expect(wording.content).toMatchObject({ text: 'Gran', momentId: moment.id });
});

it('deletes every image of a purged photo, on the phone and in the cloud', async () => {
  const { cloud, first, moment, syncPhones } = await syncAdjustedPhoto();
  const { id } = await readFirstPhoto(first, moment.id);
  await first.database.write(transaction =>
    deleteRecords(transaction, 'photo', [id]),
  );

  await purgeDeletedRecords(first, 'photo', [id]);
  await syncPhones(first);

  expect([
    ...(await listAttachmentFiles(first.fileSystem)),
    ...(await cloud.listKeys(ATTACHMENT_PREFIX)),
  ]).toEqual([]);
});
