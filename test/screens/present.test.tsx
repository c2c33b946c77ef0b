import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseMusic } from '@/lib/present/music-file';
import { buildAdtsFrames } from '../../dev/adts-frames';
import { simulateAppState } from '../support/app-state';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';
import { addNarration } from '../support/narrations';
import { press, pressButton, renderApp, typeText } from '../support/render-app';
import {
  advanceTo,
  getCurrentSlide,
  startPaused,
  waitForSlide,
} from '../support/slideshow';

async function createStoryToPresent() {
  const story = await createTestStory();
  await addMoment(story, {
    title: 'School',
    startDate: '1961-09-04',
    photos: [await importTestPhoto(story)],
  });
  for (const [title, startDate, isPrivate] of [
    ['A secret', '1975-02-01', true],
    ['Another secret', '1976-02-01', true],
    ['Lisbon', '2004-05-12', false],
  ] as const) {
    await addMoment(story, { title, startDate, isPrivate });
  }
  story.filePicker.nextFile = {
    fileName: 'Moon River.mp3',
    bytes: buildAdtsFrames(500),
  };
  return story;
}

async function openSetup({ hasMusic = false } = {}) {
  const story = await createStoryToPresent();
  if (hasMusic) await chooseMusic(story);
  await renderApp(story);
  await pressButton('Present');
  return story;
}

async function playRecordedSlide() {
  const story = await createStoryToPresent();
  const [school] = await readMoments(story);
  await addNarration(story, school.id, { audioBytes: buildAdtsFrames(500) });
  await chooseMusic(story);
  await renderApp(story);
  await pressButton('Present');
  await startPaused();
  await advanceTo('School');
  await pressButton('Play');
  await waitFor(() => expect(story.audioPlayer.playbacks.size).toBe(1));
  return story;
}

async function enterYears(startYear: string, endYear: string) {
  await pressButton(/^Show,/);
  await press('radio', 'Between two dates');
  await typeText('From year', startYear);
  await typeText('To year', endYear);
  await pressButton('Use these dates');
}

async function includePrivateMoments() {
  await pressButton(/^Show,/);
  await press('switch', 'Include Private moments');
  await pressButton('Include them this time');
  await screen.findByText('This time only');
  await press('radio', 'The whole story');
}

