import { randomUUID } from 'node:crypto';
import { createEmptyMomentForm } from '@/domain/moment-form';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { deleteUnreferencedPhotoFiles } from '@/lib/photos/delete-unreferenced-photo-files';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';

async function countFilesAfterCleanup(story, elapsedDayCount) {
  story.clock.advanceDays(elapsedDayCount);
  await deleteUnreferencedPhotoFiles(story);
  return (await story.fileSystem.listDirectory('/documents/photos')).length;
}

describe('deleteUnreferencedPhotoFiles', () => {
  it.each([
    [0, 2],
    [2, 0],
  ])(
    'after %d days leaves %d files of an unreferenced photo',
    async (elapsedDayCount, expectedCount) => {
      const story = await createTestStory();
      await importTestPhoto(story);

      expect(await countFilesAfterCleanup(story, elapsedDayCount)).toBe(
        expectedCount,
      );
    },
  );

  it('keeps the photo of a draft', async () => {
    const story = await createTestStory();
    await saveDraft(story, {
      ...createEmptyMomentForm(randomUUID(), story.storyId),
      photos: [await importTestPhoto(story)],
    });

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
