import { screen } from '@testing-library/react-native';
import { addMoment, createTestStory } from '../support/factories';
import { renderApp } from '../support/render-app';

it('acceptance 3: moments of 1987, 2004 and 1999 stand in order under their decades', async () => {
  const story = await createTestStory();
  for (const year of [1987, 2004, 1999]) {
    await addMoment(story, {
      title: `Summer of ${year}`,
      startDate: `${year}-07-01`,
    });
  }

  await renderApp(story);
  await screen.findByText('Summer of 2004');

  const texts = screen
    .getAllByText(/^(\d{4}s|Summer of \d{4})$/)
    .map(element => element.props.children);
  expect(texts).toEqual([
    '1980s',
    'Summer of 1987',
    '1990s',
    'Summer of 1999',
    '2000s',
    'Summer of 2004',
  ]);
});
