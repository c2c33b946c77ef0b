import { screen } from '@testing-library/react-native';
import { setIsOwnLife } from '@/lib/family/save-person';
import { addMoment, createTestStory } from '../support/factories';
import { addTestSelf, buildDate } from '../support/family-factories';
import { openTab, renderApp } from '../support/render-app';

async function openEdithsStory() {
  const story = await createTestStory();
  await addTestSelf(story, { name: 'Edith Hale', birth: buildDate('1929') });
  await setIsOwnLife(story, story.storyId, false);
  await addMoment(story, { title: 'The summer fair' });
  await renderApp(story);
}

describe('someone else’s story', () => {
  it('names the subject beside a decade’s ages', async () => {
    await openEdithsStory();
    expect(await screen.findByText('Edith, age 51 to 60')).toBeOnTheScreen();
  });

  it('names the subject in the search field', async () => {
    await openEdithsStory();
    await openTab('Search');
    expect(
      await screen.findByLabelText('Search Edith’s story'),
    ).toBeOnTheScreen();
  });
});
