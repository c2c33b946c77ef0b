// The fixture holds what version 1.0.0 stored on a server. Never regenerate it:
// every later release must open it. Add a fixture for each new format instead.
import { pick } from 'es-toolkit';
import { readMoments } from '../../support/factories';
import { findActiveStory } from '@/db/repositories/stories';
import { deriveCredentials } from '@/lib/cloud/encryption';
import fixture from '../../fixtures/cloud-v1.json';
import { syncCloudFixture } from '../../support/released-phone';
import { readAllRecords } from '../../support/sync';

it('derives the same access token from a phrase', async () => {
  const { accessToken } = await deriveCredentials(fixture.phrase);

  expect(accessToken).toBe(fixture.accessToken);
});

it('reads every record of format 1', async () => {
  const phone = await syncCloudFixture(fixture);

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
  const phone = await syncCloudFixture(fixture);
  const story = await phone.database.read(findActiveStory);

  const [moment] = await readMoments({ ...phone, storyId: story.id });

  expect(moment?.photos).toMatchObject([{ status: 'local' }]);
});
