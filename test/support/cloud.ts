import { createRecoveryPhrase } from '@/domain/recovery-phrase';
import { createICloudStore } from '@/lib/cloud/icloud-store';
import { registerServerAccount } from '@/lib/cloud/server-account';
import { createServerStore } from '@/lib/cloud/server-store';
import { saveMoment } from '@/lib/moments/save-moment';
import { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../dev/cloud/sync-once';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../dev/server/temporary-server';
import { FakeICloudDrive } from '../fakes/fake-icloud-drive';
import { createTestServices, type TestServices } from './create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from './factories';

/** Two phones that have synced one moment with a photo. */
export async function createSyncedPhones() {
  const cloud = new InMemoryCloudStore();
  const first = await createTestStory();
  const photo = await importTestPhoto(first);
  const moment = await addMoment(first, { photos: [photo] });
  const second = { ...(await createTestServices()), storyId: first.storyId };
  async function syncPhones(...phones: TestStory[]) {
    for (const phone of phones) await syncOnce(phone, cloud);
  }
  await syncPhones(first, second);
  return { cloud, first, second, moment, photo, syncPhones };
}

/** Both phones retitle the moment while apart, and then sync. */
export async function retitleOnBothPhones() {
  const phones = await createSyncedPhones();
  const { first, second, moment, syncPhones } = phones;
  await saveMoment(first, { ...moment, title: 'Earlier wording' });
  second.clock.advanceDays(1);
  await saveMoment(second, { ...moment, title: 'Later wording' });
  await syncPhones(second, first, second);
  return phones;
}

/** Makes `phone` an iPhone. Pass another phone's `files` to share its account. */
export function addICloud<Phone extends TestServices>(
  phone: Phone,
  files?: Map<string, Uint8Array>,
) {
  const iCloudDrive = new FakeICloudDrive(phone.fileSystem, files);
  const store = createICloudStore(iCloudDrive, phone.fileSystem, 'margaret');
  return { ...phone, iCloudDrive, store };
}

/** Runs the real server for the tests of the enclosing block. */
export function setUpServer(environment?: Record<string, string>) {
  let server: TemporaryServer;
  beforeAll(async () => {
    server = await startTemporaryServer(environment);
  });
  afterAll(() => server.dispose());
  return () => server;
}

export async function createServerAccount(server: TemporaryServer) {
  const account = { serverUrl: server.url, phrase: createRecoveryPhrase() };
  await registerServerAccount(account, server.setupCode);
  const store = await createServerStore(account.serverUrl, account.phrase);
  return { ...account, store };
}
