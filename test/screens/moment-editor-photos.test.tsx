import { act, screen } from '@testing-library/react-native';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';
import {
  doublePressButton,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';
import { openNewMoment, saveAndWait } from '../support/moment-editor';

async function pickPhoto(story, bytes) {
  story.photoPicker.nextFiles = [bytes];
  await pressButton('Add photo 1');
}

describe('photos', () => {
  it('fills the date from the photo', async () => {
    const story = await createTestStory();
    await openNewMoment(story);

    await pickPhoto(
      story,
      await act(() => buildJpeg({ takenAt: '1958:07:21 23:04:00' })),
    );
    await saveAfterImport();

    expect(await screen.findByText('21 July 1958')).toBeOnTheScreen();
  });

  it('keeps a date that the user typed', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '1962');

    await pickPhoto(
      story,
      await act(() => buildJpeg({ takenAt: '2020:01:05 10:00:00' })),
    );
    await saveAfterImport();

    expect(await readMoments(story)).toMatchObject([
      { startDate: '1962-01-01' },
    ]);
  });

  it('clears the date that a removed photo filled', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await pickPhoto(
      story,
      await act(() => buildJpeg({ takenAt: '2020:01:05 10:00:00' })),
    );

    await pressButton('Photo 1');
    await pressButton('Remove');

    expect(screen.getByLabelText('When year')).toHaveDisplayValue('');
  });

  it('clears that date after a tap on Year too', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await pickPhoto(
      story,
      await act(() => buildJpeg({ takenAt: '2020:01:05 10:00:00' })),
    );
    await screen.findByDisplayValue('2020');
    await press('radio', 'Year');

    await pressButton('Photo 1');
    await pressButton('Remove');

    expect(screen.getByLabelText('When year')).toHaveDisplayValue('');
  });

  it('says that a file is not a picture', async () => {
    const story = await createTestStory();
    await openNewMoment(story);

    await pickPhoto(story, Buffer.from('shopping list'));

    expect(await screen.findByText(/isn’t a picture/)).toBeOnTheScreen();
  });

  it('links to the system settings when access is denied', async () => {
    const story = await createTestStory();
    story.photoPicker.access = 'denied';
    await openNewMoment(story);

    await pressButton('Add photo 1');
    await pressButton('Open Settings');

    expect(story.photoPicker.settingsOpenCount).toBe(1);
  });

  it('removes one photo on a double tap of Remove', async () => {
    const story = await createTestStory({ isPremium: true });
    const photos = [await importTestPhoto(story), await importTestPhoto(story)];
    await addMoment(story, { title: 'Two photos', photos });
    await renderApp(story);
    await pressButton(/^Two photos/);
    await pressButton('Edit');
    await pressButton('Photo 1');

    await doublePressButton('Remove');

    await saveAndWait();
    expect(await readMoments(story)).toMatchObject([{ photos: [photos[1]] }]);
  });

  it.each([
    ['Move later', [1, 0]],
    ['Remove', [1]],
  ])(
    'saves the photos after "%s" on the first',
    async (action, expectedIndexes) => {
      const story = await createTestStory({ isPremium: true });
      const photos = [
        await importTestPhoto(story),
        await importTestPhoto(story),
      ];
      await addMoment(story, { title: 'Two photos', photos });
      await renderApp(story);
      await pressButton(/^Two photos/);
      await pressButton('Edit');

      await pressButton('Photo 1');
      await pressButton(action);
      await saveAndWait();

      const [moment] = await readMoments(story);
      expect(moment.photos).toMatchObject(
        expectedIndexes.map(index => photos[index]),
      );
    },
  );

  async function saveAfterImport() {
    await screen.findByRole('button', { name: 'Photo 1' });
    await saveAndWait();
  }
});
