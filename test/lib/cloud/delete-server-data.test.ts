import { connectServer, readCloudConfig } from '@/lib/cloud/cloud-config';
import { deleteServerData } from '@/lib/cloud/delete-server-data';
import { deleteServerAccount } from '@/lib/cloud/server-account';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createServerAccount, setUpServer } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';

const getServer = setUpServer();

async function createConnectedPhone() {
  const account = await createServerAccount(getServer());
  const phone = await createTestServices();
  await connectServer(phone, account);
  return { account, phone };
}

it('keeps a moment and its photo that only the server had', async () => {
  const { account, phone } = await createConnectedPhone();
  const lostPhone = await createTestStory();
  const photo = await importTestPhoto(lostPhone);
  const moment = await addMoment(lostPhone, { photos: [photo] });
  await syncOnce(lostPhone, account.store);

  await deleteServerData(phone, account.serverUrl);

  expect(await readMoment(phone, moment.id)).toMatchObject({
    photos: [{ id: photo.id, status: 'local' }],
  });
});

it('disconnects when another phone has already deleted the account', async () => {
  const { account, phone } = await createConnectedPhone();
  await deleteServerAccount(account);

  await deleteServerData(phone, account.serverUrl);

  expect(
    await phone.database.read(connection => readCloudConfig(connection, phone)),
  ).toEqual({ kind: 'none' });
});
