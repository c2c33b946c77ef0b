import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { savePerson } from '@/lib/family/save-person';
import { buildJpeg } from '../support/factories';
import {
  addTestPerson,
  readRelativeNames,
  readTestFamily,
} from '../support/family-factories';
import {
  createSmallFamily,
  findButton,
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

describe('the person editor', () => {
  it('adds a half-sibling when one parent is deselected', async () => {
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

  it('clears isSelf with "This isn’t me"', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Margaret');
    await pressButton('Edit Margaret Hale');

    await pressButton('This isn’t me');
    await pressButton('That’s not me');
    await pressButton('Cancel');

    expect(await findButton('Add yourself')).toBeOnTheScreen();
  });

  it('gives a second parent to a sibling who is selected', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    await renderApp(story);
    await openPersonSheet('Margaret');
    await pressButton('Add a parent');
    await press('checkbox', 'Peter');
    await saveNewPerson('Arthur');
    await findButton('Arthur, Parent');
    expect(await readRelativeNames(story, 'Peter', 'parents')).toEqual([
      'Arthur',
      'Edith',
    ]);
  });

  it('asks whether a new parent is a sibling’s too, in place of guessing', async () => {
    const { story, self } = await createSmallFamily();
    await addTestPerson(story, 'Susan', { kind: 'sibling', anchorId: self.id });
    await renderApp(story);
    await openPersonSheet('Margaret');
    await pressButton('Add a parent');
    await saveNewPerson('Arthur');
    expect(
      await screen.findByText('Choose an answer under “Also the parent of”.'),
    ).toBeOnTheScreen();
  });

  it('asks about a parent who is younger than their child', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await typeText('Born year', '1992');
    await pressButton('Save');
    expect(await findButton('Change the date')).toBeOnTheScreen();
  });

  it('warns before adding someone who is already there', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Edith');
    await pressButton('Add a child');
    await saveNewPerson('Margaret Hale');
    expect(
      await screen.findByText('Margaret Hale is already here'),
    ).toBeOnTheScreen();
  });

  it('links the person who is already there, in place of a duplicate', async () => {
    const { story } = await createSmallFamily();
    await addTestPerson(story, 'Peter Hale');
    await renderApp(story);
    await openPersonSheet('Edith');
    await pressButton('Add a child');
    await saveNewPerson('Pete Hale');

    await pressButton('Yes, the same person');

    expect(await findButton(/^Peter Hale, sibling/i)).toBeOnTheScreen();
  });

  it('keeps a name that arrived while the editor was open', async () => {
    const { story, edith } = await createSmallFamily();
    await renderApp(story);
    await openPersonSheet('Edith');
    await pressButton('Edit Edith');
    await screen.findByLabelText('Label in lists');
    await act(() => savePerson(story, { ...edith, name: 'Edith Hale' }));
    await typeText('Label in lists', 'Mum');
    await pressButton('Save');
    expect(await findButton('Edith Hale, Mum')).toBeOnTheScreen();
  });

  it('marks a saved link as adoptive', async () => {
    await renderApp((await createSmallFamily()).story);
    await openPersonSheet('Margaret');
    await pressButton('Edit Margaret Hale');
    await pressButton('Edith, Mother');
    await press('switch', 'By adoption');
    await pressButton('Done');
    expect(await findButton('Edith, Adoptive mother')).toBeOnTheScreen();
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
    await pressButton('Choose from your library');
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
    await press('switch', 'They have died');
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
    await pressButton('Edith, Mother');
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
