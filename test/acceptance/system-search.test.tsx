import { waitFor } from '@testing-library/react-native';
import { addMoment, createTestStory } from '../support/factories';
import { openTab, press, pressButton, renderApp } from '../support/render-app';
import { setSystemIndexEnabled } from '../support/search';

it('acceptance 7: the system search has no result for a moment marked Private', async () => {
  const story = await createTestStory();
  await setSystemIndexEnabled(story, true);
  await addMoment(story, { title: 'The diagnosis' });
  await addMoment(story, { title: 'Our wedding day' });
  await renderApp(story);
  await waitFor(() => expect(story.systemIndex.items.size).toBe(2));

  await pressButton(/^The diagnosis/);
  await pressButton(/^Edit/);
  await press('switch', 'Private');
  await pressButton('Save');

  await waitFor(() =>
    expect(story.systemIndex.listTitles()).toEqual(['Our wedding day']),
  );
});

it('acceptance 7: turning the index on never sends a Private moment', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'The diagnosis', isPrivate: true });
  await addMoment(story, { title: 'Our wedding day' });
  await renderApp(story);

  await openTab('Settings');
  await pressButton('Phone search and assistant, Off');
  await press('switch', 'Let my phone find moments');

  await waitFor(() =>
    expect(story.systemIndex.sentItems.map(item => item.title)).toEqual([
      'Our wedding day',
    ]),
  );
});
