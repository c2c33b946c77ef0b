import { screen, waitFor } from '@testing-library/react-native';
import type { MomentInput } from '@/domain/moment-input';
import { simulateAppState } from '../support/app-state';
import { addMoment, createTestStory } from '../support/factories';
import { press, pressButton, renderApp } from '../support/render-app';

async function renderStory(overrides: Partial<MomentInput> = {}) {
  const story = await createTestStory({ isPremium: true });
  await addMoment(story, { title: 'Our wedding', ...overrides });
  await renderApp(story);
  return story;
}

async function startStalledVideo() {
  const story = await renderStory();
  story.videoEncoder.isStalled = true;
  await pressButton('Present');
  await pressButton('Save as video');
  await pressButton('Make the video');
  await waitFor(() => expect(story.videoEncoder.plans).toHaveLength(1));
  return story;
}

it('shows the length and size, then saves a video in the chosen shape', async () => {
  const { fileExporter } = await renderStory();
  await pressButton('Present');
  await pressButton('Save as video');
  await screen.findByText('12 seconds · up to about 2.4 MB');

  await press('radio', 'For a phone');
  await pressButton('Make the video');
  await pressButton('Save');

  await screen.findByText('Your video is saved.');
  const [{ fileName, bytes }] = fileExporter.exportedFiles;
  expect(fileName).toBe('My story.mp4');
  expect(JSON.parse(Buffer.from(bytes).toString())).toMatchObject({
    width: 720,
    height: 1280,
  });
});

it('returns to the options on Cancel', async () => {
  await startStalledVideo();

  await pressButton('Cancel');

  expect(await screen.findByText('Make the video')).toBeOnTheScreen();
});

it('stops and says why when the app enters the background', async () => {
  const setAppState = simulateAppState();
  await startStalledVideo();

  await setAppState('background');

  expect(
    await screen.findByText(/only be made while Heartwood is on the screen/),
  ).toBeOnTheScreen();
});

it('asks before sending a Private moment as a video', async () => {
  const { fileExporter } = await renderStory({ isPrivate: true });
  await pressButton(/^Our wedding/);
  await pressButton('Share card');
  await pressButton('Make a card anyway');

  await pressButton('Send as a video');
  await pressButton('Make a video anyway');
  await pressButton('Make the video');
  await screen.findByText('Your video is ready');
  await pressButton('Share');

  await waitFor(() =>
    expect(fileExporter.exportedFiles).toMatchObject([
      { fileName: 'Our wedding.mp4' },
    ]),
  );
});
