import { readdirSync, renameSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { writeSetting } from '@/db/repositories/settings';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import {
  REPLACEMENT_FILE_NAME,
  SET_ASIDE_DIRECTORY,
} from '@/lib/recovery/database-files';
import { findRestorableSnapshot } from '@/lib/recovery/find-snapshot';
import { takeDailySnapshot } from '@/lib/recovery/maintain-database';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { replaceDamagedDatabase } from '@/lib/recovery/replace-database';
import {
  searchKeywords,
  updateKeywordIndex,
} from '@/lib/search/keyword-search';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  damageTable,
  emptyDatabaseFile,
  findFilesWithText,
  getDatabaseHostPath,
  readAllRows,
  readPhoneSetting,
  relaunch,
  restoreOfferedSnapshot,
  zeroPage,
} from '../../support/recovery';

async function createStoryWithSnapshot() {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story, {
    title: 'Harbour',
    photos: [await importTestPhoto(story)],
  });
  await updateKeywordIndex(story);
  await takeDailySnapshot(story);
  return { ...story, momentId };
}

async function replaceAndRelaunch(story) {
  await replaceDamagedDatabase(story);
  return relaunch(story);
}

function enableLock({ database }) {
  return database.write(transaction =>
    writeSetting(transaction, IS_APP_LOCK_ENABLED, true),
  );
}

describe('a damaged index', () => {
  it.each([
    'moments_timeline',
    'sqlite_autoindex_photos_1',
    'moment_people',
    'keyword_index_data',
    'embeddings',
    'index_queue',
  ])('loses no row when it is %s', async name => {
    const story = await createStoryWithSnapshot();
    await addMoment(story, { title: 'After the snapshot' });
    const expectedRows = await readAllRows(story);
    await damageTable(story, name);

    expect(await readAllRows(await replaceAndRelaunch(story))).toEqual(
      expectedRows,
    );
  });

  it('is searchable again', async () => {
    const story = await createStoryWithSnapshot();
    await damageTable(story, 'keyword_index_data');

    const phone = await replaceAndRelaunch(story);

    expect(await searchKeywords(phone, story.storyId, 'harbour')).toEqual([
      story.momentId,
    ]);
  });
});

describe('a damaged table', () => {
  it('is set aside, not deleted', async () => {
    const story = await createTestStory();
    await addMoment(story, { title: 'Harbour' });
    await damageTable(story, 'photos');

    await replaceAndRelaunch(story);

    expect(findFilesWithText(story, 'Harbour')).toEqual([
      expect.stringContaining(SET_ASIDE_DIRECTORY),
    ]);
  });

  it('keeps a lock that was turned on after the snapshot', async () => {
    const story = await createStoryWithSnapshot();
    await enableLock(story);
    await damageTable(story, 'moments');

    const phone = await restoreOfferedSnapshot(await replaceAndRelaunch(story));

    expect(await readPhoneSetting(phone, IS_APP_LOCK_ENABLED)).toBe(true);
  });
});

describe('an empty file', () => {
  it('is a first launch on a phone with no snapshot and no photo', async () => {
    const services = await createTestServices();
    await emptyDatabaseFile(services);

    expect(
      await readPhoneSetting(await relaunch(services), RECOVERY_STEP),
    ).toBeNull();
  });

  it('starts a recovery on a phone with only photos', async () => {
    const story = await createTestStory();
    await importTestPhoto(story);
    await emptyDatabaseFile(story);

    expect(await readPhoneSetting(await relaunch(story), RECOVERY_STEP)).toBe(
      'choosing',
    );
  });

  it('takes the lock from the snapshot', async () => {
    const story = await createTestStory();
    await enableLock(story);
    await takeDailySnapshot(story);
    await emptyDatabaseFile(story);

    expect(
      await readPhoneSetting(await relaunch(story), IS_APP_LOCK_ENABLED),
    ).toBe(true);
  });

  it('still offers the snapshot after days of restarts', async () => {
    const story = await createStoryWithSnapshot();
    await emptyDatabaseFile(story);
    const phone = await relaunch(story);
    story.clock.advanceDays(3);
    await takeDailySnapshot(phone);

    expect(await findRestorableSnapshot(await relaunch(phone))).toMatchObject({
      momentCount: 1,
      photoCount: 1,
    });
  });

  it('offers no snapshot that is damaged too', async () => {
    const story = await createStoryWithSnapshot();
    const directory = path.join(story.rootDirectory, 'heartwood-snapshots');
    zeroPage(path.join(directory, readdirSync(directory)[0]), 1);
    await emptyDatabaseFile(story);

    expect(await findRestorableSnapshot(await relaunch(story))).toBeNull();
  });
});

it('completes a replacement that a crash interrupted between its two moves', async () => {
  const story = await createStoryWithSnapshot();
  const expectedRows = await readAllRows(story);
  await story.database.close();
  mkdirSync(path.join(story.rootDirectory, SET_ASIDE_DIRECTORY));
  renameSync(
    getDatabaseHostPath(story),
    path.join(story.rootDirectory, REPLACEMENT_FILE_NAME),
  );

  expect(await readAllRows(await relaunch(story))).toEqual(expectedRows);
});