describe('setup', () => {
  it('remembers the cover, the pace, the scope and the music', async () => {
    await openSetup();
    await press('radio', 'Oxblood & Silver');
    await pressButton('More time for each photo');
    await enterYears('1960', '1970');
    await pressButton('Music, None');
    await screen.findByText('Moon River');

    await pressButton('Close');
    await pressButton('Present');

    expect(await screen.findByText('5 seconds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Oxblood & Silver')).toBeChecked();
    expect(screen.getByLabelText('Show, 1960 – 1970')).toBeOnTheScreen();
    expect(await screen.findByText('Moon River')).toBeOnTheScreen();
  });

  it.each([
    ['2 seconds', 'Less time for each photo', 2],
    ['10 seconds', 'More time for each photo', 6],
  ])('stops the pace at %s', async (pace, buttonName, pressCount) => {
    await openSetup();

    for (let count = 0; count < pressCount; count++) {
      await pressButton(buttonName);
    }

    expect(screen.getByText(pace)).toBeOnTheScreen();
    expect(screen.getByLabelText(buttonName)).toBeDisabled();
  });

  it.each([
    ['1980', '1990', /There are no moments here yet/],
    ['1975', '1976', /Every moment here is Private/],
  ])('says why %s to %s cannot start', async (startYear, endYear, message) => {
    await openSetup();

    await enterYears(startYear, endYear);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('presents the moments that were selected one by one', async () => {
    await openSetup();
    await pressButton(/^Show,/);
    await press('radio', 'Choose moments one by one');
    await pressButton('Select none');
    await press('checkbox', 'Lisbon');
    await screen.findByText('1 moment chosen');
    await pressButton('Done');
    await startPaused();

    await pressButton('Next');

    expect(await waitForSlide('Lisbon')).toBeOnTheScreen();
  });

  it('refuses a range that ends before it starts', async () => {
    await openSetup();

    await enterYears('1990', '1980');

    expect(await screen.findByText(/can’t be before/)).toBeOnTheScreen();
  });
});

describe('Private moments', () => {
  it('are shown when included', async () => {
    await openSetup();
    await includePrivateMoments();
    await startPaused();

    await advanceTo('School');
    await pressButton('Next');

    expect(await waitForSlide('A secret')).toBeOnTheScreen();
  });

  it('are added one at a time in the checklist', async () => {
    await openSetup();
    await pressButton(/^Show,/);
    await press('radio', 'Choose moments one by one');

    await press('checkbox', 'A secret');
    await pressButton('Include it this time');

    expect(await screen.findByText('3 moments chosen')).toBeOnTheScreen();
  });

  it('are not all included after one was selected in the checklist', async () => {
    await openSetup();
    await pressButton(/^Show,/);
    await press('radio', 'Choose moments one by one');
    await press('checkbox', 'A secret');
    await pressButton('Include it this time');
    await screen.findByText('3 moments chosen');
    await pressButton('Done');

    await pressButton(/^Show,/);
    await press('radio', 'The whole story');

    expect(await screen.findByText(/^2 moments/)).toBeOnTheScreen();
  });

  it('are excluded again after the run', async () => {
    await openSetup();
    await includePrivateMoments();
    await startPaused();

    await pressButton('Close slideshow');

    expect(await screen.findByText(/^2 moments/)).toBeOnTheScreen();
  });

  it('ask before Present from here, which then leaves out the others', async () => {
    await renderApp(await createStoryToPresent());
    await pressButton(/^A secret/);
    await pressButton('Present from here');

    await startPaused('Present it anyway');
    await advanceTo('A secret');
    await pressButton('Next');

    expect(await waitForSlide('Lisbon')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  it('goes back to the previous slide', async () => {
    await openSetup();
    await startPaused();
    await advanceTo('School');
    await advanceTo('Lisbon');

    await pressButton('Previous');

    expect(await waitForSlide('School')).toBeOnTheScreen();
  });

  it('starts again from the cover card', async () => {
    await openSetup();
    await startPaused();
    for (const text of ['School', 'Lisbon', 'The story goes on']) {
      await advanceTo(text);
    }

    await pressButton('Watch again');

    expect(getCurrentSlide().getByText(/A life in moments/i)).toBeOnTheScreen();
  });

  it('shows the caption alone when a photo cannot be decoded', async () => {
    await openSetup();
    await startPaused();
    await advanceTo('School');

    fireEvent(getCurrentSlide().getByTestId(/^slide-photo-/), 'error');

    expect(getCurrentSlide().queryByTestId(/^slide-photo-/)).toBeNull();
    expect(getCurrentSlide().getByText('September 1961')).toBeOnTheScreen();
  });

  it('keeps the screen awake until it is closed', async () => {
    const { screenWake } = await openSetup();
    await startPaused();
    expect(screenWake.isKeptAwake).toBe(true);

    await pressButton('Close slideshow');

    await waitFor(() => expect(screenWake.isKeptAwake).toBe(false));
  });

  it('pauses, with its music, when the app is left', async () => {
    const setAppState = simulateAppState();
    const { musicPlayer } = await openSetup({ hasMusic: true });
    await pressButton('Start');
    await waitFor(() => expect(musicPlayer.status).toBe('playing'));

    await setAppState('background');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(musicPlayer.status).toBe('paused');
  });

  it('plays a recording over lowered music, until its slide is skipped', async () => {
    const { audioPlayer, musicPlayer } = await playRecordedSlide();
    expect(musicPlayer.volumes.at(-1)).toBeLessThan(0.2);

    await advanceTo('Lisbon');

    await waitFor(() => expect(audioPlayer.playbacks.size).toBe(0));
  });

  it('stops a recording when the app is left', async () => {
    const setAppState = simulateAppState();
    const { audioPlayer } = await playRecordedSlide();

    await setAppState('background');

    await waitFor(() => expect(audioPlayer.playbacks.size).toBe(0));
  });

  it('goes on after a notice when the music cannot be played', async () => {
    const { musicPlayer } = await openSetup({ hasMusic: true });
    musicPlayer.canDecode = false;

    await pressButton('Start');

    expect(await screen.findByText(/can’t be played/)).toBeOnTheScreen();
    expect(await waitForSlide('School')).toBeOnTheScreen();
  });
});
