import { act, screen, waitFor } from '@testing-library/react-native';
import { listQueuedShares } from '@/lib/shared-photos/share-queue';
import { queueExtensionShare } from '../../dev/demo/queue-extension-share';
import { simulateAppState } from '../support/app-state';
import {
  addMoment,
  addMoments,
  buildJpeg,
  createTestStory,
  importTestPhoto,
  readMoments,
  writeCacheFile,
  type TestStory,
} from '../support/factories';
import {
  doublePressButton,
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function sharePhoto(story: TestStory) {
  const bytes = await buildJpeg({ takenAt: '1958:07:21 14:30:00' });
  story.shareInbox.sharedPaths = [await writeCacheFile(story, bytes)];
}

it('opens with the photo’s date as the title when the app returns', async () => {
  const story = await createTestStory();
  const setAppState = simulateAppState();
  await renderApp(story);
  await setAppState('background');
  await act(() => sharePhoto(story));

  await setAppState('active');

  expect(await screen.findByDisplayValue('21 July 1958')).toBeOnTheScreen();
});

it('saves the moment with the typed title and the chosen category', async () => {
  const story = await createTestStory();
  await sharePhoto(story);
  await renderApp(story);

  await typeText('Title', 'The pier');
  await pressButton('Category, None');
  await press('radio', 'Travel');
  await pressButton('Save');

  await screen.findByText('Added 1 moment to “My story”.');
  expect(await readMoments(story)).toMatchObject([
    { title: 'The pier', category: { name: 'Travel' } },
  ]);
});

it('queues the share once on a double tap of Save', async () => {
  const story = await createTestStory();
  await sharePhoto(story);
  await renderApp(story);
  await screen.findByLabelText('Title');
  const copyFile = jest.spyOn(story.fileSystem, 'copyFile');

  await doublePressButton('Save');

  await screen.findByText(/^Added 1 moment/);
  expect(copyFile).toHaveBeenCalledTimes(1);
});

it('shows each moment before Save', async () => {
  const story = await createTestStory({ isPremium: true });
  await sharePhoto(story);
  const bytes = await buildJpeg({ takenAt: '2004:05:12 10:00:00' });
  story.shareInbox.sharedPaths.push(await writeCacheFile(story, bytes));

  await renderApp(story);

  await screen.findByText('These become 2 moments');
  expect(screen.getByText('21 July 1958')).toBeOnTheScreen();
  expect(screen.getByText('12 May 2004')).toBeOnTheScreen();
});

it('offers no Save for a photo that the story has', async () => {
  const story = await createTestStory();
  const photo = await importTestPhoto(story, {
    takenAt: '1958:07:21 14:30:00',
  });
  await addMoment(story, { photos: [photo] });
  await sharePhoto(story);

  await renderApp(story);

  await screen.findByText('1 photo is already in this story.');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('opens the photo on Try again once it has downloaded', async () => {
  const story = await createTestStory();
  story.shareInbox.sharedPaths = ['/cache/photo.jpg'];
  await renderApp(story);
  await screen.findByText(/^Photo still downloading/);
  await act(async () =>
    story.fileSystem.writeBytes('/cache/photo.jpg', await buildJpeg()),
  );

  await pressButton('Try again');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('leaves out a shared file that is not a picture', async () => {
  const story = await createTestStory();
  await sharePhoto(story);
  const textPath = await writeCacheFile(story, Buffer.from('not a picture'));
  story.shareInbox.sharedPaths.push(textPath);

  await renderApp(story);

  expect(await screen.findByText(/^1 file couldn’t be/)).toBeOnTheScreen();
});

describe('a share of two moments from the Share Extension', () => {
  async function openReview() {
    const story = await createTestStory();
    const paths = [];
    for (const takenAt of ['1958:07:21 14:30:00', '2004:05:12 10:00:00']) {
      paths.push(await writeCacheFile(story, await buildJpeg({ takenAt })));
    }
    const details = { storyId: story.storyId, title: 'Whitby' };
    await queueExtensionShare(story, details, paths);
    await renderApp(story);
    await screen.findByText('These become 2 moments');
    return story;
  }

  it('is saved with the title of the review', async () => {
    const story = await openReview();
    await typeText('Title', 'The pier');

    await pressButton('Save');

    await screen.findByText(/^Added 2 moments/);
    expect(await readMoments(story)).toMatchObject([
      { title: 'The pier' },
      { title: 'The pier' },
    ]);
  });

  it('waits in Settings once its review is closed', async () => {
    await openReview();

    await pressButton('Close');
    await openTab('Settings');
    await pressButton('Look over them');

    expect(await screen.findByDisplayValue('Whitby')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const story = await openReview();

    await pressButton('Don’t add these photos');

    await waitFor(async () =>
      expect(await listQueuedShares(story)).toEqual([]),
    );
  });
});

describe('a full free story', () => {
  async function shareIntoFullStory() {
    const story = await createTestStory();
    await addMoments(story, 50);
    await sharePhoto(story);
    await renderApp(story);
    await pressButton('Save');
    return story;
  }

  it('takes the waiting photo once Premium is unlocked', async () => {
    const story = await shareIntoFullStory();

    await pressButton(/^Unlock/);

    await waitFor(async () =>
      expect(await readMoments(story)).toHaveLength(51),
    );
  });

  it('says in Settings that the photo is waiting', async () => {
    await shareIntoFullStory();

    await pressButton('Not now');
    await openTab('Settings');

    expect(
      await screen.findByText('1 shared photo is waiting'),
    ).toBeOnTheScreen();
  });
});

it('publishes the open story to the Share Extension', async () => {
  const story = await createTestStory();

  await renderApp(story);

  await waitFor(() => {
    expect(story.shareInbox.destination).toEqual({
      storyId: story.storyId,
      storyName: 'My story',
      categories: expect.arrayContaining([
        { id: expect.any(String), name: 'Travel' },
      ]),
    });
  });
});
