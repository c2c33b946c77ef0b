import { screen } from '@testing-library/react-native';
import { createSmallFamily, openPersonSheet } from '../support/family-screens';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';

const NOTE = 'She kept bees.';

async function openEditor() {
  await openPersonSheet('Edith');
  await pressButton('Edit Edith');
}

async function typeNoteAndRestart() {
  const { story } = await createSmallFamily();
  const app = await renderApp(story);
  await openEditor();
  await typeText('Note', NOTE);
  await app.unmountAsync();
  await renderApp(story);
  await openEditor();
}

it('keeps a typed note across a restart', async () => {
  await typeNoteAndRestart();

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('restores a new relative’s relationship after a restart', async () => {
  const { story } = await createSmallFamily();
  const app = await renderApp(story);
  await openTab('Family');
  await pressButton('Add a person');
  await press('radio', 'Child');
  await app.unmountAsync();

  await renderApp(story);
  await openTab('Family');
  await pressButton('Add a person');

  expect(await screen.findByRole('radio', { name: 'Child' })).toBeChecked();
});

it('drops the draft when its changes are discarded', async () => {
  await typeNoteAndRestart();

  await pressButton('Cancel');
  await pressButton('Discard changes');
  await pressButton(/^Edith\b/);
  await pressButton('Edit Edith');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
