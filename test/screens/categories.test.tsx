import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateRecords } from '@/db/records';
import { UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { CATEGORY_COLORS } from '@/theme/category-colors';
import { createTestStory, type TestStory } from '../support/factories';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';
import { readCategories } from '../support/search';

async function openCategories(story: TestStory) {
  await renderApp(story);
  await openTab('Settings');
  await pressButton(/^Categories/);
}

it('renames and recolors a category', async () => {
  const story = await createTestStory();
  await openCategories(story);

  await pressButton('Family, 0 moments');
  await pressButton('Rename or change colour');
  await typeText('Name of the category', 'The Hales');
  await press('radio', 'Teal');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'The Hales, 0 moments' });

  expect((await readCategories(story))[0].color).toBe(
    CATEGORY_COLORS.teal.light,
  );
});

it('shows an error beside a name that is already used', async () => {
  await openCategories(await createTestStory());

  await pressButton('New category');
  await typeText('Name of the category', 'travel');
  await pressButton('Add category');

  expect(
    await screen.findByText('You already have a category called “Travel”.'),
  ).toBeOnTheScreen();
});

it('reorders a category through its accessibility action', async () => {
  const story = await createTestStory();
  await openCategories(story);

  fireEvent(
    await screen.findByRole('button', { name: 'Love, 0 moments' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'Move up' } },
  );

  await waitFor(async () =>
    expect((await readCategories(story))[0].name).toBe('Love'),
  );
});

it('says that uncategorized moments became unsearchable with a deleted category', async () => {
  const story = await createTestStory();
  const [family] = await readCategories(story);
  await story.database.write(transaction =>
    updateRecords(transaction, 'category', [family.id], {
      unsearchableFlag: updateFlag(UNSET_FLAG, true),
    }),
  );
  await openCategories(story);

  await pressButton('Family, 0 moments');
  await pressButton('Delete');
  await pressButton('Delete category');

  expect(
    await screen.findByText(/Uncategorised moments are now left out/),
  ).toBeOnTheScreen();
});

it('selects a category created from the editor, and keeps the draft', async () => {
  await renderApp(await createTestStory());
  await pressButton('Add a moment');
  await typeText('Title', 'The school play');

  await pressButton('Category, None');
  await pressButton('New category');
  await typeText('Name of the category', 'School days');
  await pressButton('Add category');

  expect(
    await screen.findByRole('button', { name: 'Category, School days' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The school play');
});
