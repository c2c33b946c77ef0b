import { strFromU8 } from 'fflate';
import { deleteRecords } from '@/db/records';
import { exportGedcom } from '@/lib/gedcom/export-gedcom';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { addMoment } from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { createStoryWithSelf } from '../../support/family-stories';

async function createStoryWithFriend({ isPrivate }) {
  const { story } = await createStoryWithSelf();
  const friend = await addTestPerson(story, 'Joyce');
  const moment = await addMoment(story, { personIds: [friend.id], isPrivate });
  return { story, moment };
}

async function exportTree(story) {
  const result = await exportGedcom(story, { id: story.storyId, name: 'Tree' });
  const [{ bytes }] = story.fileExporter.exportedFiles;
  return { ...result, text: strFromU8(bytes) };
}

describe('exportGedcom', () => {
  it('includes a friend who is in a shareable moment', async () => {
    const { story } = await createStoryWithFriend({ isPrivate: false });

    expect((await exportTree(story)).text).toContain('Joyce');
  });

  it('omits a friend whose only moment was Private, and is purged', async () => {
    const { story, moment } = await createStoryWithFriend({ isPrivate: true });
    await story.database.write(transaction =>
      deleteRecords(transaction, 'moment', [moment.id]),
    );
    await purgeDeletedRecords(story, 'moment', [moment.id]);

    expect((await exportTree(story)).text).not.toContain('Joyce');
  });

  it('counts the people whom it omits', async () => {
    const { story } = await createStoryWithFriend({ isPrivate: true });

    expect((await exportTree(story)).omittedCount).toBe(1);
  });
});
