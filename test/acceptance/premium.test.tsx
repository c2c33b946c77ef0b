import { screen } from '@testing-library/react-native';
import {
  addMoments,
  buildJpeg,
  createTestStory,
  readMoments,
} from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

async function openEditorWithOnePhoto() {
  const story = await createTestStory();
  story.photoPicker.nextFiles = [await buildJpeg()];
  await renderApp(story);
  await pressButton('Add a moment');
  await pressButton('Add photo 1');
  await screen.findByRole('button', { name: 'Photo 1' });
}

it('acceptance 4: "+" with 50 free moments opens the Premium sheet and creates no moment', async () => {
  const story = await createTestStory();
  await addMoments(story, 50);
  await renderApp(story);

  await pressButton('Add a moment');

  expect(
    await screen.findByText(/A free story holds 50 moments/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New moment')).not.toBeOnTheScreen();
  expect(await readMoments(story)).toHaveLength(50);
});

it('acceptance 5: a second photo on the free tier opens the Premium sheet', async () => {
  await openEditorWithOnePhoto();

  await pressButton('Add photo 2, with Premium');

  expect(
    await screen.findByText(/A free moment holds one photo/),
  ).toBeOnTheScreen();
});

it('acceptance 5: four photo slots are available after the unlock', async () => {
  await openEditorWithOnePhoto();

  await pressButton('Add photo 2, with Premium');
  await pressButton('Unlock Premium · £19.99');

  for (const name of ['Photo 1', 'Add photo 2', 'Add photo 3', 'Add photo 4']) {
    expect(
      await screen.findByRole('button', { name, disabled: false }),
    ).toBeOnTheScreen();
  }
});
