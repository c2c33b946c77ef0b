import { randomUUID } from 'node:crypto';
import { purgeRecords } from '@/db/purge';
import { fileDeletions } from '@/db/schema/device';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { deleteDiscardedFiles } from '@/lib/photos/discarded-files';
import { startEdit } from '../../support/editing';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';

async function countFilesAfterCleanup(story, elapsedDayCount) {
  story.clock.advanceDays(elapsedDayCount);
  await deleteDiscardedFiles(story);
  return (await story.fileSystem.listDirectory('/documents/photos')).length;
}

describe('deleteDiscardedFiles', () => {
  it.each([
    [0, 2],
    [2, 0],
  ])(
    'after %d days leaves %d files of an import that was never saved',
    async (elapsedDayCount, expectedCount) => {
      const story = await createTestStory();
      await importTestPhoto(story);

      expect(await countFilesAfterCleanup(story, elapsedDayCount)).toBe(
        expectedCount,
      );
    },
  );

  it('keeps files that the database does not know', async () => {
    const story = await createTestStory();
    await importTestPhoto(story);
    await story.database.write(transaction =>
      transaction.delete(fileDeletions),
    );

    expect(await countFilesAfterCleanup(story, 400)).toBe(2);
  });

  it('deletes the files that a crash left after a purge was committed', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, {
      photos: [await importTestPhoto(story)],
    });
    await deleteMoment(story, id);
    await story.database.write(transaction =>
      purgeRecords(transaction, 'moment', [id]),
    );

    expect(await countFilesAfterCleanup(story, 0)).toBe(0);
  });

  it('keeps the photo of a draft', async () => {
    const story = await createTestStory();
    const photos = [await importTestPhoto(story)];
    await saveDraft(story, await startEdit(story, randomUUID(), { photos }));

    expect(await countFilesAfterCleanup(story, 2)).toBe(2);
  });

  it('keeps the photo of a moment in Recently deleted', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, {
      photos: [await importTestPhoto(story)],
    });
    await deleteMoment(story, id);

    expect(await countFilesAfterCleanup(story, 2)).toBe(2);
  });
});
