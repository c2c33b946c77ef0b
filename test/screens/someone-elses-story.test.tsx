import { fireEvent, screen } from '@testing-library/react-native';
import { setIsOwnLife } from '@/lib/family/save-person';
import { addMoment, createTestStory } from '../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
} from '../support/family-factories';
import { openTab, press, pressButton, renderApp } from '../support/render-app';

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

  it('starts from the empty timeline, and returns to it', async () => {
    await renderApp(await createTestStory());

    await pressButton('Telling someone else’s story?');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Edith Hale');
    await pressButton('Save');

    await pressButton('Where were you born?');
    expect(await screen.findByText('A question for Edith')).toBeOnTheScreen();
  });

  it('takes a person who is already in the tree as its subject', async () => {
    const story = await createTestStory();
    await addTestPerson(story, 'Mum');
    await renderApp(story);
    await openTab('Family');

    await pressButton('It’s someone else’s');
    await pressButton('Choose someone already in the tree');
    await press('radio', /^Mum/);

    await pressButton('Add a parent');
    expect(await screen.findByText('Parent of Mum')).toBeOnTheScreen();
  });
});
