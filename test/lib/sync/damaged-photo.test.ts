import { sql } from 'drizzle-orm';
import { updateRecords } from '@/db/records';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { SyncSession } from '@/lib/sync/sync-session';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  importTestPhoto,
  readMoment,
} from '../../support/factories';

const truncateBytes = (bytes: Uint8Array) => bytes.subarray(0, -50);
const flipBit = (bytes: Uint8Array) =>
  bytes.map((byte, index) => (index === 99 ? byte ^ 1 : byte));

describe.each([
  ['a truncated photo', truncateBytes, {}],
  ['a photo with a flipped bit', flipBit, {}],
  ['a truncated photo of format 1', truncateBytes, { checksums: null }],
])('%s', (_, damageBytes, changes) => {
  async function createPhones() {
    const phones = await createSyncedPhones();
    const { cloud, first, second, photo, syncPhones } = phones;
    await first.database.write(transaction =>
      updateRecords(transaction, 'photo', [photo.id], changes),
    );
    await syncPhones(first, second);
    const readFile = ({ fileSystem }) =>
      fileSystem.readBytes(getPhotoPath(fileSystem, photo.id, 'full'));
    const key = (await cloud.listKeys('photos/')).find(name =>
      name.endsWith('full'),
    );
    return { ...phones, key, readFile, expectedBytes: await readFile(first) };
  }

  async function damageFile() {
    const phones = await createPhones();
    const {
      first: { fileSystem },
      photo,
      expectedBytes,
    } = phones;
    await fileSystem.writeBytes(
      getPhotoPath(fileSystem, photo.id, 'full'),
      damageBytes(expectedBytes),
    );
    return phones;
  }

  async function damageObject() {
    const phones = await createPhones();
    phones.cloud.objects.set(phones.key, damageBytes(phones.expectedBytes));
    return { ...phones, newPhone: await createTestServices() };
  }

  it('is not uploaded', async () => {
    const { first, key } = await damageFile();
    const newCloud = new InMemoryCloudStore();

    await syncOnce(first, newCloud);

    expect(newCloud.objects.has(key)).toBe(false);
  });

  it('is repaired from the cloud by verification', async () => {
    const { cloud, first, readFile, expectedBytes } = await damageFile();

    await syncOnce(first, cloud, { shouldVerify: true });

    expect(await readFile(first)).toEqual(expectedBytes);
  });

  it('is replaced in the cloud by a phone with a good copy', async () => {
    const { cloud, first, newPhone, readFile, expectedBytes } =
      await damageObject();
    cloud.hasListingLag = false;
    const session = new SyncSession(cloud, newPhone.clock);

    await syncOnce(newPhone, cloud, { session });
    await syncOnce(first, cloud);
    await syncOnce(newPhone, cloud, { session });

    expect(await readFile(newPhone)).toEqual(expectedBytes);
  });

  it('stays in the cloud while no phone has a good copy', async () => {
    const { cloud, key, newPhone } = await damageObject();

    await syncOnce(newPhone, cloud);

    expect(cloud.objects.has(key)).toBe(true);
  });
});

async function damageChecksums(expression: string) {
  const phones = await createSyncedPhones();
  await phones.first.database.write(transaction =>
    transaction.run(sql.raw(`update photos set checksums = ${expression}`)),
  );
  return phones;
}

it('repairs the row of a photo whose recorded size is wrong', async () => {
  const { first, moment, photo, syncPhones } = await damageChecksums(
    `json_set(checksums, '$.full.byteCount', 1)`,
  );

  await syncPhones(first, first);

  expect((await readMoment(first, moment.id)).photos).toMatchObject([
    { checksums: photo.checksums, status: 'local' },
  ]);
});

it.each([`'{"full'`, `'{}'`])(
  'uploads other photos while one row has the checksums %s',
  async expression => {
    const { first, second, syncPhones } = await damageChecksums(expression);
    const { id } = await addMoment(first, {
      photos: [await importTestPhoto(first)],
    });

    await syncPhones(first, second);

    expect((await readMoment(second, id)).photos).toMatchObject([
      { status: 'local' },
    ]);
  },
);
