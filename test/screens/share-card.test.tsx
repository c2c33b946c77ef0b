import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import type { MomentInput } from '@/domain/moment-input';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../support/factories';
import {
  doublePressButton,
  press,
  pressButton,
  renderApp,
} from '../support/render-app';

async function pressShareCard(overrides: Partial<MomentInput> = {}) {
  const story = await createTestStory({ isPremium: true });
  const photos = [await importTestPhoto(story), await importTestPhoto(story)];
  await addMoment(story, { title: 'Lisbon: day 1/3', photos, ...overrides });
  await renderApp(story);
  await pressButton(/^Lisbon/);
  await pressButton('Share card');
  return { ...story, photos };
}

async function shareTextCard() {
  const story = await pressShareCard({ photos: [] });
  await pressButton('Share');
  await waitFor(() => expect(story.fileExporter.exportedFiles).toHaveLength(1));
  return { ...story, file: story.fileExporter.exportedFiles[0] };
}

it('shares an image of 1080×1350 without EXIF', async () => {
  const { file } = await shareTextCard();

  const { width, height, exif } = await act(() => sharp(file.bytes).metadata());

  expect([width, height, exif]).toEqual([1080, 1350, undefined]);
});

it('exports once on a double tap of Share', async () => {
  const { fileExporter, fileSystem } = await pressShareCard({ photos: [] });
  const createDirectory = jest.spyOn(fileSystem, 'createDirectory');

  await doublePressButton('Share');

  await waitFor(() => expect(fileExporter.exportedFiles).toHaveLength(1));
  expect(createDirectory).toHaveBeenCalledTimes(1);
});

it('names the file after the title, without path characters', async () => {
  const { file } = await shareTextCard();

  expect(file.fileName).toBe('Lisbon day 1 3.jpg');
});

it('leaves no file behind', async () => {
  const { fileSystem } = await shareTextCard();

  await waitFor(async () =>
    expect(
      await fileSystem.listDirectory(`${fileSystem.cacheDirectory}/work`),
    ).toEqual([]),
  );
});

it('cannot be shared until its photo has loaded', async () => {
  await pressShareCard();
  const photo = await screen.findByTestId('share-card-photo');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

  fireEvent(photo, 'load');

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('shows the whole photo by default', async () => {
  await pressShareCard();

  expect(await screen.findByLabelText('Show the whole photo')).toBeChecked();
});

it('shows the chosen photo', async () => {
  const { photos } = await pressShareCard();

  await press('radio', 'Photo 2');

  expect(screen.getByTestId('share-card-photo').props.source.uri).toContain(
    photos[1].id,
  );
});

it('shows no photo in the text-only design', async () => {
  await pressShareCard();

  await press('radio', 'Words only');

  expect(screen.queryByTestId('share-card-photo')).toBeNull();
});

it('opens a Private moment’s card only after a question', async () => {
  await pressShareCard({ isPrivate: true });
  await screen.findByText('This moment is Private');
  expect(screen.queryByLabelText('Cover style')).toBeNull();

  await pressButton('Make a card anyway');

  expect(await screen.findByLabelText('Cover style')).toBeOnTheScreen();
});
