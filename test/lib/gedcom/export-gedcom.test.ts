import { strFromU8 } from 'fflate';
import { exportGedcom } from '@/lib/gedcom/export-gedcom';
import { addMoment } from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { createStoryWithSelf } from '../../support/family-stories';

async function createStoryWithFriend({ isPrivate }) {
  const { story } = await createStoryWithSelf();
  const friend = await addTestPerson(story, 'Joyce');
  await addMoment(story, { personIds: [friend.id], isPrivate });
  return { story };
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

  it('includes an unlinked person who is in no moment', async () => {
    const { story } = await createStoryWithSelf();
    await addTestPerson(story, 'Joyce');

    expect((await exportTree(story)).text).toContain('Joyce');
  });

  it('omits a friend who is only in a Private moment', async () => {
    const { story } = await createStoryWithFriend({ isPrivate: true });

    expect((await exportTree(story)).text).not.toContain('Joyce');
  });

  it('counts the people whom it omits', async () => {
    const { story } = await createStoryWithFriend({ isPrivate: true });

    expect((await exportTree(story)).omittedCount).toBe(1);
  });
});
