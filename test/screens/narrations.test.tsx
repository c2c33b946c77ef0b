import { screen } from '@testing-library/react-native';
import { addMoment, createTestStory } from '../support/factories';
import { addNarration } from '../support/narrations';
import { pressButton, renderApp, typeText } from '../support/render-app';

async function openMoment({ text }: { text?: string } = {}) {
  const story = await createTestStory();
  const { id } = await addMoment(story, { title: 'The yard', text: 'Gran’s.' });
  if (text) await addNarration(story, id, { text });
  await renderApp(story);
  await pressButton(/^The yard/);
}

it('adds a relative’s memory under their name', async () => {
  await openMoment();

  await pressButton('Write more');
  await typeText('Told by', 'Peter');
  await typeText('The words', 'They were my boots.');
  await pressButton('Save');

  expect(await screen.findByText('Told by Peter')).toBeOnTheScreen();
});

it('keeps a long story whole with one tap on Save', async () => {
  await openMoment();
  await pressButton('Edit');
  await typeText('What happened', `${'It snowed. '.repeat(200)}The end.`);

  await pressButton('Save');
  await pressButton('Read it all');

  expect(await screen.findByText(/The end\.$/)).toBeOnTheScreen();
});

it('changes who told it', async () => {
  await openMoment({ text: 'They were my boots.' });

  await pressButton('More: Told by you');
  await pressButton('Change who told it');
  await typeText('Told by', 'Peter');
  await pressButton('Save');

  expect(await screen.findByText('Told by Peter')).toBeOnTheScreen();
});
