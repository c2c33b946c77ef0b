import { setAppLockEnabled } from '@/lib/app-lock/app-lock-setting';
import { readDestination } from '@/lib/shared-photos/read-destination';
import { createTestStory } from '../../support/factories';

it('gives the Share Extension no names while the app lock is on', async () => {
  const story = await createTestStory();

  await setAppLockEnabled(story, true);

  expect(await story.database.read(readDestination)).toMatchObject({
    storyName: 'Your story',
    categories: [],
  });
});
