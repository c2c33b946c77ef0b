import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { deleteMoment } from '@/lib/moments/edit-moment';
import {
  deleteDiscardedFiles,
  listAttachmentFiles,
} from '@/lib/photos/discarded-files';
import { endScanSession } from '@/lib/prints/end-scan-session';
import { setPrintIndex } from '@/lib/prints/set-print-index';
import { deleteStory } from '@/lib/stories/manage-stories';
import { buildJpeg, createTestStory } from '../../support/factories';
import {
  addFiles,
  openPrintState,
  readSession,
  savePrint,
  startSession,
  turnPrint,
} from '../../support/scan-session';

async function countFiles({ fileSystem }) {
  return (await fileSystem.listDirectory('/documents/photos')).length;
}

describe('the files of a session', () => {
  it('outlive the cleanup of abandoned imports', async () => {
    const story = await startSession();
    await openPrintState(story, 0);
    const fileCount = await countFiles(story);

    story.clock.advanceDays(90);
    await deleteDiscardedFiles(story);

    expect(await countFiles(story)).toBe(fileCount);
  });

  it('include no picture whose prints are all done', async () => {
    const story = await startSession();
    await savePrint(story, 0);

    await setPrintIndex(story, { storyId: story.storyId, printIndex: 1 });

    const { pictures } = await readSession(story);
    const fileIds = (await listAttachmentFiles(story.fileSystem)).map(
      file => file.attachmentId,
    );
    expect(pictures.map(({ id }) => fileIds.includes(id))).toEqual([
      false,
      true,
    ]);
  });

  it('are deleted when it ends, except those of a saved print', async () => {
    const story = await startSession();
    await savePrint(story, 0);
    await openPrintState(story, 1);

    await endScanSession(story, story.storyId);

    expect(await countFiles(story)).toBe(2);
  });

  it('include no earlier cut of a turned print once its moment is purged', async () => {
    const story = await startSession();
    await turnPrint(story, 0);
    const { id } = await savePrint(story, 0);
    await endScanSession(story, story.storyId);

    await deleteMoment(story, id);
    await purgeDeletedRecords(story, 'moment', [id]);

    expect(await countFiles(story)).toBe(0);
  });

  it('include no second copy of a repeated picture', async () => {
    const story = await createTestStory();
    const picture = await buildJpeg();
    await addFiles(story, [picture, picture]);

    await endScanSession(story, story.storyId);

    expect(await countFiles(story)).toBe(0);
  });

  it('are deleted when its story is purged', async () => {
    const story = await startSession();

    await deleteStory(story, story.storyId);
    await purgeDeletedRecords(story, 'story', [story.storyId]);

    expect(await countFiles(story)).toBe(0);
  });
});
