import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { deletePerson } from '@/lib/family/delete-person';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  readMoment,
} from '../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
  readRelativeNames,
  readTestFamily,
} from '../support/family-factories';
import {
  openPeopleList,
  openPersonSheet,
  saveNewPerson,
} from '../support/family-screens';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

async function createSmallFamily() {
  const story = await createTestStory();
  const self = await addTestSelf(story, { birth: buildDate('1956-03-12') });
  const edith = await addTestPerson(
    story,
    'Edith',
    { kind: 'parent', anchorId: self.id },
    { gender: 'female' },
  );
  return { story, self, edith };
}

/** The tree draws nothing until it has a size. */
async function measureTree() {
  fireEvent(await screen.findByTestId('family-tree'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('the Family tab', () => {
  it('starts a tree with "Add yourself"', async () => {
    await renderApp(await createTestStory());
    await openTab('Family');
    await pressButton('Add yourself');
    await saveNewPerson('Margaret Hale');
    await pressButton('Show as a list');
    expect(await findButton('Margaret Hale, You')).toBeOnTheScreen();
  });

  it('offers a first relative as soon as self is added', async () => {
    await renderApp(await createTestStory());
    await openTab('Family');
    await pressButton('Add yourself');
    await saveNewPerson('Margaret Hale');

    await pressButton('Add a parent');

    expect(await findButton('Parent of Margaret Hale')).toBeOnTheScreen();
  });

  it('centres the tree on a relative chosen under "Close family"', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Margaret');

    await pressButton('Show Edith, mother, in the tree');
    await measureTree();

    expect(await findButton('Details of Edith')).toBeOnTheScreen();
  });

  it('links an unconnected person from their sheet', async () => {
    const { story } = await createSmallFamily();
    await addTestPerson(story, 'Tom');
    await renderApp(story);
    await openPersonSheet('Tom');

    await pressButton('Link to your tree');
    await press('radio', 'Partner');
    await pressButton('Save');

    expect(await findButton('Tom, Partner')).toBeOnTheScreen();
  });

  it('narrows the list to a search', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPeopleList();
    await typeText('Search your family', 'mother');
    expect(await findButton('Edith, Mother')).toBeOnTheScreen();
    expect(screen.queryByText('Margaret Hale')).toBeNull();
  });

  it('lets an existing person become self when there is none', async () => {
    const story = await createTestStory();
    await addTestPerson(story, 'Olive');
    await renderApp(story);
    await openPersonSheet('Olive');
    await pressButton('This is me');
    await pressButton('Yes, that’s me');
    expect(await findButton('Olive, You')).toBeOnTheScreen();
  });
});

describe('the person editor', () => {
  it('adds a half-sibling when one parent is unticked', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(story, 'Arthur', { kind: 'parent', anchorId: self.id });
    await renderApp(story);
    await openPersonSheet('Margaret');
    await pressButton('Add a sibling');
    await press('checkbox', 'Arthur');
    await saveNewPerson('Susan');
    expect(await findButton('Susan, Half-sibling')).toBeOnTheScreen();
  });

  it('asks which parents are shared when only the linked sibling has any', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(story, 'Arthur', { kind: 'parent', anchorId: self.id });
    await addTestPerson(story, 'Susan');
    await renderApp(story);
    await openPersonSheet('Susan');
    await pressButton('Add a sibling');
    await pressButton('Choose someone already in the tree');
    await press('radio', 'Margaret Hale');

    await press('checkbox', 'Edith');
    await pressButton('Save');

    expect(await findButton('Susan, Half-sibling')).toBeOnTheScreen();
  });

  it('takes the mark off a person who was wrongly made self', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Margaret');
    await pressButton('Edit Margaret Hale');

    await pressButton('This isn’t me');
    await pressButton('That’s not me');
    await pressButton('Cancel');

    expect(await findButton('Add yourself')).toBeOnTheScreen();
  });

  it('gives a second parent to the anchor’s siblings by default', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    await renderApp(story);
    await openPersonSheet('Margaret');
    await pressButton('Add a parent');
    await saveNewPerson('Arthur');
    await findButton('Arthur, Parent');
    expect(await readRelativeNames(story, 'Peter', 'parents')).toEqual([
      'Arthur',
      'Edith',
    ]);
  });

  it('links someone who is already in the story', async () => {
    const { story } = await createSmallFamily();
    await addTestPerson(story, 'Tom');
    await renderApp(story);
    await openPersonSheet('Margaret');
    await pressButton('Add a partner');
    await pressButton('Choose someone already in the tree');
    await press('radio', 'Tom');
    await pressButton('Save');
    expect(await findButton('Tom, Partner')).toBeOnTheScreen();
  });

  it('shows the user’s own label in the list after an edit', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await typeText('Label in lists', 'Mum');
    await pressButton('Save');
    expect(await findButton('Edith, Mum')).toBeOnTheScreen();
  });

  it('saves a picked photo as the portrait', async () => {
    const { story } = await createSmallFamily();
    story.photoPicker.nextFiles = [await buildJpeg()];
    await renderApp(story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await pressButton('Add a photo');
    await findButton('Change the photo');
    await pressButton('Save');
    const row = await findButton('Edith, Mother');
    expect(
      await within(row).findByTestId('photo-thumbnail', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('refuses a death before the birth', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await typeText('Born year', '1929');
    await pressButton('Add a date of death');
    await typeText('Died year', '1916');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The date they died can’t be before the date they were born.',
    );
  });

  it('asks before discarding typed text', async () => {
    await renderApp((await createSmallFamily()).story);
    await openTab('Family');
    await pressButton('Add a person');
    await typeText('Name', 'Arthur');
    await pressButton('Cancel');
    expect(await findButton('Keep editing')).toBeOnTheScreen();
  });

  it('offers Premium for a 26th person, and writes nothing', async () => {
    const { story } = await createSmallFamily();
    for (const index of range(23))
      await addTestPerson(story, `Friend ${index}`);
    await renderApp(story);
    await openTab('Family');
    await pressButton('Add a person');
    await saveNewPerson('Arthur');
    expect(await findButton(/^Unlock Premium/)).toBeOnTheScreen();
    expect((await readTestFamily(story)).people).toHaveLength(25);
  });

  it('keeps an unlinked person in the list', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Margaret');
    await pressButton('Edit Margaret Hale');
    await pressButton('Unlink Edith');
    await pressButton('Remove link');
    await pressButton('Cancel');
    expect(
      await screen.findByRole('heading', { name: 'Not linked to you' }),
    ).toBeOnTheScreen();
  });

  it('brings a deleted person back with Undo', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await pressButton('Delete this person');
    await pressButton('Delete');
    await screen.findByText('1 person');
    fireEvent.press(await screen.findByText('Undo'));
    expect(await findButton('Edith, Mother')).toBeOnTheScreen();
  });
});

