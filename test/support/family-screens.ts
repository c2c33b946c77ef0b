import { screen } from '@testing-library/react-native';
import { createTestStory } from './factories';
import { addTestPerson, addTestSelf, buildDate } from './family-factories';
import { openTab, pressButton, typeText } from './render-app';

export async function openPeopleList() {
  await openTab('Family');
  await pressButton('Show as a list');
}

export async function openPersonSheet(name: string) {
  await openPeopleList();
  await pressButton(new RegExp(`^${name}\\b`));
}

export async function saveNewPerson(name: string) {
  await typeText('Name', name);
  await pressButton('Save');
}

export async function createSmallFamily() {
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

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
