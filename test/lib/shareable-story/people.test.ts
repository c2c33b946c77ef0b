import { strFromU8 } from 'fflate';
import { createSelection } from '@/domain/moment-selection/selection';
import { readStorybookSummary } from '@/lib/storybook/storybook-summary';
import { backUpToFiles, createSmallStory } from '../../support/backup';
import { addMoment } from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { makeAndReadBook } from '../../support/storybook';

/** Margaret, her mother Edith, and Joyce, a friend who is in one moment. */
async function createStoryWithFriend({ isPrivate = false } = {}) {
  const story = await createSmallStory();
  const friend = await addTestPerson(story, 'Joyce');
  await addMoment(story, { personIds: [friend.id], isPrivate });
  return story;
}

describe('a friend', () => {
  it('of only a Private moment is not printed in the storybook', async () => {
    const { text } = await makeAndReadBook(
      await createStoryWithFriend({ isPrivate: true }),
    );

    expect(text).toContain('Edith');
    expect(text).not.toContain('Joyce');
  });

  it('is not counted in the storybook’s tree', async () => {
    const { database, storyId } = await createStoryWithFriend();

    const summary = await database.read(connection =>
      readStorybookSummary(connection, createSelection(storyId)),
    );

    expect(summary.personCount).toBe(2);
  });

  it.each([true, false])(
    'is named in index.html beside their moment, not as family, for isFamilyCopy %s',
    async isFamilyCopy => {
      const files = await backUpToFiles(await createStoryWithFriend(), {
        isFamilyCopy,
      });

      const [moments, family] = strFromU8(files['index.html']).split(
        '<section id="family">',
      );
      expect(moments).toContain('With Joyce');
      expect(family).not.toContain('Joyce');
    },
  );

  it('stays in a full backup when they are only in a Private moment', async () => {
    const files = await backUpToFiles(
      await createStoryWithFriend({ isPrivate: true }),
    );

    expect(strFromU8(files['backup.json'])).toContain('Joyce');
  });

  it('is left out of a family copy when they are in no moment, as after a purge', async () => {
    const story = await createSmallStory();
    await addTestPerson(story, 'Joyce');

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    expect(strFromU8(files['backup.json'])).not.toContain('Joyce');
  });
});
