import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStory } from '../support/factories';
import { addTestPerson } from '../support/family-factories';
import {
  createSmallFamily,
  findButton,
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

/** The tree draws nothing until it has a size. */
async function measureTree() {
  fireEvent(await screen.findByTestId('family-tree'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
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

  it('makes self of a friend who is already in the story', async () => {
    const story = await createTestStory();
    await addTestPerson(story, 'Margaret Hale');
    await renderApp(story);
    await openTab('Family');
    await pressButton('Add yourself');
    await saveNewPerson('Margaret Hale');

    await pressButton('Yes, the same person');

    await pressButton('Show as a list');
    expect(await findButton('Margaret Hale, You')).toBeOnTheScreen();
  });

  it('says the subject’s name in someone else’s story', async () => {
    await renderApp(await createTestStory());
    await openTab('Family');
    await pressButton('This is someone else’s story');
    await saveNewPerson('Edith Hale');
    await pressButton('Show as a list');
    expect(
      await screen.findByRole('heading', { name: 'Edith’s generation' }),
    ).toBeOnTheScreen();
  });

  it('opens "Link to your tree" with no answer chosen', async () => {
    const { story } = await createSmallFamily();
    await addTestPerson(story, 'Tom');
    await renderApp(story);
    await openPersonSheet('Tom');

    await pressButton('Link to your tree');

    await screen.findByRole('radio', { name: 'Parent' });
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('suggests a merge of two mothers, and makes it', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(
      story,
      'Mum',
      { kind: 'parent', anchorId: self.id },
      { gender: 'female' },
    );
    await renderApp(story);
    await openTab('Family');

    await pressButton('Compare');
    await pressButton('Yes, merge them');

    expect(
      await screen.findByText('2 people · 2 generations'),
    ).toBeOnTheScreen();
  });

  it('offers a first relative as soon as self is added', async () => {
    await renderApp(await createTestStory());
    await openTab('Family');
    await pressButton('Add yourself');
    await saveNewPerson('Margaret Hale');

    await pressButton('Add a parent');

    expect(await findButton('Parent of Margaret Hale')).toBeOnTheScreen();
  });

  it('centres the tree on a relative chosen under "Immediate family"', async () => {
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
