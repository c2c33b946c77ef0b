import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { SNAPSHOT_DIRECTORY } from '@/lib/recovery/database-files';
import {
  erasePurgedContent,
  startDatabaseMaintenance,
  takeDailySnapshot,
} from '@/lib/recovery/maintain-database';
import { replaceDamagedDatabase } from '@/lib/recovery/replace-database';
import { listSnapshots } from '@/lib/recovery/snapshots';
import { updateKeywordIndex } from '@/lib/search/keyword-search';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { addCleanup } from '../../support/cleanups';
import { createTestServices } from '../../support/create-test-services';
import { startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  damageTable,
  findFilesWithText,
  listPhotoFileNames,
  relaunch,
} from '../../support/recovery';

/** FTS5 stores a term without the prefix that it shares with the one before it. */
const MARKER = 'zqxjkvsecret';
const MARKER_SUFFIX = MARKER.slice(3);

/** The text is in the database, its log, the keyword index and the snapshot. */
async function createStoryWithSecret() {
  const story = await createTestStory();
  await addMoment(story, { title: 'Kept' });
  const { id: momentId } = await addMoment(story, {
    text: `${MARKER} ${'物'.repeat(1900)} ${MARKER}`,
    photos: [await importTestPhoto(story)],
  });
  await updateKeywordIndex(story);
  await takeDailySnapshot(story);
  return { ...story, momentId };
}

async function deleteForGood(story) {
  await deleteMoment(story, story.momentId);
  await purgeDeletedRecords(story, 'moment', [story.momentId]);
}

describe('takeDailySnapshot', () => {
  it.each([
    [0.5, false],
    [1, true],
    [-2, true],
  ])(
    'after %d days replaces the snapshot: %s',
    async (dayCount, isExpected) => {
      const story = await createStoryWithSecret();
      const [first] = await listSnapshots(story, SNAPSHOT_DIRECTORY);
      story.clock.advanceDays(dayCount);

      await takeDailySnapshot(story);

      const snapshots = await listSnapshots(story, SNAPSHOT_DIRECTORY);
      expect(snapshots.map(({ takenAt }) => takenAt !== first.takenAt)).toEqual(
        [isExpected],
      );
    },
  );

  it('keeps the last snapshot when the database is damaged', async () => {
    const story = await createStoryWithSecret();
    const expectedSnapshots = await listSnapshots(story, SNAPSHOT_DIRECTORY);
    await damageTable(story, 'photos');
    story.clock.advanceDays(1);

    await expect(takeDailySnapshot(await relaunch(story))).rejects.toThrow(
      'damaged',
    );

    expect(await listSnapshots(story, SNAPSHOT_DIRECTORY)).toEqual(
      expectedSnapshots,
    );
  });

  it('does not take the last of the free space', async () => {
    const story = await createTestStory();
    story.fileSystem.getFreeByteCount = async () => 1000;

    await takeDailySnapshot(story);

    expect(await listSnapshots(story, SNAPSHOT_DIRECTORY)).toEqual([]);
  });
});

describe('erasePurgedContent', () => {
  it('leaves the text in no file', async () => {
    const story = await createStoryWithSecret();
    await deleteForGood(story);
    expect(findFilesWithText(story, MARKER_SUFFIX)).not.toEqual([]);

    await erasePurgedContent(story);

    expect(findFilesWithText(story, MARKER_SUFFIX)).toEqual([]);
  });

  it('renews the snapshot', async () => {
    const story = await createStoryWithSecret();
    await deleteForGood(story);

    await erasePurgedContent(story);

    expect(findFilesWithText(story, 'Kept')).toContainEqual(
      expect.stringContaining(SNAPSHOT_DIRECTORY),
    );
  });

  it('leaves the text in no snapshot when there is no space for a new one', async () => {
    const story = await createStoryWithSecret();
    await deleteForGood(story);
    story.fileSystem.getFreeByteCount = async () => 1000;

    await erasePurgedContent(story);

    expect(findFilesWithText(story, MARKER_SUFFIX)).toEqual([]);
  });

  it('leaves the text in no draft', async () => {
    const story = await createStoryWithSecret();
    await saveDraft(
      story,
      await startEdit(story, story.momentId, { title: MARKER }),
    );
    await deleteForGood(story);

    await erasePurgedContent(story);

    expect(findFilesWithText(story, MARKER_SUFFIX)).toEqual([]);
  });

  it('leaves the text in no file that was set aside', async () => {
    const story = await createStoryWithSecret();
    await damageTable(story, 'moments_timeline');
    await replaceDamagedDatabase(story);
    const phone = await relaunch(story);
    await deleteForGood(phone);

    await erasePurgedContent(phone);

    expect(findFilesWithText(phone, MARKER_SUFFIX)).toEqual([]);
  });

  it('still erases after a restart', async () => {
    const story = await createStoryWithSecret();
    await deleteForGood(story);

    await erasePurgedContent(await relaunch(story));

    expect(findFilesWithText(story, MARKER_SUFFIX)).toEqual([]);
  });

  it('leaves no text and no photo of a purge that arrives through sync', async () => {
    const [story, secondPhone] = [
      await createStoryWithSecret(),
      await createTestServices(),
    ];
    const store = new InMemoryCloudStore();
    for (const phone of [story, secondPhone]) await syncOnce(phone, store);
    await deleteForGood({ ...secondPhone, momentId: story.momentId });
    for (const phone of [secondPhone, story]) await syncOnce(phone, store);

    await erasePurgedContent(story);

    expect([
      ...findFilesWithText(story, MARKER_SUFFIX),
      ...listPhotoFileNames(story),
    ]).toEqual([]);
  });
});

it('startDatabaseMaintenance erases a purge by itself', async () => {
  const story = await createStoryWithSecret();
  addCleanup(startDatabaseMaintenance(story));
  const erasure = new Promise<void>(resolve =>
    story.database.subscribe(tableNames => {
      if (tableNames.has('pending_erasures')) resolve();
    }),
  );

  await deleteForGood(story);
  await erasure;

  expect(findFilesWithText(story, MARKER_SUFFIX)).toEqual([]);
});
