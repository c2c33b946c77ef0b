import { isPrivate } from '@/domain/moment';
import {
  addFoundRecordings,
  listFoundRecordings,
} from '@/lib/recovery/found-recordings';
import { reconcileFoundFiles } from '@/lib/recovery/reconcile-found-files';
import { createStory } from '@/lib/stories/create-story';
import { buildAdtsFrames } from '../../../dev/adts-frames';
import {
  backUpStory,
  readActiveRecords,
  restoreBytes,
} from '../../support/backup';
import {
  addMoment,
  createTestStory,
  writeCacheFile,
  type TestStory,
} from '../../support/factories';
import { addNarration } from '../../support/narrations';
import { emptyDatabaseFile, relaunch } from '../../support/recovery';

async function buildM4a(story: TestStory) {
  const segmentPath = await writeCacheFile(story, buildAdtsFrames(3000));
  const path = `${segmentPath}.m4a`;
  await story.audioProcessor.joinSegments([segmentPath], path);
  return story.fileSystem.readBytes(path);
}

async function loseDatabase(audioBytes?: Uint8Array) {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story);
  const { recording } = await addNarration(story, momentId, {
    audioBytes: audioBytes ?? (await buildM4a(story)),
  });
  const { bytes: backupBytes } = await backUpStory(story);
  await emptyDatabaseFile(story);
  return { phone: await relaunch(story), backupBytes, recording };
}

it('brings a recording that outlived its row back in a Private moment, once', async () => {
  const { phone, recording } = await loseDatabase();
  const { id: storyId } = await createStory(phone, 'New');

  await addFoundRecordings(phone, storyId);
  await addFoundRecordings(phone, storyId);

  const { moments, narrations } = await readActiveRecords(phone);
  expect(moments.map(isPrivate)).toEqual([true]);
  expect(narrations).toMatchObject([
    { recording: { checksum: recording.checksum } },
  ]);
});

it('keeps a file that cannot be played', async () => {
  const { phone } = await loseDatabase(Uint8Array.of(1, 2, 3));
  const { id: storyId } = await createStory(phone, 'New');

  await expect(addFoundRecordings(phone, storyId)).rejects.toThrow('M4A');

  expect(await listFoundRecordings(phone)).toHaveLength(1);
});

it('does not offer a recording that a restored backup holds', async () => {
  const { phone, backupBytes } = await loseDatabase();
  await restoreBytes(phone, backupBytes);

  await reconcileFoundFiles(phone);

  expect(await listFoundRecordings(phone)).toEqual([]);
});
