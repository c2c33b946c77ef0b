import { screen } from '@testing-library/react-native';
import { createStory } from '@/lib/stories/create-story';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../support/factories';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function openStories(story: TestStory) {
  await renderApp(story);
  await openTab('Settings');
  await pressButton(/Switch or add a story/);
}

async function deleteListedStory(name: string) {
  await pressButton(`Rename or delete ${name}`);
  await pressButton('Delete');
  await pressButton('Delete story');
}

it('opens a new story with nothing of the previous one mounted', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding' });
  await openStories(story);

  await pressButton('Add a story');
  await typeText('Name of the story', 'Dad’s story');
  await pressButton('Start new story');
  await screen.findByText('Add your first moment');

  expect(
    screen.queryAllByText(/Our wedding|My story/, {
      includeHiddenElements: true,
    }),
  ).toEqual([]);
});

it('shows the timeline of the story that the user switches to', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding' });
  await createStory(story, 'Dad’s story');
  await openStories(story);

  await pressButton(/^My story, 1 moment/);

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('tells two stories of one name apart', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding' });
  story.clock.advanceDays(1);
  await createStory(story, 'My story');
  await openStories(story);

  await pressButton(/^My story \(1\), 1 moment\sStarted/);

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});

it('lists a renamed story under its new name', async () => {
  await openStories(await createTestStory());

  await pressButton('Rename or delete My story');
  await pressButton('Rename');
  await typeText('Name of the story', 'Margaret’s story');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Margaret’s story, Open now/ }),
  ).toBeOnTheScreen();
});

it('returns to Welcome when the last story is deleted', async () => {
  await openStories(await createTestStory());

  await deleteListedStory('My story');

  expect(await screen.findByText(/worth telling/)).toBeOnTheScreen();
});

it('restores the last story from Welcome', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding' });
  await openStories(story);
  await deleteListedStory('My story');

  await pressButton('Bring back a deleted story');
  await pressButton('Restore: My story');

  expect(await screen.findByText('Our wedding')).toBeOnTheScreen();
});
