import { screen } from '@testing-library/react-native';
import { createTestStory } from '../support/factories';
import { buildChildren, buildGedcom, SMALL_FAMILY } from '../support/gedcom';
import { openTab, pressButton, renderApp } from '../support/render-app';

async function chooseFile(text) {
  const story = await createTestStory();
  story.filePicker.nextFile = {
    fileName: 'tree.ged',
    bytes: Buffer.from(text),
  };
  await renderApp(story);
  await openTab('Family');
  await pressButton('Import a tree');
  await pressButton('Choose a file');
  return story;
}

async function importSmallFamily() {
  const story = await chooseFile(buildGedcom(...SMALL_FAMILY));
  await pressButton(/^Zoë Hale/);
  await pressButton('Add 3 people');
  return story;
}

it('shows the imported family in the tree', async () => {
  await importSmallFamily();

  expect(await screen.findByText('3 people · 2 generations')).toBeOnTheScreen();
});

it('names the people who are left out before anything is written', async () => {
  await chooseFile(
    buildGedcom(...SMALL_FAMILY, '0 @X@ INDI|1 NAME A Stranger'),
  );
  await pressButton(/^Zoë Hale/);

  await pressButton('Not linked to you, 1');

  expect(await screen.findByText('A Stranger')).toBeOnTheScreen();
});

it('offers everyone once Premium is unlocked', async () => {
  await chooseFile(buildGedcom(...buildChildren(29)));
  await pressButton('Parent');

  await pressButton('Add them all with Premium');
  await pressButton(/^Unlock Premium/);

  expect(
    await screen.findByRole('button', { name: 'Add 30 people' }),
  ).toBeOnTheScreen();
});

it('says that a file is not GEDCOM', async () => {
  await chooseFile('name,born');

  expect(await screen.findByText(/isn’t a GEDCOM file/)).toBeOnTheScreen();
});

it('exports the tree as a file named after the story', async () => {
  const story = await importSmallFamily();
  await screen.findByText('3 people · 2 generations');

  await pressButton('More');
  await pressButton('Export the tree');
  await screen.findByText('Family tree saved');

  expect(story.fileExporter.exportedFiles).toMatchObject([
    { fileName: 'My story.ged' },
  ]);
});
