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
