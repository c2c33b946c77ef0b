import { screen, waitFor } from '@testing-library/react-native';
import { addMoment, createTestStory } from '../support/factories';
import { pressButton, renderApp, typeText } from '../support/render-app';

it('starts a moment from a question on the empty timeline', async () => {
  await renderApp(await createTestStory());

  await pressButton('Where were you born?');
  await pressButton('Write instead');

  expect(
    await screen.findByDisplayValue('The day I was born'),
  ).toBeOnTheScreen();
});

it('does not list a question again once it is answered', async () => {
  await renderApp(await createTestStory());
  await pressButton('Where were you born?');
  await pressButton('Write instead');
  await typeText('When year', '1956');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Next question');
  await pressButton('All questions');
  await screen.findByText('1 of 12 answered.');

  expect(screen.queryByText('Where were you born?')).toBeNull();
});

it('hides the suggested question when it is dismissed', async () => {
  const story = await createTestStory();
  await addMoment(story);
  await renderApp(story);

  await pressButton('Not this question');

  await waitFor(() =>
    expect(screen.queryByText('A question for you')).toBeNull(),
  );
});

it('shows an anniversary at the top of the timeline', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', startDate: '1979-06-16' });
  story.clock.setTime(new Date(2029, 5, 16, 12).getTime());

  await renderApp(story);

  expect(
    await screen.findByRole('button', {
      name: '50 years ago: Our wedding day',
    }),
  ).toBeOnTheScreen();
});

it('keeps an anniversary on the timeline beside a draft', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Our wedding day', startDate: '1979-06-16' });
  story.clock.setTime(new Date(2029, 5, 16, 12).getTime());
  await renderApp(story);
  await pressButton('Add a moment');

  await typeText('Title', 'The last tram');

  await screen.findByText('Carry on writing', { includeHiddenElements: true });
  expect(
    screen.getByText('On this day', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
