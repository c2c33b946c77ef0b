import { screen } from '@testing-library/react-native';
import iconv from 'iconv-lite';
import { createTestStory } from '../support/factories';
import { addTestPerson, addTestSelf } from '../support/family-factories';
import {
  ADOPTED_SELF,
  buildChildren,
  buildGedcom,
  SMALL_FAMILY,
} from '../support/gedcom';
import { openTab, press, pressButton, renderApp } from '../support/render-app';

async function chooseFile(contents, seedStory = undefined) {
  const story = await createTestStory();
  await seedStory?.(story);
  story.filePicker.nextFile = {
    fileName: 'tree.ged',
    bytes: Buffer.from(contents),
  };
  await renderApp(story);
  await openTab('Family');
  if (seedStory) await pressButton('More');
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

it('leaves out a person who is excluded', async () => {
  await chooseFile(buildGedcom(...SMALL_FAMILY));
  await pressButton(/^Zoë Hale/);
  await pressButton('Will be added, 3');

  await press('checkbox', 'Edith Cole');
  await pressButton('Back');

  expect(await screen.findByText('2 people to add')).toBeOnTheScreen();
});

it('asks about a father who was typed under his nickname', async () => {
  await chooseFile(buildGedcom(...SMALL_FAMILY), async story => {
    const self = await addTestSelf(story, { name: 'Zoë Hale' });
    await addTestPerson(story, 'Art Hale', {
      kind: 'parent',
      anchorId: self.id,
    });
  });
  await pressButton(/^Zoë Hale/);

  await pressButton('Yes, the same person');

  expect(await screen.findByText('1 person to add')).toBeOnTheScreen();
});

it('imports into someone else’s story that has no tree yet', async () => {
  await chooseFile(buildGedcom(...SMALL_FAMILY));

  await press('switch', 'This is someone else’s story');
  await screen.findByText('Whose story is this?');
  await pressButton(/^Zoë Hale/);

  expect(
    await screen.findByText('The tree is drawn around Zoë Hale.'),
  ).toBeOnTheScreen();
});

it('lets an adopted storyteller choose the birth parents', async () => {
  await chooseFile(buildGedcom(...ADOPTED_SELF));
  await pressButton('Nora Vale');

  await press('radio', 'Carl Reed and Dora Reed');
  await pressButton('Continue');

  expect(await screen.findByText('3 people to add')).toBeOnTheScreen();
});

it('reads the file in the character set that the user chooses', async () => {
  const text = buildGedcom('0 @I1@ INDI|1 NAME Neža /Kovačič/').replace(
    'UTF-8',
    'ANSI',
  );
  await chooseFile(iconv.encode(text, 'windows-1250'));

  await pressButton('Neža Kovačič, Central European');

  expect(
    await screen.findByRole('button', { name: 'Neža Kovačič' }),
  ).toBeOnTheScreen();
});

it('undoes an import from its notice', async () => {
  await importSmallFamily();
  await screen.findByText('3 people · 2 generations');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: 'Import a tree' }),
  ).toBeOnTheScreen();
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