describe('people in moments', () => {
  async function openWhoWasThere() {
    await pressButton(/^A day at the seaside/);
    await pressButton('Edit');
    await pressButton('Who was there');
  }

  it('saves the people ticked under "Who was there"', async () => {
    const { story, edith } = await createSmallFamily();
    const moment = await addMoment(story);
    await renderApp(story);
    await openWhoWasThere();
    await press('checkbox', 'Edith');
    await pressButton('Done');
    await pressButton('Save');
    await waitFor(async () =>
      expect((await readMoment(story, moment.id))?.personIds).toEqual([
        edith.id,
      ]),
    );
  });

  it('adds and ticks someone new from "Who was there"', async () => {
    const story = await createTestStory();
    await addMoment(story);
    await renderApp(story);
    await openWhoWasThere();
    await typeText('Search by name', 'Mrs Patel');
    await pressButton('Add “Mrs Patel”');
    expect(
      await screen.findByRole('checkbox', { name: 'Mrs Patel', checked: true }),
    ).toBeOnTheScreen();
  });

  it('opens a person’s sheet from their chip', async () => {
    const { story, edith } = await createSmallFamily();
    await addMoment(story, { personIds: [edith.id] });
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    await pressButton('Edith');
    expect(await screen.findByText('1 moment with Edith')).toBeOnTheScreen();
  });

  it('shows no chip for a deleted person', async () => {
    const { story, self, edith } = await createSmallFamily();
    await addMoment(story, { personIds: [self.id, edith.id] });
    await deletePerson(story, edith.id);
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    await findButton('Margaret');
    expect(screen.queryByRole('button', { name: 'Edith' })).toBeNull();
  });

  it('filters the timeline to one person', async () => {
    const { story, edith } = await createSmallFamily();
    await addMoment(story, { title: 'With Mum', personIds: [edith.id] });
    await addMoment(story, { title: 'On my own' });
    await renderApp(story);
    await openPersonSheet('Edith');
    await pressButton('See all');
    await screen.findByRole('heading', { name: 'Moments with Edith' });
    expect(await screen.findByTestId('moment-card')).toHaveTextContent(
      /With Mum/,
    );
  });

  it('shows the ages of a decade on the timeline', async () => {
    const { story } = await createSmallFamily();
    await addMoment(story, { startDate: '1979-06-16' });
    await renderApp(story);
    expect(await screen.findByText('Age 14 to 23')).toBeOnTheScreen();
  });

  it('shows the age on a moment’s detail screen', async () => {
    const { story } = await createSmallFamily();
    await addMoment(story, { startDate: '1979-06-16' });
    await renderApp(story);
    await pressButton(/^A day at the seaside/);
    expect(
      await screen.findByText('16 June 1979 · You were 23'),
    ).toBeOnTheScreen();
  });
});
