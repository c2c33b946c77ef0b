import { updateRecords } from '@/db/records';
import { isFlagSet, UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { isPrivate } from '@/domain/moment';
import {
  IS_APP_LOCK_ENABLED,
  setAppLockEnabled,
} from '@/lib/app-lock/app-lock-setting';
import { setPhotoExcluded } from '@/lib/moments/edit-moment';
import { saveMoment } from '@/lib/moments/save-moment';
import {
  startDatabaseMaintenance,
  takeDailySnapshot,
} from '@/lib/recovery/maintain-database';
import { IS_SYSTEM_INDEX_ENABLED } from '@/lib/search/system-index';
import { readActiveRecords } from '../../support/backup';
import { addCleanup } from '../../support/cleanups';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';
import {
  emptyDatabaseFile,
  loseDatabaseAfterMaintenance,
  readPhoneSetting,
  recoverFromSnapshot,
  relaunch,
} from '../../support/recovery';
import { setSystemIndexEnabled } from '../../support/search';

async function createStoryWithSnapshot() {
  const story = await createTestStory();
  const photos = [await importTestPhoto(story)];
  const moment = await addMoment(story, { photos });
  await setSystemIndexEnabled(story, true);
  await takeDailySnapshot(story);
  return { story, moment };
}

describe('a change after the snapshot', () => {
  it('keeps a moment Private', async () => {
    const { story, moment } = await createStoryWithSnapshot();
    await saveMoment(story, { ...moment, isPrivate: true });

    const phone = await recoverFromSnapshot(story);

    expect(isPrivate(await readMoment(phone, moment.id))).toBe(true);
  });

  it('keeps a photo out of slideshows', async () => {
    const { story, moment } = await createStoryWithSnapshot();
    await setPhotoExcluded(story, moment.photos[0].id, true);

    const phone = await recoverFromSnapshot(story);

    expect((await readMoment(phone, moment.id)).photos).toMatchObject([
      { excludeFromPresent: true },
    ]);
  });

  it('keeps a category unsearchable', async () => {
    const { story } = await createStoryWithSnapshot();
    const [{ id }] = (await readActiveRecords(story)).categories;
    await story.database.write(transaction =>
      updateRecords(transaction, 'category', [id], {
        unsearchableFlag: updateFlag(UNSET_FLAG, true),
      }),
    );

    const phone = await recoverFromSnapshot(story);

    const { categories } = await readActiveRecords(phone);
    const category = categories.find(row => row.id === id);
    expect(isFlagSet(category.unsearchableFlag)).toBe(true);
  });

  it('keeps the system index off', async () => {
    const { story } = await createStoryWithSnapshot();
    await setSystemIndexEnabled(story, false);

    const phone = await recoverFromSnapshot(story);

    expect(await readPhoneSetting(phone, IS_SYSTEM_INDEX_ENABLED)).toBe(false);
  });

  it('locks the recovery screen', async () => {
    const { story } = await createStoryWithSnapshot();
    await setAppLockEnabled(story, true);

    const phone = await loseDatabaseAfterMaintenance(story);

    expect(await readPhoneSetting(phone, IS_APP_LOCK_ENABLED)).toBe(true);
  });
});

it('startDatabaseMaintenance records the lock by itself', async () => {
  const { story } = await createStoryWithSnapshot();
  const { moveFile } = story.fileSystem;
  const fileWrite = new Promise(resolve => {
    story.fileSystem.moveFile = (...paths) => moveFile(...paths).then(resolve);
  });
  const stopMaintenance = startDatabaseMaintenance(story);
  addCleanup(stopMaintenance);

  await setAppLockEnabled(story, true);
  await fileWrite;
  stopMaintenance();

  await emptyDatabaseFile(story);
  const phone = await relaunch(story);
  expect(await readPhoneSetting(phone, IS_APP_LOCK_ENABLED)).toBe(true);
});
