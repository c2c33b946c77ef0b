import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from './render-app';

export async function openNewMoment(story) {
  const app = await renderApp(story);
  await pressButton('Add a moment');
  await typeText('Title', 'First bicycle');
  return app;
}

export async function saveAndWait() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
}
