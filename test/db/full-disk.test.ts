import { openDatabase } from '@/db/database';
import { applyMigrations, LATEST_SCHEMA_VERSION } from '@/db/migrate';
import { listStories } from '@/db/repositories/stories';
import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/domain/errors';
import {
  searchKeywords,
  updateKeywordIndex,
} from '@/lib/search/keyword-search';
import { createStory } from '@/lib/stories/create-story';
import { addCleanup } from '../support/cleanups';
import { createTestServices } from '../support/create-test-services';
import { addMoment, createTestStory } from '../support/factories';
import { createFullDisk } from '../support/full-disk';

async function openOnDisk(services, disk) {
  const database = await openDatabase({
    ...services,
    openSqlDriver: disk.openSqlDriver,
  });
  addCleanup(() => database.close());
  return { ...services, database };
}

/** The app has been updated, and its last migration has not run. */
async function openWithPendingMigration() {
  const services = await createTestServices();
  const openSqlDriver = () => services.openSqlDriver('earlier.db');
  const driver = await openSqlDriver();
  await applyMigrations(driver, 0, LATEST_SCHEMA_VERSION - 1);
  await driver.close();
  const disk = createFullDisk(openSqlDriver);
  return { disk, phone: await openOnDisk(services, disk) };
}

it('opens for reading', async () => {
  const story = await createTestStory();
  await story.database.close();

  const { database } = await openOnDisk(
    story,
    createFullDisk(story.openSqlDriver),
  );

  expect(await database.read(listStories)).toMatchObject([
    { name: 'My story' },
  ]);
});

it('finds the moments that were indexed before the disk filled', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story, { title: 'Harbour' });
  await updateKeywordIndex(story);
  await addMoment(story, { title: 'Not indexed yet' });
  await story.database.close();

  const phone = await openOnDisk(story, createFullDisk(story.openSqlDriver));

  expect(await searchKeywords(phone, story.storyId, 'harbour')).toEqual([id]);
});

describe('with a migration pending', () => {
  it('is read at the latest schema version', async () => {
    const { phone } = await openWithPendingMigration();

    expect(
      await phone.database.read(connection =>
        connection.values('pragma user_version'),
      ),
    ).toEqual([[LATEST_SCHEMA_VERSION]]);
  });

  it('refuses a write with the storage message', async () => {
    const { phone } = await openWithPendingMigration();

    expect(await createStory(phone, 'New').catch(getUserMessage)).toBe(
      STORAGE_FULL_MESSAGE,
    );
  });

  it('accepts a write once there is space', async () => {
    const { disk, phone } = await openWithPendingMigration();
    disk.isFull = false;

    await createStory(phone, 'New');

    expect(await phone.database.read(listStories)).toMatchObject([
      { name: 'New' },
    ]);
  });
});
