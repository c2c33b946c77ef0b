import { deleteRecords } from '@/db/records';
import { listRecordRows } from '@/db/repositories/record-rows';
import { listStories } from '@/db/repositories/stories';
import { mergePeople } from '@/lib/family/merge-people';
import { setPhotoOwner } from '@/lib/photos/write-photos';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { findRestorableSnapshot } from '@/lib/recovery/find-snapshot';
import { finishRecovery } from '@/lib/recovery/finish-recovery';
import { listFoundPhotos } from '@/lib/recovery/found-photos';
import {
  erasePurgedContent,
  takeDailySnapshot,
} from '@/lib/recovery/maintain-database';
import { createStory } from '@/lib/stories/create-story';
import { switchStory } from '@/lib/stories/manage-stories';
import { findOpenStory } from '@/lib/stories/open-story';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { addNarration } from '../../support/narrations';
import { storeTestImage } from '../../support/photo-images';
import {
  findFilesWithText,
  loseDatabaseAfterMaintenance,
  recoverFromSnapshot,
} from '../../support/recovery';

const MARKER = 'zqxjkvsecret';
const KINDS = ['story', 'moment', 'person', 'photo', 'photoImage', 'narration'];

/** The snapshot holds a record of each of KINDS. The story among them is a second one. */
async function createStoryWithSnapshot() {
  const story = await createTestStory({ isPremium: true });
  const back = await storeTestImage(story, '#888888');
  const photo = { ...(await importTestPhoto(story)), back };
  const moment = await addMoment(story, { text: MARKER, photos: [photo] });
  const ids = {
    moment: moment.id,
    person: (await addTestPerson(story, 'Edith')).id,
    photo: photo.id,
    photoImage: back.id,
    narration: (await addNarration(story, moment.id)).id,
    story: (await createStory(story, 'Second')).id,
  };
  await switchStory(story, story.storyId);
  await takeDailySnapshot(story);
  return { story, ids };
}

function deleteRecord({ database }, kind, id: string) {
  return database.write(transaction => deleteRecords(transaction, kind, [id]));
}

async function purgeRecord(story, kind, id: string) {
  await deleteRecord(story, kind, id);
  await purgeDeletedRecords(story, kind, [id]);
}

async function readDeletedAt({ database }, kind, id: string) {
  const rows = await database.read(connection =>
    listRecordRows(connection, kind, [id]),
  );
  return rows.map(({ record }) => record.version.deletedAt);
}

describe('a restored snapshot', () => {
  it.each(KINDS)('marks a %s that was deleted since as deleted', async kind => {
    const { story, ids } = await createStoryWithSnapshot();
    await deleteRecord(story, kind, ids[kind]);

    const phone = await recoverFromSnapshot(story);

    expect(await readDeletedAt(phone, kind, ids[kind])).toEqual([
      expect.any(Number),
    ]);
  });

  it.each(KINDS)('has no row of a %s that was purged since', async kind => {
    const { story, ids } = await createStoryWithSnapshot();
    await purgeRecord(story, kind, ids[kind]);

    const phone = await recoverFromSnapshot(story);

    expect(await readDeletedAt(phone, kind, ids[kind])).toEqual([]);
  });

  it('completes the erasure that the loss interrupted', async () => {
    const { story, ids } = await createStoryWithSnapshot();
    await purgeRecord(story, 'moment', ids.moment);
    const phone = await recoverFromSnapshot(story);

    await erasePurgedContent(phone);

    expect(findFilesWithText(phone, MARKER)).toEqual([]);
  });

  it('lists a photo that moved out of a purged moment as found', async () => {
    const { story, ids } = await createStoryWithSnapshot();
    const { id: ownerId } = await addMoment(story);
    await story.database.write(transaction =>
      setPhotoOwner(transaction, [ids.photo], ownerId),
    );
    await purgeRecord(story, 'moment', ids.moment);
    const phone = await recoverFromSnapshot(story);

    await erasePurgedContent(phone);

    expect(await listFoundPhotos(phone)).toMatchObject([
      { attachmentId: ids.photo },
    ]);
  });

  it('has both people of a merge that it predates', async () => {
    const { story, ids } = await createStoryWithSnapshot();
    const other = await addTestPerson(story, 'Edie');
    story.clock.advanceDays(1);
    await takeDailySnapshot(story);
    const { duplicateId } = await mergePeople(
      story,
      story.storyId,
      [ids.person, other.id],
      {},
    );

    const phone = await recoverFromSnapshot(story);

    expect(await readDeletedAt(phone, 'person', duplicateId)).toEqual([null]);
  });

  it('opens another story than one that was deleted since', async () => {
    const { story, ids } = await createStoryWithSnapshot();
    await deleteRecord(story, 'story', story.storyId);

    const phone = await recoverFromSnapshot(story);

    expect(await phone.database.read(findOpenStory)).toMatchObject({
      id: ids.story,
    });
  });

  it('opens its only story, even if a restore has replaced it since', async () => {
    const story = await createTestStory({ isPremium: true });
    await takeDailySnapshot(story);
    await createStory(story, 'Replacement');
    await deleteRecord(story, 'story', story.storyId);

    const phone = await recoverFromSnapshot(story);

    expect(await phone.database.read(listStories)).toMatchObject([
      { id: story.storyId },
    ]);
  });
});

it('completes an interrupted erasure after a new story is chosen', async () => {
  const { story, ids } = await createStoryWithSnapshot();
  await purgeRecord(story, 'moment', ids.moment);
  const phone = await loseDatabaseAfterMaintenance(story);
  await createStory(phone, 'New');
  await finishRecovery(phone, 'choosing');

  await erasePurgedContent(phone);

  expect(findFilesWithText(phone, MARKER)).toEqual([]);
});

describe('findRestorableSnapshot', () => {
  it('does not count what was deleted since', async () => {
    const { story, ids } = await createStoryWithSnapshot();
    await deleteRecord(story, 'moment', ids.moment);

    const phone = await loseDatabaseAfterMaintenance(story);

    expect(await findRestorableSnapshot(phone)).toMatchObject({
      momentCount: 0,
      photoCount: 0,
    });
  });

  it('returns null when the only story was purged since', async () => {
    const story = await createTestStory();
    await takeDailySnapshot(story);
    await purgeRecord(story, 'story', story.storyId);

    const phone = await loseDatabaseAfterMaintenance(story);

    expect(await findRestorableSnapshot(phone)).toBeNull();
  });
});
