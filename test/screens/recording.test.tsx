import { screen, waitFor } from '@testing-library/react-native';
import { simulateAppState } from '../support/app-state';
import {
  createStoryWithMoment,
  openRecorder,
  readNarrations,
  readWaitingRecording,
} from '../support/recording';
import {
  doublePressButton,
  pressButton,
  renderApp,
} from '../support/render-app';

async function openUnfinishedRecording() {
  const story = await createStoryWithMoment();
  const controller = await openRecorder(story);
  await controller.start();
  await controller.pause();
  await renderApp(story);
  await pressButton('Go back to it');
  return story;
}

it('finishes a recovered recording, and plays it on its moment', async () => {
  const story = await openUnfinishedRecording();

  await doublePressButton('Finish');
  await pressButton('Play recording');

  await screen.findByRole('button', { name: 'Pause recording' });
  expect(await readNarrations(story)).toHaveLength(1);
});

it('releases the microphone in the background', async () => {
  const setAppState = simulateAppState();
  const story = await openUnfinishedRecording();
  await pressButton('Carry on');
  await screen.findByText('Recording');

  await setAppState('background');

  await screen.findByText(/^Paused when you left/);
  expect(story.voiceRecorder.isRecording).toBe(false);
});

it('saves a recording that is kept after Cancel', async () => {
  await openUnfinishedRecording();
  await screen.findByText('Paused');

  await pressButton('Cancel');
  await pressButton('Keep it');

  expect(
    await screen.findByRole('button', { name: 'Play recording' }),
  ).toBeOnTheScreen();
});

it('deletes a recording on Cancel after a question', async () => {
  const story = await openUnfinishedRecording();
  await screen.findByText('Paused');

  await pressButton('Cancel');
  await pressButton('Delete recording');

  await waitFor(async () =>
    expect(await readWaitingRecording(story)).toBeNull(),
  );
});
