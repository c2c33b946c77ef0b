import { act, screen } from '@testing-library/react-native';
import { deleteRecords } from '@/db/records';
import { formatMomentUrl, parseMomentUrl } from '@/domain/search/moment-link';
import { createStory } from '@/lib/stories/create-story';
import { addMoment, createTestStory } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function createLinkedStory() {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story, { title: 'Picnic' });
  story.linkSource.launchUrl = formatMomentUrl(momentId);
  return { ...story, momentId };
}

it('opens the moment that launched the app, above the timeline', async () => {
  await renderApp(await createLinkedStory());
  await findHeading('Picnic');

  await pressButton('Back');

  expect(await findHeading('My story')).toBeOnTheScreen();
});

it('opens a moment while the app is running', async () => {
  const story = await createTestStory();
  const { id } = await addMoment(story, { title: 'Picnic' });
  await renderApp(story);

  act(() => story.linkSource.openUrl(formatMomentUrl(id)));

  expect(await findHeading('Picnic')).toBeOnTheScreen();
});

it('explains a link to a deleted moment', async () => {
  const story = await createLinkedStory();
  await story.database.write(transaction =>
    deleteRecords(transaction, 'moment', [story.momentId]),
  );

  await renderApp(story);

  expect(await findHeading('This moment isn’t here')).toBeOnTheScreen();
});

it('switches to the story of the moment when the user agrees', async () => {
  const story = await createLinkedStory();
  await createStory(story, 'Dad’s story');
  await renderApp(story);

  await pressButton('Open that story');

  expect(await findHeading('Picnic')).toBeOnTheScreen();
});

it('stays in the open story when the user declines', async () => {
  const story = await createLinkedStory();
  await createStory(story, 'Dad’s story');
  await renderApp(story);

  await pressButton('Cancel');

  expect(await findHeading('Dad’s story')).toBeOnTheScreen();
});

it.each([
  'heartwood://moment/',
  'heartwood://moment/not-an-id',
  'heartwood://settings',
  'other://moment/7d3f6a52-8f0e-4f0b-9d57-0c6a1f1f4a11',
])('parseMomentUrl ignores %s', url => {
  expect(parseMomentUrl(url)).toBeNull();
});
