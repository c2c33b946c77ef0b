import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { addMoments, createTestStory, readMoments } from '../support/factories';
import { buildPrintScene, SCENE_PRINTS } from '../support/print-scene';
import {
  doublePressButton,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const TWO_PRINTS = [SCENE_PRINTS[0], SCENE_PRINTS[3]];

async function takePicture(story) {
  story.camera.nextPhotos = [await buildPrintScene(TWO_PRINTS)];
  await renderApp(story);
  await pressButton('More');
  await press('button', 'Old prints');
  await pressButton('Take a picture');
  await screen.findByText('We found 2 prints');
}

async function createStoryWithMoments(momentCount, options) {
  const story = await createTestStory(options);
  await addMoments(story, momentCount);
  return story;
}

it('adds a print once after a double tap', async () => {
  const story = await createStoryWithMoments(1);
  await takePicture(story);
  await doublePressButton('Use these 2');
  await typeText('Year', '1962');

  await doublePressButton('Next print');

  await screen.findByRole('button', { name: 'Finish' });
  expect(await act(() => readMoments(story))).toMatchObject([
    { title: 'A photograph from 1962' },
    { title: 'Moment 1' },
  ]);
});

it('moves the focus from the title to the year with the Next key', async () => {
  await takePicture(await createStoryWithMoments(1));
  await pressButton('Use these 2');
  const { mock } = jest.mocked(TextInput.prototype.focus);

  fireEvent(await screen.findByLabelText('Title'), 'submitEditing');

  await waitFor(() =>
    expect(mock.contexts.at(-1).props['aria-label']).toBe('Year'),
  );
});

it('saves a title that changes while a turned print is being saved', async () => {
  const story = await createStoryWithMoments(1);
  await takePicture(story);
  await pressButton('Use these 2');
  await typeText('Year', '1962');
  await pressButton('Turn');
  const { transformImage } = story.imageProcessor;
  jest
    .spyOn(story.imageProcessor, 'transformImage')
    .mockImplementationOnce(request => {
      fireEvent.changeText(screen.getByLabelText('Title'), 'Filey');
      return transformImage(request);
    });

  await pressButton('Next print');

  await screen.findByRole('button', { name: 'Finish' });
  expect((await act(() => readMoments(story)))[0].title).toBe('Filey');
});

it('joins a print to the moment of the last', async () => {
  const story = await createStoryWithMoments(1, { isPremium: true });
  await takePicture(story);
  await pressButton('Use these 2');
  await typeText('Year', '1962');
  await pressButton('Next print');

  await press('switch', 'Same moment as the last');
  await screen.findByText('Joins “A photograph from 1962”');
  await pressButton('Finish');

  await screen.findByText('1 moment added');
  expect((await act(() => readMoments(story)))[0].photos).toHaveLength(2);
});

it('asks before it joins a print that has a title', async () => {
  await takePicture(await createStoryWithMoments(1, { isPremium: true }));
  await pressButton('Use these 2');
  await typeText('Year', '1962');
  await pressButton('Next print');
  await screen.findByRole('button', { name: 'Finish' });
  await typeText('Title', 'Filey');
  await press('switch', 'Same moment as the last');
  await screen.findByText('Joins “A photograph from 1962”');

  await pressButton('Finish');

  expect(await screen.findByText('Join the last moment?')).toBeOnTheScreen();
});

it('undoes a join after going back to the print', async () => {
  const story = await createStoryWithMoments(1, { isPremium: true });
  await takePicture(story);
  await pressButton('Add one we missed');
  await pressButton('Done');
  await pressButton('Use these 3');
  await typeText('Year', '1962');
  await typeText('Title', 'Filey');
  await pressButton('Next print');
  await press('switch', 'Same moment as the last');
  await screen.findByText('Joins “Filey”');
  await pressButton('Next print');
  await screen.findByRole('button', { name: 'Finish' });
  await pressButton('Back');
  await screen.findByDisplayValue('Filey');

  await press('switch', 'Same moment as the last');

  expect(
    await screen.findByDisplayValue('A photograph from 1962'),
  ).toBeOnTheScreen();
});

it('changes a saved print’s date to a guess after going back to it', async () => {
  const story = await createStoryWithMoments(1);
  await takePicture(story);
  await pressButton('Use these 2');
  await typeText('Year', '1962');
  await pressButton('Next print');
  await screen.findByRole('button', { name: 'Finish' });

  await pressButton('Back');
  await pressButton(/^More: a guess/);
  await press('switch', 'It’s a guess');
  await pressButton('Done');
  await typeText('Year', '1958');
  await pressButton('Next print');

  await screen.findByRole('button', { name: 'Finish' });
  expect(await act(() => readMoments(story))).toMatchObject([
    {
      title: 'A photograph from 1958',
      startDate: '1958-01-01',
      isApproximate: true,
    },
    { title: 'Moment 1' },
  ]);
});

it('asks before it skips a print that has a title', async () => {
  await takePicture(await createStoryWithMoments(1));
  await pressButton('Use these 2');
  await typeText('Title', 'Filey');

  await pressButton('Skip');

  expect(await screen.findByText('Leave this print out?')).toBeOnTheScreen();
});

it('offers the whole picture once every outline is left out', async () => {
  await takePicture(await createStoryWithMoments(1));
  fireEvent(screen.getByTestId('outline-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  for (const name of ['Print 2', 'Print 1']) {
    await pressButton(name);
    await pressButton('Leave it out');
  }

  await pressButton('Use the whole picture');

  expect(await screen.findByText('Print 1 of 1')).toBeOnTheScreen();
});

it('explains the free limit before any print is described', async () => {
  await takePicture(await createStoryWithMoments(49));

  expect(await screen.findByText(/has room for 1 more/)).toBeOnTheScreen();
});

it('sends a proposal of the photo import through the search for prints', async () => {
  const story = await createTestStory();
  story.photoPicker.nextFiles = [await buildPrintScene(TWO_PRINTS)];
  await renderApp(story);
  await pressButton('Start from your photos');
  await pressButton('Choose photos');
  await pressButton(/^Edit /);

  await pressButton('These are old prints');

  expect(await screen.findByText('We found 2 prints')).toBeOnTheScreen();
});
