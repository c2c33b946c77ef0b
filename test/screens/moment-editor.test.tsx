import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readDraftForms } from '@/lib/moments/drafts';
import { simulateAppState } from '../support/app-state';
import { addMoment, createTestStory, readMoments } from '../support/factories';
import { press, pressButton, renderApp, typeText } from '../support/render-app';
import { openNewMoment, saveAndWait } from '../support/moment-editor';

function readDrafts({ database, storyId }) {
  return database.read(connection => readDraftForms(connection, storyId));
}

describe('saving', () => {
  it('needs only a title and a year', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '1962');

    await saveAndWait();

    expect(await readMoments(story)).toMatchObject([
      { title: 'First bicycle', startDate: '1962-01-01', precision: 'year' },
    ]);
  });

  it('makes one moment on a double tap', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '1962');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('button', { name: 'Edit' });

    expect(await readMoments(story)).toHaveLength(1);
  });

  it('shows the error of an invalid field', async () => {
    await openNewMoment(await createTestStory());

    await pressButton('Save');

    expect(
      await screen.findByText('Type the year in full, such as 1962.'),
    ).toBeOnTheScreen();
  });

  it('clears the missing month’s error when the user switches to Year', async () => {
    await openNewMoment(await createTestStory());
    await press('radio', 'Month');
    await typeText('When year', '1962');
    await pressButton('Save');
    await screen.findByText(/^Choose the month/);

    await press('radio', 'Year');

    await waitFor(() =>
      expect(screen.queryByText(/^Choose the month/)).not.toBeOnTheScreen(),
    );
  });

  it('says that the text is too long before Save', async () => {
    await openNewMoment(await createTestStory());

    await typeText('What happened', 'a'.repeat(30_001));

    expect(await screen.findByText(/^Keep this to 30,000/)).toBeOnTheScreen();
  });

  it('says why Save did nothing, wherever the form is scrolled to', async () => {
    await openNewMoment(await createTestStory());
    await typeText('What happened', 'a'.repeat(30_100));
    await typeText('When year', '1962');

    await pressButton('Save');

    expect(
      await screen.findByText(/^Not saved yet. Keep this to 30,000/),
    ).toBeOnTheScreen();
  });

  it('saves nothing when the user corrects an implausible year', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '2962');

    await pressButton('Save');
    await pressButton('Change the date');

    expect(await readMoments(story)).toEqual([]);
  });

  it('saves an implausible year that the user confirms', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '0196');

    await pressButton('Save');
    await pressButton('Yes, save it');
    await screen.findByRole('button', { name: 'Edit' });

    expect(await readMoments(story)).toMatchObject([
      { startDate: '0196-01-01' },
    ]);
  });
});

describe('drafts', () => {
  it('offers the draft again after the app was killed', async () => {
    const story = await createTestStory();
    const app = await openNewMoment(story);
    await waitFor(async () => expect(await readDrafts(story)).toHaveLength(1));
    app.unmount();

    await renderApp(story);
    await pressButton('Carry on writing');

    expect(await screen.findByDisplayValue('First bicycle')).toBeOnTheScreen();
  });

  it('stores a change in the background without a timer', async () => {
    const setAppState = simulateAppState();
    const story = await createTestStory();
    await openNewMoment(story);
    await setAppState('background');
    const titleInput = screen.getByLabelText('Title');

    fireEvent.changeText(titleInput, 'First bike');
    fireEvent.changeText(titleInput, 'First tricycle');
    await act(() => new Promise(setImmediate));

    expect(await readDrafts(story)).toMatchObject([
      { title: 'First tricycle' },
    ]);
    await setAppState('active');
  });

  it('leaves no draft after a save', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '1962');

    await saveAndWait();

    expect(await readDrafts(story)).toEqual([]);
  });

  it('leaves no draft when the text changes during the save', async () => {
    const story = await createTestStory();
    await openNewMoment(story);
    await typeText('When year', '1962');
    const titleInput = screen.getByLabelText('Title');

    await pressButton('Save');
    fireEvent.changeText(titleInput, 'First bicycles');
    await screen.findByRole('button', { name: 'Edit' });

    expect(await readDrafts(story)).toEqual([]);
  });

  it('keeps what was typed when the user decides not to leave', async () => {
    await openNewMoment(await createTestStory());

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('First bicycle')).toBeOnTheScreen();
  });

  it('drops the draft when the user discards the changes', async () => {
    const story = await createTestStory();
    await openNewMoment(story);

    await pressButton('Cancel');
    await pressButton('Discard changes');
    await screen.findByRole('button', { name: 'Add a moment' });

    expect(await readDrafts(story)).toEqual([]);
  });
});

it('saves the Private switch', async () => {
  await openNewMoment(await createTestStory());
  await typeText('When year', '1962');

  await press('switch', 'Private');
  await saveAndWait();

  expect(screen.getByText('Private')).toBeOnTheScreen();
});

describe('deleting a moment with unsaved typing', () => {
  async function editAndDelete() {
    const story = await createTestStory();
    await addMoment(story, { title: 'The regatta' });
    await renderApp(story);
    await pressButton(/^The regatta/);
    await pressButton('Edit');
    await typeText('Title', 'The last regatta');
    await pressButton('Delete this moment');
    await pressButton('Delete');
    return story;
  }

  it('returns to the timeline, and offers no draft', async () => {
    const story = await editAndDelete();

    expect(await screen.findByText('Add your first moment')).toBeOnTheScreen();
    expect(await readDrafts(story)).toEqual([]);
  });

  it('brings the typing back on Undo, through the moment’s card and page', async () => {
    await editAndDelete();

    await pressButton('Undo');
    await pressButton(/^The regatta.*Unsaved changes$/);
    await screen.findByText('You have unsaved changes');
    await pressButton('Carry on writing');

    expect(
      await screen.findByDisplayValue('The last regatta'),
    ).toBeOnTheScreen();
  });
});
