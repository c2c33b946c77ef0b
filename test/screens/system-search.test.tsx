import { screen, waitFor } from '@testing-library/react-native';
import { addMoment, createTestStory } from '../support/factories';
import { openTab, press, pressButton, renderApp } from '../support/render-app';
import { readCategory, setSystemIndexEnabled } from '../support/search';

async function openSettings() {
  await openTab('Settings');
  await pressButton(/^Phone search and assistant/);
}

it.each([
  ['Let my phone find moments', []],
  ['Travel', ['Picnic']],
  ['Uncategorised', ['Lisbon']],
])('turning off "%s" leaves %j in the index', async (name, expectedTitles) => {
  const story = await createTestStory();
  await setSystemIndexEnabled(story, true);
  const { id: categoryId } = await readCategory(story, 'Travel');
  await addMoment(story, { title: 'Lisbon', categoryId });
  await addMoment(story, { title: 'Picnic' });
  await renderApp(story);
  await waitFor(() => expect(story.systemIndex.items.size).toBe(2));
  await openSettings();

  await press('switch', name);

  await waitFor(() =>
    expect(story.systemIndex.listTitles()).toEqual(expectedTitles),
  );
});

it('explains that a phone has no system search', async () => {
  const story = await createTestStory();
  story.systemIndex.isSupported = false;
  await renderApp(story);

  await openSettings();

  expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
});
