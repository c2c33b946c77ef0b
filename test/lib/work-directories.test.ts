import { createWorkDirectory } from '@/lib/files/export-files';
import { runMaintenance } from '@/lib/run-maintenance';
import { createTestStory } from '../support/factories';

async function runMaintenanceAtAge(ageMs: number) {
  const story = await createTestStory();
  const directory = await createWorkDirectory(story.fileSystem);
  const clock = { getTime: () => Date.now() + ageMs };
  await runMaintenance({ ...story, clock });
  return story.fileSystem.getFileInfo(directory);
}

it('runMaintenance deletes a work directory of an earlier launch', async () => {
  expect(await runMaintenanceAtAge(60 * 60 * 1000)).toBeNull();
});

it('runMaintenance keeps the work directory of a running task', async () => {
  expect(await runMaintenanceAtAge(10_000)).not.toBeNull();
});
