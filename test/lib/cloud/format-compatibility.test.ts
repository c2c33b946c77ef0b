// The fixture holds what version 1.0.0 stored on a server. Never regenerate it:
// every later release must open it. Add a fixture for each new format instead.
import { pick } from 'es-toolkit';
import { readMoments } from '../../support/factories';
import { findActiveStory } from '@/db/repositories/stories';
import {
  createEncryptedStore,
  deriveCredentials,
} from '@/lib/cloud/encryption';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import fixture from '../../fixtures/cloud-v1.json';
import { createTestServices } from '../../support/create-test-services';
import { readAllRecords } from '../../support/sync';

async function openFixture() {
  const cloud = new InMemoryCloudStore();
  for (const [key, base64] of Object.entries(fixture.objects)) {
    await cloud.writeObject(key, Buffer.from(base64, 'base64'));
  }
  const { encryptionKey } = await deriveCredentials(fixture.phrase);
  const phone = await createTestServices();
  await syncOnce(phone, createEncryptedStore(cloud, encryptionKey));
  return phone;
}

it('derives the same access token from a phrase', async () => {
  const { accessToken } = await deriveCredentials(fixture.phrase);

  expect(accessToken).toBe(fixture.accessToken);
});

it('reads every record of format 1', async () => {
  const phone = await openFixture();

  expect(await readAllRecords(phone)).toMatchObject(
    fixture.records.map(({ kind, id, version, content }) => ({
      kind,
      id,
      version: pick(version, ['deletedAt', 'deletionCount']),
      content,
    })),
  );
});

it('downloads a photo of format 1', async () => {
  const phone = await openFixture();
  const story = await phone.database.read(findActiveStory);

  const [moment] = await readMoments({ ...phone, storyId: story.id });

  expect(moment?.photos).toMatchObject([{ status: 'local' }]);
});
