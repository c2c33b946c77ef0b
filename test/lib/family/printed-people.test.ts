import { strFromU8 } from 'fflate';
import { backUpToFiles } from '../../support/backup';
import { createTestStory } from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
} from '../../support/family-factories';
import { makeAndReadBook } from '../../support/storybook';

const EXPECTED_TEXTS = [
  'Born Edith Storr',
  '18 April 1929, Whitby',
  'Played the organ.',
];

async function createStoryWithEdith() {
  const story = await createTestStory();
  const self = await addTestSelf(story, { gender: 'female' });
  await addTestPerson(
    story,
    'Edith Hale',
    { kind: 'parent', anchorId: self.id, qualifier: 'adoptive' },
    {
      birthName: 'Edith Storr',
      birth: buildDate('1929-04-18'),
      birthPlace: 'Whitby',
      note: 'Played the organ.',
    },
  );
  return story;
}

function listMissingTexts(output: string, texts: string[]) {
  return texts.filter(text => !output.includes(text));
}

it('the storybook prints a person’s birth name, birthplace and note', async () => {
  const book = await makeAndReadBook(await createStoryWithEdith());
  expect(listMissingTexts(JSON.stringify(book), EXPECTED_TEXTS)).toEqual([]);
});

it('a backup’s page shows those details, and an adoption', async () => {
  const files = await backUpToFiles(await createStoryWithEdith());
  const texts = [...EXPECTED_TEXTS, 'Adopted daughter of Edith Hale'];
  expect(listMissingTexts(strFromU8(files['index.html']), texts)).toEqual([]);
});
