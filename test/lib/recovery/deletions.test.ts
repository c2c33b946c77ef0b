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

async function createStoryWithSnapshot() {
  const story = await createTestStory({ isPremium: true });
  const photo = await importTestPhoto(story);
  const moment = await addMoment(story, { text: MARKER, photos: [photo] });
  const { id: storyId } = await createStory(story, 'Second');
  await switchStory(story, story.storyId);
  await takeDailySnapshot(story);
  return { story, ids: { moment: moment.id, photo: photo.id, story: storyId } };
}

/** The snapshot holds a record of each kind in Recently deleted, and none of them owns another. */
async function createRecordOfEachKind() {
  const story = await createTestStory({ isPremium: true });
  const back = await storeTestImage(story, '#888888');
  const photo = await importTestPhoto(story, { color: '#111111' });
  const owner = await addMoment(story, {
    photos: [photo, { ...(await importTestPhoto(story)), back }],
  });
  const records = Object.entries({
    moment: (await addMoment(story)).id,
    person: (await addTestPerson(story, 'Edith')).id,
    photo: photo.id,
    photoImage: back.id,
    narration: (await addNarration(story, owner.id)).id,
    story: (await createStory(story, 'Second')).id,
  });
  await switchStory(story, story.storyId);
  await takeDailySnapshot(story);
  return { story, records };
}

function deleteRecord({ database }, kind, id: string) {
  return database.write(transaction => deleteRecords(transaction, kind, [id]));
}

async function purgeRecord(story, kind, id: string) {
  await deleteRecord(story, kind, id);
  await purgeDeletedRecords(story, kind, [id]);
}

async function readStates({ database }, records) {
  const states = {};
  for (const [kind, id] of records) {
    const [row] = await database.read(connection =>
      listRecordRows(connection, kind, [id]),
    );
    if (!row) states[kind] = 'absent';
    else states[kind] = row.record.version.deletedAt ? 'deleted' : 'live';
  }
  return states;
}

describe('a restored snapshot', () => {
  it.each([
    ['deleted', 'deleted', deleteRecord],
    ['purged', 'absent', purgeRecord],
  ])(
    'has each record that was %s since as %s',
    async (_, expectedState, removeRecord) => {
      const { story, records } = await createRecordOfEachKind();
      for (const [kind, id] of records) await removeRecord(story, kind, id);

      const phone = await recoverFromSnapshot(story);

      expect(await readStates(phone, records)).toEqual(
        Object.fromEntries(records.map(([kind]) => [kind, expectedState])),
      );
    },
  );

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
    const story = await createTestStory();
    const first = await addTestPerson(story, 'Edith');
    const second = await addTestPerson(story, 'Edie');
    await takeDailySnapshot(story);
    const { duplicateId } = await mergePeople(
      story,
      story.storyId,
      [first.id, second.id],
      {},
    );

    const phone = await recoverFromSnapshot(story);

    expect(await readStates(phone, [['person', duplicateId]])).toEqual({
      person: 'live',
    });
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
