import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createTestStory } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

it('asks for an update when the database is from a newer version', async () => {
  const story = await createTestStory();
  await story.database.read(connection =>
    connection.run(sql`pragma user_version = 999`),
  );

  await renderApp(story);

  expect(
    await screen.findByText(/newer version of Heartwood/),
  ).toBeOnTheScreen();
});

it('opens the story when a retry succeeds after the database failed to open', async () => {
  const story = await createTestStory();
  const openSqlDriver = jest
    .fn(story.openSqlDriver)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp({ ...story, openSqlDriver });

  await pressButton('Try again');

  expect(
    await screen.findByRole('tab', { name: 'Timeline' }),
  ).toBeOnTheScreen();
});
