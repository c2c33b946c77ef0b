import { screen } from '@testing-library/react-native';
import { createTestStory } from '../support/factories';
import { addTestSelf, buildDate } from '../support/family-factories';
import { openNewMoment } from '../support/moment-editor';
import { press, pressButton, typeText } from '../support/render-app';

it('saves a date that is a guess', async () => {
  await openNewMoment(await createTestStory());
  await typeText('When year', '1955');
  await press('switch', 'It’s a guess');

  await pressButton('Save');

  expect(await screen.findByText(/^About 1955/)).toBeOnTheScreen();
});

it('saves a season in place of a month', async () => {
  await openNewMoment(await createTestStory());
  await press('radio', 'Month');
  await pressButton('When month');
  await press('radio', 'Summer');
  await typeText('When year', '1962');

  await pressButton('Save');

  expect(await screen.findByText(/^Summer 1962/)).toBeOnTheScreen();
});

it('turns an age into an approximate year', async () => {
  const story = await createTestStory();
  await addTestSelf(story, { birth: buildDate('1956') });
  await openNewMoment(story);
  await press('radio', 'My age');
  await typeText('Age', '6');

  await pressButton('Save');

  expect(await screen.findByText(/^About 1962/)).toBeOnTheScreen();
});

it('asks for the year of birth when the tree has none', async () => {
  await openNewMoment(await createTestStory());
  await press('radio', 'My age');
  await typeText('Year of birth', '1947');
  await typeText('Age', '20');

  await pressButton('Save');

  expect(await screen.findByText(/^About 1967/)).toBeOnTheScreen();
});
